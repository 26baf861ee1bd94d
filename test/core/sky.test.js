import * as Astronomy from 'astronomy-engine';
import * as fc from 'fast-check';
import { computeEphemerisSample, createEphemeris } from '@/core/astronomy/ephemeris';
import { buildSchedule } from '@/core/schedule';
import { HOUR_MS } from '@/core/time/instant';
import { getLocalDate } from '@/core/time/zonedTime';
import { compareSunEvents, compareTithiStarts } from '../../scripts/lib/skyComparison';
import { anyDate, anyInstant, createObserverArbitrary, SEEDED } from '../support/arbitraries';
import { MURMANSK, REYKJAVIK } from '../support/places';

describe('against the reference tables', () => {
    const events = compareSunEvents();

    test('sun events up to 60° are within 1.5 s', () => {
        const compared = events.filter(({ latitude }) => Math.abs(latitude) <= 60);
        expect(compared).toHaveLength(4026);
        expect(compared.filter(({ errorSeconds }) => !(errorSeconds <= 1.5))).toEqual([]);
    });

    test('sun events above 60° are within 10 s, and none is wrongly present or missing', () => {
        const compared = events.filter(({ latitude }) => Math.abs(latitude) > 60);
        expect(compared).toHaveLength(3271);
        expect(compared.filter(({ errorSeconds }) => !(errorSeconds <= 10))).toEqual([]);
    });

    test('tithi starts are within 30 s', () => {
        const compared = compareTithiStarts();
        expect(compared).toHaveLength(1485);
        expect(compared.filter(({ errorSeconds }) => !(errorSeconds <= 30))).toEqual([]);
    });
});

test('a date owns a sunset that falls after midnight', () => {
    const [day] = buildSchedule(REYKJAVIK, '2027-06-21', 1);
    expect(getLocalDate(day.sunset, REYKJAVIK.timeZone)).toBe('2027-06-22');
});

test('a date can have a sunrise and no sunset', () => {
    expect(buildSchedule(MURMANSK, '2027-05-21', 1)).toMatchObject([{ sunrise: expect.any(Number), sunset: null }]);
});

test.each([
    [90, 180],
    [90, -180],
    [-90, 180],
    [-90, 0],
    [0, 180],
    [0, -180],
])('latitude %d, longitude %d gives integer instants or null for a whole year', (latitude, longitude) => {
    const days = buildSchedule({ latitude, longitude, timeZone: 'UTC' }, '2027-01-01', 365);
    const instants = days.flatMap((day) => [day.sunrise ?? 0, day.solarNoon, day.sunset ?? 0]);
    expect(instants.filter((instant) => !Number.isInteger(instant))).toEqual([]);
});

describe('for any place and date', () => {
    test('solar noon falls on the date', () => {
        const property = fc.property(createObserverArbitrary(72), anyDate, (observer, date) => {
            const [day] = buildSchedule(observer, date, 1);
            expect(getLocalDate(day.solarNoon, observer.timeZone)).toBe(date);
        });
        fc.assert(property, SEEDED);
    });

    test('sunrise and sunset lie within 12 hours on either side of solar noon', () => {
        const property = fc.property(createObserverArbitrary(90), anyDate, (observer, date) => {
            const [{ sunrise, solarNoon, sunset }] = buildSchedule(observer, date, 1);
            for (const halfDayMs of [solarNoon - (sunrise ?? solarNoon), (sunset ?? solarNoon) - solarNoon]) {
                expect(halfDayMs).toBeGreaterThanOrEqual(0);
                expect(halfDayMs).toBeLessThanOrEqual(12 * HOUR_MS);
            }
        });
        fc.assert(property, SEEDED);
    });

    test('sunrise up to 60° is within 1.5 s of astronomy-engine', () => {
        const property = fc.property(createObserverArbitrary(60), anyDate, (observer, date) => {
            const [day] = buildSchedule(observer, date, 1);
            const site = new Astronomy.Observer(observer.latitude, observer.longitude, 0);
            const expected = Astronomy.SearchAltitude('Sun', site, 1, new Date(day.solarNoon), -1, -0.833);
            expect(Math.abs(day.sunrise - expected.date.getTime())).toBeLessThan(1500);
        });
        fc.assert(property, SEEDED);
    });

    test('the interpolated elongation is within 0.0002° of the full series', () => {
        const property = fc.property(anyInstant, (instant) => {
            const error = createEphemeris().getElongation(instant) - computeEphemerisSample(instant).elongation;
            expect(Math.abs(error)).toBeLessThan(0.0002);
        });
        fc.assert(property, SEEDED);
    });
});
