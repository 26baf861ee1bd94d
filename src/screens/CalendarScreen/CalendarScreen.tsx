import { Activity, useDeferredValue, useState } from 'react';
import { ScrollView, View } from 'react-native';
import AppText from '@/components/AppText/AppText';
import Banner from '@/components/Banner/Banner';
import Button from '@/components/Button/Button';
import ChipGroup from '@/components/ChipGroup/ChipGroup';
import EmptyState from '@/components/EmptyState/EmptyState';
import Screen from '@/components/Screen/Screen';
import ScreenHeader from '@/components/ScreenHeader/ScreenHeader';
import type { ScheduleDay } from '@/core/schedule';
import { formatMonth } from '@/i18n/dateText';
import type { Locale } from '@/i18n/locale';
import { formatPlaceName } from '@/i18n/placeText';
import { useActivePlace, useLocale, useSchedule } from '@/store/hooks';
import CalendarRow from './CalendarRow';
import { styles } from './CalendarScreen.styles';

/** Enough rows to fill a phone screen. The rest are rendered after the first frame. */
const INITIAL_ROW_COUNT = 10;

const FILTERS = ['all', 'ekadashi', 'festival', 'fast'] as const;
type Filter = (typeof FILTERS)[number];

const FILTER_PREDICATES: Record<Filter, (day: ScheduleDay) => boolean> = {
    all: () => true,
    ekadashi: ({ calendar }) => calendar !== null && calendar.ekadashi !== null,
    festival: ({ calendar }) => calendar !== null && calendar.festivals.length > 0,
    fast: ({ calendar }) => calendar !== null && calendar.fastType !== 'none',
};

function isSameSection(first: ScheduleDay, second: ScheduleDay): boolean {
    return first.date.slice(0, 7) === second.date.slice(0, 7) && first.calendar?.month === second.calendar?.month;
}

function formatSectionTitle(locale: Locale, { date, calendar }: ScheduleDay): string {
    const month = formatMonth(locale, date);
    return calendar ? `${month} · ${locale.t(`month.${calendar.month}`)}` : month;
}

export default function CalendarScreen() {
    const locale = useLocale();
    const { t } = locale;
    const place = useActivePlace();
    const { days } = useSchedule();
    const [filter, setFilter] = useState<Filter>('all');
    const visibleDays = days.filter(FILTER_PREDICATES[filter]);
    const renderedRowCount = useDeferredValue(days.length, INITIAL_ROW_COUNT);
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

    // Filtered rows stay mounted, so changing the filter does not render them again.
    const renderRow = (day: ScheduleDay, dayIndex: number) => {
        const visibleIndex = visibleDays.indexOf(day);
        const previousDay = visibleDays[visibleIndex - 1];
        const startsSection = visibleIndex === 0 || (previousDay !== undefined && !isSameSection(previousDay, day));
        const isNextDayListed = visibleDays.some((other) => other === days[dayIndex + 1]);
        return (
            <Activity key={day.date} mode={visibleIndex >= 0 ? 'visible' : 'hidden'}>
                {startsSection && (
                    <AppText variant='caption' color='secondary' role='heading' style={styles.sectionTitle}>
                        {formatSectionTitle(locale, day)}
                    </AppText>
                )}
                <CalendarRow
                    day={day}
                    isToday={dayIndex === 0}
                    showsNextParana={Boolean(day.calendar?.ekadashi) && !isNextDayListed}
                />
            </Activity>
        );
    };

    return (
        <Screen hasTabBar>
            <ScrollView>
                {header}
                {visibleDays.length === 0 && emptyState}
                {days.slice(0, renderedRowCount).map(renderRow)}
            </ScrollView>
        </Screen>
    );
}
