import type { CalendarDay } from '@/core/calendar/calendarDay';
import { isMahadvadashi } from '@/core/calendar/ekadashi';
import { EXTRA_MONTH } from '@/core/calendar/month';
import type { ScheduleDay } from '@/core/schedule';
import { formatIsoInstant } from '@/core/time/instant';
import type { FastType, Festival } from '@/types/model';

/** One day in the format of test/fixtures/calendar/README.md. Empty fields are undefined, so JSON omits them. */
export interface ReferenceDay {
    date: string;
    sunrise?: string;
    solarNoon?: string;
    sunset?: string;
    tithi?: number;
    tithiEnd?: string;
    masa?: string;
    adhika?: true;
    year?: number;
    nakshatra?: number;
    sankranti?: string;
    ekadashi?: string;
    mahadvadashi?: string;
    parana?: { start: string; startReason: string; end?: string; endReason?: string };
    festivals?: string[];
    fast?: string;
    fastKeptDayBefore?: string[];
}

const REFERENCE_FASTS: Record<FastType, string | undefined> = {
    none: undefined,
    untilNoon: 'noon',
    untilSunset: 'sunset',
    untilDusk: 'dusk',
    untilMoonrise: 'moonrise',
    untilMidnight: 'midnight',
    full: 'ekadashi',
};

function listSortedIds(festivals: Festival[]): string[] | undefined {
    return festivals.length > 0 ? festivals.map((festival) => festival.id).sort() : undefined;
}

function convertCalendar(calendar: CalendarDay): Omit<ReferenceDay, 'date'> {
    const { ekadashi, parana } = calendar;
    return {
        tithi: calendar.tithi,
        tithiEnd: formatIsoInstant(calendar.tithiEnd),
        masa: calendar.month,
        adhika: calendar.month === EXTRA_MONTH || undefined,
        year: calendar.year,
        nakshatra: calendar.nakshatra,
        sankranti: calendar.sankranti ?? undefined,
        ekadashi: ekadashi?.festival.id,
        mahadvadashi: ekadashi && isMahadvadashi(ekadashi.reason) ? ekadashi.reason : undefined,
        parana: parana
            ? {
                  start: formatIsoInstant(parana.start.instant),
                  startReason: parana.start.reason,
                  end: formatIsoInstant(parana.end?.instant) ?? undefined,
                  endReason: parana.end?.reason,
              }
            : undefined,
        festivals: listSortedIds(calendar.festivals),
        fast: REFERENCE_FASTS[calendar.fastType],
        fastKeptDayBefore: listSortedIds(calendar.fastKeptDayBefore),
    };
}

export function convertToReferenceDay(day: ScheduleDay): ReferenceDay {
    return {
        date: day.date,
        sunrise: formatIsoInstant(day.sunrise) ?? undefined,
        solarNoon: formatIsoInstant(day.solarNoon),
        sunset: formatIsoInstant(day.sunset) ?? undefined,
        ...(day.calendar && convertCalendar(day.calendar)),
    };
}
