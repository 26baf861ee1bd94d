import { useState } from 'react';
import { FlatList, View } from 'react-native';
import AppText from '@/components/AppText/AppText';
import Banner from '@/components/Banner/Banner';
import Button from '@/components/Button/Button';
import ChipGroup from '@/components/ChipGroup/ChipGroup';
import EmptyState from '@/components/EmptyState/EmptyState';
import Screen from '@/components/Screen/Screen';
import ScreenHeader from '@/components/ScreenHeader/ScreenHeader';
import type { ScheduleDay } from '@/core/schedule';
import { addDays } from '@/core/time/localDate';
import { formatMonth } from '@/i18n/dateText';
import type { Locale } from '@/i18n/locale';
import { formatPlaceName } from '@/i18n/placeText';
import { useActivePlace, useLocale, useSchedule } from '@/store/hooks';
import CalendarRow from './CalendarRow';
import { styles } from './CalendarScreen.styles';

const FILTERS = ['all', 'ekadashi', 'festival', 'fast'] as const;
type Filter = (typeof FILTERS)[number];

const FILTER_PREDICATES: Record<Filter, (day: ScheduleDay) => boolean> = {
    all: () => true,
    ekadashi: ({ calendar }) => calendar !== null && calendar.ekadashi !== null,
    festival: ({ calendar }) => calendar !== null && calendar.festivals.length > 0,
    fast: ({ calendar }) => calendar !== null && calendar.fastType !== 'none',
};

function formatSectionTitle(locale: Locale, { date, calendar }: ScheduleDay): string {
    const month = formatMonth(locale, date);
    return calendar ? `${month} · ${locale.t(`month.${calendar.month}`)}` : month;
}

export default function CalendarScreen() {
    const locale = useLocale();
    const { t } = locale;
    const place = useActivePlace();
    const { days, today } = useSchedule();
    const [filter, setFilter] = useState<Filter>('all');
    const visibleDays = days.filter(FILTER_PREDICATES[filter]);
    const sectionTitles = visibleDays.map((day) => formatSectionTitle(locale, day));
    const missingDateCount = days.filter((day) => !day.calendar).length;

    const header = (
        <>
            <ScreenHeader title={t('tab.Calendar')}>
                <AppText color='secondary'>{formatPlaceName(locale, place)}</AppText>
            </ScreenHeader>
            <View style={styles.filters}>
                <ChipGroup
                    label={t('tab.Calendar')}
                    options={FILTERS}
                    selected={filter}
                    getOptionLabel={(option) => t(`calendar.filter.${option}`)}
                    onSelect={setFilter}
                />
                {missingDateCount > 0 && (
                    <Banner
                        variant='quiet'
                        title={t('calendar.missingDates', { count: missingDateCount })}
                        lines={[t('calendar.missingDatesReason')]}
                    />
                )}
            </View>
        </>
    );
    const emptyState =
        filter === 'all' ? null : (
            <EmptyState
                icon='calendar-clear-outline'
                message={t(missingDateCount > 0 ? 'calendar.emptyWithoutSunrise' : `calendar.empty.${filter}`)}>
                <Button label={t('calendar.showAll')} onPress={() => setFilter('all')} />
            </EmptyState>
        );

    return (
        <Screen hasTabBar>
            <FlatList
                data={visibleDays}
                keyExtractor={(day) => day.date}
                ListHeaderComponent={header}
                ListEmptyComponent={emptyState}
                renderItem={({ item: day, index }) => (
                    <CalendarRow
                        day={day}
                        sectionTitle={
                            sectionTitles[index] === sectionTitles[index - 1] ? undefined : sectionTitles[index]
                        }
                        isToday={day.date === today}
                        showsNextParana={visibleDays[index + 1]?.date !== addDays(day.date, 1)}
                    />
                )}
            />
        </Screen>
    );
}
