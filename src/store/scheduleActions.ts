import { buildCurrentSchedule } from '@/core/schedule';
import { getLocalDate } from '@/core/time/zonedTime';
import type { LocalDate, Observer } from '@/types/model';
import type { AppStore } from './appStore';
import { saveScheduleRecords } from './persistence/records';
import { selectActivePlace } from './state';

export function isSameObserver(first: Observer, second: Observer): boolean {
    return (
        first.latitude === second.latitude && first.longitude === second.longitude && first.timeZone === second.timeZone
    );
}

/** Shows `date` on Day. Today, null or a date outside the schedule makes Day follow today. */
export function browseDate(store: AppStore, date: LocalDate | null): void {
    const dayIndex = store.getState().schedule?.days.findIndex((day) => day.date === date) ?? -1;
    store.setState({ browsedDate: dayIndex > 0 ? date : null });
}

/** Reads the clock, and recomputes the schedule if the place, the rules or the date changed. Returns whether it did. */
export function refreshSchedule(store: AppStore): boolean {
    const now = store.services.clock.getNow();
    store.setState({ now });
    const state = store.getState();
    const place = selectActivePlace(state);
    if (!place) {
        return false;
    }
    const { fastingRules } = state.settings;
    const today = getLocalDate(now, place.timeZone);
    const previous = state.schedule;
    if (
        previous?.today === today &&
        previous.fastingRules === fastingRules &&
        isSameObserver(previous.observer, place)
    ) {
        return false;
    }
    const schedule = buildCurrentSchedule(place, today, fastingRules);
    store.setState({ schedule });
    browseDate(store, state.browsedDate);
    void saveScheduleRecords(store.services.storage, schedule.days, place.id, now);
    return true;
}
