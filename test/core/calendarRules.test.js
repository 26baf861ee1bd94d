import { FESTIVALS, SPECIAL_FESTIVALS } from '@/core/calendar/festivalCatalog';
import { roundParanaInward, selectParana } from '@/core/calendar/parana';
import { DAY_RESOLVERS, SPECIAL_PREDICATES } from '@/core/calendar/specialFestivals';
import { buildSchedule } from '@/core/schedule';
import { getEpochDay } from '@/core/time/localDate';
import referenceFestivals from '../fixtures/calendar/festivals.json';
import { LONGYEARBYEN, MAYAPUR, MOSCOW, MURMANSK } from '../support/places';

const buildCalendar = (place, date, options) => buildSchedule(place, date, 1, options)[0].calendar;

describe('the festival catalog', () => {
    test('has the 162 events of the reference', () => {
        const ids = FESTIVALS.filter(({ kind }) => kind !== 'ekadashi').map(({ id }) => id);
        expect(ids.sort()).toEqual(referenceFestivals.map(({ slug }) => slug).sort());
    });

    test('has a predicate for every special rule', () => {
        expect(SPECIAL_FESTIVALS.map(({ id }) => id).sort()).toEqual(Object.keys(SPECIAL_PREDICATES).sort());
    });
});

describe('rules that no reference row meets', () => {
    const candidates = {
        sunrise: { instant: 600, reason: 'sunrise' },
        thirdOfDaylight: { instant: 1000, reason: 'third-of-daylight' },
        nakshatraEnd: { instant: 1100, reason: 'end-of-nakshatra' },
        tithiEnd: { instant: 1200, reason: 'end-of-tithi' },
    };

    test('parana runs from N to E when the nakshatra ends after T and before Dvadashi does', () => {
        const parana = selectParana('vijaya', { ...candidates, isDvadashiAtSunrise: true });
        expect(parana).toEqual({ start: candidates.nakshatraEnd, end: candidates.tithiEnd });
    });

    test.each(['jaya', 'papanashini'])('parana after %s has no end when N is after T', (mahadvadashi) => {
        const parana = selectParana(mahadvadashi, { ...candidates, isDvadashiAtSunrise: false });
        expect(parana).toEqual({ start: candidates.nakshatraEnd, end: null });
    });

    test('Janmashtami with Rohini at both sunrises is on the first day, even if the second is a Monday', () => {
        const sunday = getEpochDay('2027-08-22');
        const longitudeInRohini = 45;
        const context = {
            ephemeris: { getSiderealMoonLongitude: () => longitudeInRohini },
            getDay: (epochDay) => ({ epochDay, tithiIndex: 22 }),
        };
        expect(DAY_RESOLVERS.janmashtami(context, context.getDay(sunday), 22)).toBe(sunday);
    });

    test.each(['1982-09-10', '2123-09-10'])(
        'a lost month after %s drops no name and cancels the second extra month',
        (date) => {
            const months = buildSchedule(MAYAPUR, date, 215).map((day) => day.calendar.month);
            expect(months.filter((month, index) => month !== months[index - 1]).join(' ')).toBe(
                'padmanabha purushottama padmanabha damodara keshava narayana madhava govinda vishnu',
            );
        },
    );
});

describe('parana rounding', () => {
    const roundWindow = (start, end) => roundParanaInward({ start: { instant: start }, end: { instant: end } });

    test('moves the start up and the end down', () => {
        expect(roundWindow(5_000, 179_000)).toEqual({ start: 60_000, end: 120_000, hasSeconds: false });
    });

    test('keeps the seconds when no whole minute would remain', () => {
        expect(roundWindow(5_000, 110_000)).toEqual({ start: 5_000, end: 110_000, hasSeconds: true });
    });
});

describe('the simple rules', () => {
    const options = { fastingRules: 'simple' };

    test('do not move a fast for a mahadvadashi', () => {
        expect(buildCalendar(MAYAPUR, '2027-06-15').ekadashi.reason).toBe('pakshavardhini');
        expect(buildCalendar(MAYAPUR, '2027-06-14', options).ekadashi.festival.id).toBe('pandava-nirjala');
        expect(buildCalendar(MAYAPUR, '2027-06-15', options).ekadashi).toBeNull();
    });

    test('keep the fast on Dvadashi when Ekadashi is skipped', () => {
        expect(buildCalendar(MOSCOW, '2027-07-30', options).ekadashi.reason).toBe('ekadashiSkipped');
    });

    test('use rows 6 and 7 only', () => {
        const reasons = buildSchedule(MOSCOW, '2026-01-01', 1461, options).flatMap(
            (day) => day.calendar.ekadashi?.reason ?? [],
        );
        expect(new Set(reasons)).toEqual(new Set(['pure', 'dashamiAtArunodaya', 'ekadashiSkipped']));
    });

    test.each(['2027-06-02', '2027-11-10'])('break the fast from sunrise to a third of daylight on %s', (date) => {
        const [{ sunrise, sunset, calendar }] = buildSchedule(MOSCOW, date, 1, options);
        expect(calendar.parana.start.instant).toBe(sunrise);
        expect(Math.abs(calendar.parana.end.instant - (2 * sunrise + sunset) / 3)).toBeLessThan(1000);
    });
});

describe.each([MURMANSK, LONGYEARBYEN])('four years in $name', (place) => {
    const days = buildSchedule(place, '2026-01-01', 1461);

    test('a date has a calendar exactly when it has a sunrise', () => {
        expect(days.filter((day) => (day.sunrise === null) !== (day.calendar === null))).toEqual([]);
    });

    test('no parana is given for a date without a sunset', () => {
        expect(days.filter((day) => day.sunset === null && day.calendar?.parana)).toEqual([]);
    });

    test('the first sunrise after a gap has no festival of an earlier tithi', () => {
        const firstDays = days.filter((day, index) => day.calendar && days[index - 1]?.calendar === null);
        const misplaced = firstDays.flatMap(({ calendar: { festivals, month, tithi } }) =>
            festivals.filter(({ rule }) => rule.startsWith('tithi:') && rule !== `tithi:${month}:${tithi}`),
        );
        expect(firstDays).toHaveLength(8);
        expect(misplaced).toEqual([]);
    });
});

test.each([
    ['ekadashi', '2028-05-20', MURMANSK],
    ['ekadashi', '2029-01-11', MURMANSK],
    ['parana', '2027-04-18', LONGYEARBYEN],
])('the %s rule is reported as undecided on %s', (expectedRule, date, place) => {
    expect(buildCalendar(place, date)).toMatchObject({ undecidedRule: expectedRule, ekadashi: null, parana: null });
});
