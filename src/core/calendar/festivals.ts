import type { Festival } from '@/types/model';
import type { CalendarContext, SunriseDay } from './context';
import { FESTIVALS, listOffsetFestivals, listTithiFestivals, SPECIAL_FESTIVALS } from './festivalCatalog';
import { EXTRA_MONTH } from './month';
import { findSankranti } from './sankranti';
import { DAY_RESOLVERS, SPECIAL_PREDICATES } from './specialFestivals';
import { getTithi } from './tithi';

/** Return Ratha Yatra falls 8 days after the day that determines it. */
const MAX_DAYS_AFTER_ANCHOR = 8;
/** Gundicha Marjana, Rama Navami and others can fall 1 day before the day that determines them. */
const MAX_DAYS_BEFORE_ANCHOR = 1;

interface Occurrence {
    festival: Festival;
    epochDay: number;
}

/** Lists the festivals of every tithi that began between the previous sunrise and the sunrise of `day`. */
function listTithiOccurrences(context: CalendarContext, day: SunriseDay): Occurrence[] {
    const previousDay = context.getDay(day.epochDay - 1);
    // After a date without a sunrise only the running tithi counts, so earlier festivals do not accumulate.
    const firstTithiIndex = previousDay ? previousDay.tithiIndex + 1 : day.tithiIndex;
    // The only festivals that can reach the extra month are those of a skipped Amavasya; they stay before it.
    const defaultEpochDay = day.month === EXTRA_MONTH ? day.epochDay - 1 : day.epochDay;
    const occurrences: Occurrence[] = [];
    for (let tithiIndex = firstTithiIndex; tithiIndex <= day.tithiIndex; tithiIndex++) {
        for (const festival of listTithiFestivals(context.getMonth(tithiIndex).month, getTithi(tithiIndex))) {
            const epochDay = DAY_RESOLVERS[festival.id]?.(context, day, tithiIndex) ?? defaultEpochDay;
            occurrences.push({ festival, epochDay });
        }
    }
    return occurrences;
}

function listSpecialOccurrences(context: CalendarContext, day: SunriseDay): Occurrence[] {
    const festivals = SPECIAL_FESTIVALS.filter((festival) => SPECIAL_PREDICATES[festival.id]?.(context, day));
    return festivals.map((festival) => ({ festival, epochDay: day.epochDay }));
}

function listOffsetOccurrences(anchor: string, anchorEpochDay: number): Occurrence[] {
    return listOffsetFestivals(anchor).map(({ festival, dayOffset }) => ({
        festival,
        epochDay: anchorEpochDay + dayOffset,
    }));
}

/** Lists the occurrences that `epochDay` determines. They can fall on nearby dates. */
function listOccurrences(context: CalendarContext, epochDay: number): Occurrence[] {
    const day = context.getDay(epochDay);
    const sankranti = findSankranti(context, epochDay);
    const anchors = day ? listTithiOccurrences(context, day).concat(listSpecialOccurrences(context, day)) : [];
    return anchors.concat(
        anchors.flatMap((anchor) => listOffsetOccurrences(anchor.festival.id, anchor.epochDay)),
        sankranti ? listOffsetOccurrences(sankranti, epochDay) : [],
    );
}

/**
 * Groups festivals other than ekadashis by epoch day, in display order.
 * The result is complete from `firstEpochDay` to `lastEpochDay` inclusive.
 */
export function groupFestivalsByDay(
    context: CalendarContext,
    firstEpochDay: number,
    lastEpochDay: number,
): Map<number, Festival[]> {
    const festivalsByDay = new Map<number, Festival[]>();
    const lastAnchorDay = lastEpochDay + MAX_DAYS_BEFORE_ANCHOR;
    for (let anchorDay = firstEpochDay - MAX_DAYS_AFTER_ANCHOR; anchorDay <= lastAnchorDay; anchorDay++) {
        for (const { festival, epochDay } of listOccurrences(context, anchorDay)) {
            festivalsByDay.set(epochDay, [...(festivalsByDay.get(epochDay) ?? []), festival]);
        }
    }
    for (const festivals of festivalsByDay.values()) {
        festivals.sort((first, second) => FESTIVALS.indexOf(first) - FESTIVALS.indexOf(second));
    }
    return festivalsByDay;
}
