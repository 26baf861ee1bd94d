import { HOUR_MS } from '@/core/time/instant';
import { getEpochDay, isLocalDate } from '@/core/time/localDate';
import { getClockNoon, getLocalDate } from '@/core/time/zonedTime';
import { getZoneOffset } from '@/core/time/zoneOffset';
import { formatInterval, formatTime } from '@/i18n/dateText';
import { createLocale } from '@/i18n/locale';

const locale = createLocale({ language: 'en', uses24HourClock: true, timeZone: 'UTC' });

test.each([
    ['Asia/Kathmandu', '2027-01-01T00:00:00Z', 5.75],
    ['Pacific/Kiritimati', '2027-01-01T00:00:00Z', 14],
    ['America/New_York', '2027-03-14T06:59:59.999Z', -5],
    ['America/New_York', '2027-03-14T07:00:00Z', -4],
])('the offset of %s at %s is %d hours', (timeZone, instant, expectedHours) => {
    expect(getZoneOffset(Date.parse(instant), timeZone)).toBe(expectedHours * HOUR_MS);
});

test.each([
    ['2027-09-05T03:59:59Z', '2027-09-04'],
    ['2027-09-05T04:00:00Z', '2027-09-05'],
    ['2027-04-04T03:30:00Z', '2027-04-03'],
])('around the midnight transitions of Santiago, %s is on %s', (instant, expectedDate) => {
    expect(getLocalDate(Date.parse(instant), 'America/Santiago')).toBe(expectedDate);
});

test('clock noon uses the offset in effect after a morning transition', () => {
    expect(getClockNoon(getEpochDay('2027-03-14'), 'America/New_York')).toBe(Date.parse('2027-03-14T16:00:00Z'));
});

test.each(['2027-02-30', '2027-2-3', 'tomorrow', ''])('"%s" is not a local date', (text) => {
    expect(isLocalDate(text)).toBe(false);
});

test('a clock time truncates its seconds', () => {
    expect(formatTime(locale, Date.parse('2027-01-01T07:50:59Z'))).toBe('07:50');
});

test.each([
    ['00:05', '12:05\u00a0AM'],
    ['12:05', '12:05\u00a0PM'],
    ['17:37', '5:37\u00a0PM'],
])('%s on a 12-hour clock is %s', (time, expected) => {
    expect(formatTime({ ...locale, uses24HourClock: false }, Date.parse(`2027-01-01T${time}Z`))).toBe(expected);
});

test('an interval names the date of an end that falls on another date', () => {
    const interval = { start: Date.parse('2027-06-21T23:39Z'), end: Date.parse('2027-06-22T00:27Z') };
    expect(formatInterval(locale, interval, '2027-06-21')).toBe('23:39–00:27 (22 Jun)');
});

describe('with the Intl of a phone', () => {
    const { DateTimeFormat } = Intl;

    function importWithFormatter(createFormatter) {
        jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(createFormatter);
        jest.resetModules();
        return require('@/core/time/zoneOffset');
    }

    afterEach(() => jest.restoreAllMocks());

    test.each(['h24', 'h12'])('offsets are right when the hour cycle is forced to %s', (hourCycle) => {
        const module = importWithFormatter((tag, options) => new DateTimeFormat(tag, { ...options, hourCycle }));
        const zones = ['Europe/London', 'America/New_York', 'Pacific/Fiji'];
        expect(zones.map((zone) => module.getZoneOffset(Date.UTC(2027, 0, 5), zone) / HOUR_MS)).toEqual([0, -5, 12]);
    });

    test.each([
        ['Europe/Kyiv', 2],
        ['Asia/Kolkata', 5.5],
        ['Asia/Calcutta', 5.5],
    ])('%s works when the phone knows only its other name', (timeZone, expectedHours) => {
        const module = importWithFormatter(
            (tag, options) =>
                new DateTimeFormat(tag, options.timeZone === timeZone ? { timeZone: 'Unknown' } : options),
        );
        expect(module.getZoneOffset(Date.UTC(2027, 0, 5), timeZone)).toBe(expectedHours * HOUR_MS);
    });
});
