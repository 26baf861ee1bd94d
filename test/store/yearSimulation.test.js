import * as fc from 'fast-check';
import { buildSchedule } from '@/core/schedule';
import { DAY_MS, MINUTE_MS } from '@/core/time/instant';
import { getEpochDay } from '@/core/time/localDate';
import { getClockNoon } from '@/core/time/zonedTime';
import { handleAppOpen } from '@/store/startApp';
import { subscribeToField } from '../standins/phoneState';
import { SEEDED } from '../support/arbitraries';
import { MOSCOW, MURMANSK, NEW_YORK } from '../support/places';
import { launchStore, setUpPhone } from '../support/storeHarness';

const YEAR_START = '2027-01-01T00:00:00Z';

const OPENINGS = fc.sample(
    fc.record({
        gapMs: fc.integer({ min: 1, max: 7 * DAY_MS }),
        isColdStart: fc.boolean(),
        failureInterval: fc.integer({ min: 1, max: 20 }),
    }),
    { seed: SEEDED.seed, numRuns: 130 },
);

/** Lists "fireAt type" for the alerts due up to `end`, derived from the schedule without the planner. */
function listExpectedDeliveries(place, end) {
    const deliveries = [];
    for (const { date, sunrise, solarNoon, sunset, isPolarNight, calendar } of buildSchedule(
        place,
        '2026-12-30',
        600,
    )) {
        for (const instant of isPolarNight ? [] : [sunrise, solarNoon, sunset].filter(Boolean)) {
            deliveries.push([instant - 24 * MINUTE_MS, 'sandhyaBefore'], [instant, 'sandhyaAt']);
        }
        const hasEvents = calendar?.ekadashi || calendar?.festivals.length > 0;
        if (hasEvents) {
            deliveries.push([getClockNoon(getEpochDay(date) - 1, place.timeZone), 'festivalEve']);
        }
        if (hasEvents || calendar?.parana) {
            deliveries.push([sunrise - 96 * MINUTE_MS, 'festivalBrahma']);
        }
    }
    return deliveries
        .filter(([fireAt]) => fireAt > Date.parse(YEAR_START) && fireAt <= end)
        .map((delivery) => delivery.join(' '));
}

describe.each([MOSCOW, NEW_YORK, MURMANSK])('a year in $name, opened at gaps of up to 7 days', (place) => {
    test('every due alert is delivered once, at its instant, and no other', async () => {
        const phone = setUpPhone({ now: YEAR_START, places: [place] });
        const deliveredAlerts = new Set();
        subscribeToField(phone, 'deliveredAlerts', (alerts) => alerts.forEach((alert) => deliveredAlerts.add(alert)));
        let store = await launchStore(phone);
        for (const { gapMs, isColdStart } of OPENINGS) {
            jest.advanceTimersByTime(gapMs);
            if (isColdStart) {
                store = await launchStore(phone);
            } else {
                await handleAppOpen(store);
            }
        }
        const deliveries = [...deliveredAlerts].map(({ fireAt, type }) => `${fireAt} ${type}`);
        expect(Date.now() - Date.parse(YEAR_START)).toBeGreaterThan(365 * DAY_MS);
        expect(deliveries.sort()).toEqual(listExpectedDeliveries(place, Date.now()).sort());
    });

    test('injected failures appear in the status, and the next opening restores the queue', async () => {
        const phone = setUpPhone({ now: YEAR_START, places: [place] });
        const { alertScheduler } = phone.services;
        const { schedule } = alertScheduler;
        const store = await launchStore(phone);
        for (const { gapMs, failureInterval } of OPENINGS) {
            const accepted = [];
            let callCount = 0;
            alertScheduler.schedule = async (alert) => {
                if (++callCount % failureInterval === 0) {
                    throw new Error('injected failure');
                }
                accepted.push(alert.fireAt);
                return schedule(alert);
            };
            jest.advanceTimersByTime(gapMs);
            await handleAppOpen(store);
            expect(store.getState().queueStatus).toMatchObject({
                failedCount: callCount - accepted.length,
                queueUntil: accepted.length > 0 ? Math.max(...accepted) : null,
            });

            alertScheduler.schedule = schedule;
            await handleAppOpen(store);
            expect(store.getState().queueStatus.failedCount).toBe(0);
            expect(phone.getState().pendingAlerts).toHaveLength(callCount);
        }
    });
});
