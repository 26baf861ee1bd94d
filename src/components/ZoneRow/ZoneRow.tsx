import { useNavigation } from '@react-navigation/native';
import { formatZone } from '@/i18n/placeText';
import { useAppStore, useLocale } from '@/store/hooks';
import ListRow from '../ListRow/ListRow';

interface ZoneRowProps {
    timeZone: string;
    /** The saved place whose zone this is. Omitted in Manual entry. */
    placeId?: string;
}

/** Shows a time zone and opens the picker. */
export default function ZoneRow({ timeZone, placeId }: ZoneRowProps) {
    const locale = useLocale();
    const navigation = useNavigation();
    const { clock } = useAppStore().services;
    return (
        <ListRow
            icon='time-outline'
            title={locale.t('zone.title')}
            subtitle={formatZone(locale, timeZone, clock.getNow())}
            onPress={() => navigation.navigate('ZonePicker', { timeZone, placeId })}
        />
    );
}
