import * as fc from 'fast-check';
import { buildSchedule } from '@/core/schedule';
import { compareReferenceFile, listReferenceFiles } from '../../scripts/lib/calendarComparison';
import { anyDate, createObserverArbitrary, SEEDED } from '../support/arbitraries';
import { MOSCOW } from '../support/places';

test('the reference has 10 places and 20 rare cases', () => {
    expect(listReferenceFiles()).toHaveLength(30);
});

test.each(listReferenceFiles())('%s has no difference outside its borderline fields', (path) => {
    expect(compareReferenceFile(path).filter((day) => day.mismatchedFields.length > 0)).toEqual([]);
});

test('every date of a year is the same when computed alone', () => {
    const days = buildSchedule(MOSCOW, '2027-01-01', 365);
    expect(days.flatMap((day) => buildSchedule(MOSCOW, day.date, 1))).toEqual(days);
});

test('a date is the same wherever the range starts, for any place', () => {
    const property = fc.property(
        createObserverArbitrary(80),
        anyDate,
        fc.nat(29),
        (observer, firstDate, startIndex) => {
            const expected = buildSchedule(observer, firstDate, 30).slice(startIndex);
            expect(buildSchedule(observer, expected[0].date, 30).slice(0, expected.length)).toEqual(expected);
        },
    );
    fc.assert(property, SEEDED);
});

test.each(['full', 'simple'])('the %s rules give one fast in every fortnight, for any place', (fastingRules) => {
    const property = fc.property(createObserverArbitrary(64), anyDate, (observer, firstDate) => {
        const days = buildSchedule(observer, firstDate, 120, { fastingRules });
        const fastIndexes = days.flatMap((day, index) => (day.calendar.ekadashi ? index : []));
        const gaps = fastIndexes.slice(1).map((fastIndex, index) => fastIndex - fastIndexes[index]);
        expect(gaps.length).toBeGreaterThanOrEqual(6);
        expect(gaps.filter((dayCount) => dayCount < 12 || dayCount > 17)).toEqual([]);
    });
    fc.assert(property, SEEDED);
});

test('a parana window opens at or after sunrise and before it closes, for any place', () => {
    const property = fc.property(createObserverArbitrary(70), anyDate, (observer, firstDate) => {
        for (const { sunrise, calendar } of buildSchedule(observer, firstDate, 120).filter(
            (day) => day.calendar?.parana,
        )) {
            expect(calendar.parana.start.instant).toBeGreaterThanOrEqual(sunrise);
            expect(calendar.parana.start.instant).toBeLessThan(calendar.parana.end?.instant ?? Infinity);
        }
    });
    fc.assert(property, SEEDED);
});
