import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import AppText from '@/components/AppText/AppText';
import SandhyaCard from '@/components/SandhyaCard/SandhyaCard';
import { useCountdown } from '@/components/SandhyaCard/useCountdown';
import { getSandhyaWindow, listSandhyaWindows, type SandhyaWindow } from '@/core/sandhya';
import type { ScheduleDay } from '@/core/schedule';
import { formatDuration } from '@/i18n/dateText';
import { useAppState, useLocale, useSchedule } from '@/store/hooks';
import { SANDHYAS } from '@/types/model';
import { styles } from './DayScreen.styles';

interface SandhyaListProps {
    day: ScheduleDay;
}

function TomorrowCountdown({ window }: { window: SandhyaWindow }) {
    const locale = useLocale();
    const duration = formatDuration(locale, useCountdown(window).minuteCount);
    return (
        <AppText variant='caption' color='accentText' style={styles.centeredText}>
            {locale.t('day.nextOpensIn', { sandhya: locale.t(`sandhya.${window.sandhya}`), duration })}
        </AppText>
    );
}

/** The three sandhyas of `day`. Today also shows an adjacent date's window while that one is open or next. */
export default function SandhyaList({ day }: SandhyaListProps) {
    const { yesterday, days, today } = useSchedule();
    const windows = useMemo(() => [yesterday, ...days.slice(0, 2)].flatMap(listSandhyaWindows), [yesterday, days]);
    const openWindows = useAppState(
        useShallow(({ now }) => windows.filter(({ start, end }) => start <= now && now < end)),
    );
    const nextWindow = useAppState(({ now }) => windows.find(({ start }) => now < start));
    const currentWindows = openWindows.length === 0 && nextWindow ? [nextWindow] : openWindows;
    const adjacentWindows = day.date === today ? currentWindows : [];

    const renderAdjacentWindow = (window: SandhyaWindow) =>
        window === nextWindow && window.date > today ? (
            <TomorrowCountdown key={window.sandhya} window={window} />
        ) : (
            <SandhyaCard key={window.sandhya} sandhya={window.sandhya} window={window} date={today} hasCountdown />
        );

    return (
        <>
            {adjacentWindows.filter(({ date }) => date < today).map(renderAdjacentWindow)}
            {SANDHYAS.map((sandhya) => (
                <SandhyaCard
                    key={sandhya}
                    sandhya={sandhya}
                    window={getSandhyaWindow(day, sandhya)}
                    date={day.date}
                    hasCountdown={currentWindows.some(
                        (window) => window.date === day.date && window.sandhya === sandhya,
                    )}
                />
            ))}
            {adjacentWindows.filter(({ date }) => date > today).map(renderAdjacentWindow)}
        </>
    );
}
