import { memo } from 'react';
import { FlatList } from 'react-native';
import EmptyState from '@/components/EmptyState/EmptyState';
import ListRow from '@/components/ListRow/ListRow';
import { searchZones } from '@/core/places/zoneSearch';
import { HOUR_MS } from '@/core/time/instant';
import type { ZoneRecord } from '@/core/time/zoneCatalog';
import { formatUtcOffset } from '@/i18n/placeText';
import { useAppStore, useLocale } from '@/store/hooks';

interface ZoneListProps {
    query: string;
    selectedZone: string;
    onSelect: (timeZone: string) => void;
}

interface ZoneOptionProps extends Pick<ZoneListProps, 'onSelect'> {
    zone: ZoneRecord;
    isSelected: boolean;
}

const ZoneOption = memo(function ZoneOption({ zone, isSelected, onSelect }: ZoneOptionProps) {
    const { language } = useLocale();
    const offsets = zone.offsetHours.map((hours) => formatUtcOffset(hours * HOUR_MS)).join(' / ');
    return (
        <ListRow
            title={language === 'ru' ? zone.cityRu : zone.cityEn}
            subtitle={`${zone.id} · ${offsets}`}
            isSelected={isSelected}
            onPress={() => onSelect(zone.id)}
        />
    );
});

export default memo(function ZoneList({ query, selectedZone, onSelect }: ZoneListProps) {
    const { t } = useLocale();
    const { clock } = useAppStore().services;
    const zones = searchZones(query, clock.getNow());
    const isSelected = (zone: ZoneRecord) => zone.id === selectedZone;
    return (
        <FlatList
            data={[...zones.filter(isSelected), ...zones.filter((zone) => !isSelected(zone))]}
            renderItem={({ item }) => <ZoneOption zone={item} isSelected={isSelected(item)} onSelect={onSelect} />}
            ListEmptyComponent={<EmptyState icon='search-outline' message={t('zone.noMatch')} />}
            initialNumToRender={14}
            windowSize={2}
            // Keys by position reuse the mounted rows when a keystroke replaces the results.
            keyExtractor={(_, index) => String(index)}
            keyboardShouldPersistTaps='handled'
        />
    );
});
