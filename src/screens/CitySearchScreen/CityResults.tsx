import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '@/components/Button/Button';
import Card from '@/components/Card/Card';
import EmptyState from '@/components/EmptyState/EmptyState';
import ListRow from '@/components/ListRow/ListRow';
import { formatCoordinates } from '@/i18n/placeText';
import type { City } from '@/services/types';
import { useAppStore, useLocale } from '@/store/hooks';
import { useCitySearch } from './useCitySearch';

interface CityResultsProps {
    query: string;
    onSelect: (city: City) => void;
}

const STATUS_ICONS = {
    idle: 'earth-outline',
    searching: 'spinner',
    noMatch: 'search-outline',
    offline: 'cloud-offline-outline',
    unavailable: 'alert-circle-outline',
    permission: 'location-outline',
} as const;

export default function CityResults({ query, onSelect }: CityResultsProps) {
    const locale = useLocale();
    const { t } = locale;
    const navigation = useNavigation();
    const { locator, device } = useAppStore().services;
    const [attemptCount, setAttemptCount] = useState(0);
    const search = useCitySearch(query, attemptCount);
    const retrySearch = () => setAttemptCount((count) => count + 1);

    const requestPermission = async () => {
        const isBlocked = (await locator.permission.getState()) === 'blocked';
        await (isBlocked ? device.openSettings() : locator.permission.request());
        retrySearch();
    };

    if (search.status === 'found') {
        return search.cities.map((city, index) => (
            <Card key={index}>
                <ListRow
                    icon='location-outline'
                    title={city.name}
                    subtitle={[city.country, formatCoordinates(locale, city)].filter(Boolean).join(' · ')}
                    onPress={() => onSelect(city)}
                />
            </Card>
        ));
    }
    const { status } = search;
    const hasFailed = status !== 'idle' && status !== 'searching';
    const canRetry = (status === 'offline' || status === 'permission') && query !== '';
    return (
        <EmptyState icon={STATUS_ICONS[status]} message={t(`citySearch.${status}`)}>
            {hasFailed && (
                <Button variant='primary' label={t('form.title')} onPress={() => navigation.navigate('ManualEntry')} />
            )}
            {status === 'permission' && <Button label={t('location.allow')} onPress={requestPermission} />}
            {canRetry && <Button label={t('action.retry')} onPress={retrySearch} />}
        </EmptyState>
    );
}
