import * as fc from 'fast-check';
import { planAlerts } from '@/core/alerts/planAlerts';
import { DEFAULT_SETTINGS } from '@/core/defaultSettings';
import { buildCurrentSchedule } from '@/core/schedule';
import { getLocalDate } from '@/core/time/zonedTime';
import { createAlertFormatter } from '@/i18n/alertText';
import { createLocale } from '@/i18n/locale';
import { anyInstant, createObserverArbitrary, SEEDED } from '../support/arbitraries';
import { LONGYEARBYEN, MOSCOW, MURMANSK, NEW_YORK, REYKJAVIK } from '../support/places';

const BEFORE_BHAIMI = '2027-02-16T05:00:00Z';

function buildPlan(place, time, { language = 'en', ...settings } = {}) {
    const now = new Date(time).getTime();
    const schedule = buildCurrentSchedule(place, getLocalDate(now, place.timeZone), 'full');
    const locale = createLocale({ language, uses24HourClock: true, timeZone: place.timeZone });
    return planAlerts(schedule, { ...DEFAULT_SETTINGS, ...settings }, createAlertFormatter(locale), now);
}

const findAlert = (plan, date, type) => plan.find((alert) => alert.date === date && alert.type === type);

test('a plan has at most 60 distinct future alerts in order, for any place and time', () => {
    const property = fc.property(createObserverArbitrary(90), anyInstant, (observer, now) => {
        const plan = buildPlan(observer, now);
        const fireTimes = plan.map((alert) => alert.fireAt);
        expect(plan.length).toBeLessThanOrEqual(60);
        expect(new Set(plan.map((alert) => alert.id)).size).toBe(plan.length);
        expect(fireTimes).toEqual(fireTimes.filter((fireAt) => fireAt > now).sort((first, second) => first - second));
    });
    fc.assert(property, SEEDED);
});

test('an alert keeps its id in a later plan', () => {
    const [firstAlert] = buildPlan(MOSCOW, '2027-02-19T05:00:00Z');
    expect(buildPlan(MOSCOW, BEFORE_BHAIMI)).toContainEqual(firstAlert);
});

test.each([
    ['en', 'Tomorrow: Bhaimi Ekadashi', /^Full fast\. Break fast Thu 18 Feb, 07:49–11:05\./],
    ['ru', 'Завтра: Бхайми-экадаши', /^Пост на весь день\. Выход из поста: чт 18 февр\., 07:49–11:05\./],
])('the eve alert in %s starts with the fast and the dated parana', (language, title, body) => {
    const alert = findAlert(buildPlan(MOSCOW, BEFORE_BHAIMI, { language }), '2027-02-17', 'festivalEve');
    expect(alert).toMatchObject({ title, body: expect.stringMatching(body) });
});

test('the eve alert fires at 12:00 in the zone of the place', () => {
    const alert = findAlert(buildPlan(NEW_YORK, '2027-02-14T05:00:00Z'), '2027-02-17', 'festivalEve');
    expect(alert.fireAt).toBe(Date.parse('2027-02-16T12:00:00-05:00'));
});

test('an alert names every festival of its date', () => {
    expect(findAlert(buildPlan(MOSCOW, BEFORE_BHAIMI), '2027-02-20', 'festivalBrahma')).toMatchObject({
        title: 'Today: Madhura Utsava',
        body: 'Also: Appearance of Narottama Dasa Thakura.',
    });
});

test('a parana day without a festival has a Brahma-muhurta alert only', () => {
    const alerts = buildPlan(MOSCOW, '2027-01-17T05:00:00Z').filter(
        ({ date, type }) => date === '2027-01-20' && type.startsWith('festival'),
    );
    expect(alerts).toMatchObject([
        { type: 'festivalBrahma', body: expect.stringMatching(/^Break fast Wed 20 Jan, \d\d:\d\d–\d\d:\d\d\.$/) },
    ]);
});

test('a Brahma-muhurta alert that fires before midnight says "Tomorrow"', () => {
    const alert = findAlert(buildPlan(MURMANSK, '2027-05-19T05:00:00Z'), '2027-05-20', 'festivalBrahma');
    expect(alert.title).toMatch(/^Tomorrow: /);
});

test('only the last four alerts ask to open the app', () => {
    const indexes = buildPlan(MOSCOW, BEFORE_BHAIMI).flatMap((alert, index) =>
        alert.body.includes('Open Trikala') ? index : [],
    );
    expect(indexes).toEqual([56, 57, 58, 59]);
});

test.each([
    ['remindBefore', 'sandhyaBefore'],
    ['remindAt', 'sandhyaAt'],
    ['festivalEve', 'festivalEve'],
    ['festivalBrahma', 'festivalBrahma'],
])('turning off %s removes only the %s alerts', (setting, type) => {
    const types = new Set(buildPlan(MOSCOW, BEFORE_BHAIMI, { [setting]: false }).map((alert) => alert.type));
    expect(types).not.toContain(type);
    expect(types.size).toBe(3);
});

test('turning off one sandhya keeps the other two', () => {
    const plan = buildPlan(MOSCOW, BEFORE_BHAIMI, { sandhyas: { gayatri: false, savitri: true, sarasvati: true } });
    const names = plan.filter(({ type }) => type.startsWith('sandhya')).map(({ title }) => title.split(' ')[0]);
    expect(new Set(names)).toEqual(new Set(['Savitri', 'Sarasvati']));
});

test('a plan made just after midnight keeps the sunset of the previous date', () => {
    expect(buildPlan(REYKJAVIK, '2027-06-22T00:00:01Z')[0].id).toBe('2027-06-21-sarasvati-at');
});

test('polar night has no alerts', () => {
    expect(buildPlan(LONGYEARBYEN, '2027-01-08T09:00:00Z')).toEqual([]);
});

test('polar day keeps only the noon alerts', () => {
    const titles = buildPlan(LONGYEARBYEN, '2027-06-08T05:00:00Z').map((alert) => alert.title);
    expect(new Set(titles)).toEqual(new Set(['Savitri in 24 min', 'Savitri now']));
});
