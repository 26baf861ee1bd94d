import { expect, test } from '@playwright/test';
import { LONGYEARBYEN, MOSCOW, VRINDAVAN } from '../support/places';
import {
    getButton,
    getCard,
    getField,
    getText,
    launchApp,
    listPendingAlerts,
    listSavedPlaces,
    openTab,
    reopenApp,
    setClock,
    setPhoneState,
    swipeLeft,
} from './app';

test('acceptance check 1: fresh install, manual place', async ({ page }) => {
    await launchApp(page, { places: [], phone: { isOnline: false } });
    await getButton(page, 'Enter manually').click();
    await getField(page, 'Latitude').fill('55.75');
    await getField(page, 'Longitude').fill('37.62');
    await getButton(page, 'Time zone').click();
    await getField(page, 'City or UTC offset').fill('Europe/Moscow');
    await getButton(page, 'Europe/Moscow').click();
    await getButton(page, 'Save').click();
    await getButton(page.getByRole('dialog'), 'Allow').click();
    await expect(getCard(page, 'Gayatri')).toContainText(/07:50:23.*07:26–08:14/);
    await expect(getCard(page, 'Savitri')).toContainText(/12:43:30.*12:19–13:07/);
    await expect(getCard(page, 'Sarasvati')).toContainText(/17:37:31.*17:13–18:01/);
    await expect.poll(() => listPendingAlerts(page)).toHaveLength(60);
    await page.reload();
    await expect(getCard(page, 'Gayatri')).toContainText('07:50:23');
});

test('acceptance check 2: city search offline', async ({ page }) => {
    await launchApp(page, { places: [], phone: { isOnline: false } });
    await getButton(page, 'Search for a city').click();
    await expect(getText(page, 'City search needs internet; try manual entry')).toBeVisible();
    await getButton(page, 'Manual entry').click();
    await expect(getField(page, 'Latitude')).toBeVisible();
});

test('acceptance check 3: city search online', async ({ page }) => {
    await launchApp(page, { places: [] });
    await getButton(page, 'Search for a city').click();
    await getField(page, 'City name').fill('Vrindavan');
    await getButton(page, /Vrindavan. India · 27.58°\sN, 77.7°\sE/).click();
    await expect.poll(() => listSavedPlaces(page)).toMatchObject([{ mode: 'city', timeZone: 'Asia/Kolkata' }]);
});

test('acceptance check 4: day navigation', async ({ page }) => {
    await launchApp(page);
    await expect(getButton(page, 'Previous day')).toBeDisabled();
    await swipeLeft(page);
    await expect(getText(page, 'Thursday, 18 February')).toBeVisible();
    await swipeLeft(page);
    await expect(getText(page, 'Friday, 19 February')).toBeVisible();
    await getButton(page, 'Previous day').click();
    await expect(getText(page, 'Thursday, 18 February')).toBeVisible();
    await getButton(page, 'Next day').click({ clickCount: 28 });
    await expect(getText(page, 'Thursday, 18 March')).toBeVisible();
    await expect(getButton(page, 'Next day')).toBeDisabled();
});

test('acceptance check 5: queue limit', async ({ page }) => {
    await launchApp(page, { now: '2027-02-16T08:00:00+03:00' });
    await openTab(page, 'Settings');
    await expect(getText(page, /Scheduled until 24 February.*; open the app before 24 February/)).toBeVisible();
    expect(await listPendingAlerts(page)).toHaveLength(60);
});

test('acceptance check 6: alert content', async ({ page }) => {
    await launchApp(page, { now: '2027-02-14T10:00:00+03:00' });
    const body = expect.stringContaining('Full fast. Break fast Thu 18 Feb, 07:49–11:05.');
    const listEkadashiAlerts = async () =>
        (await listPendingAlerts(page)).filter(({ title }) => title.includes('Bhaimi Ekadashi'));
    await expect.poll(listEkadashiAlerts).toMatchObject([
        { type: 'festivalEve', fireAt: Date.parse('2027-02-16T12:00:00+03:00'), body },
        { type: 'festivalBrahma', fireAt: Date.parse('2027-02-17T06:14:23+03:00'), body },
    ]);
});

test('acceptance check 7: reminder toggle', async ({ page }) => {
    await launchApp(page);
    const listTypes = async () => [...new Set((await listPendingAlerts(page)).map(({ type }) => type))].sort();
    await expect.poll(listTypes).toContain('sandhyaBefore');
    await openTab(page, 'Settings');
    await page.getByRole('switch', { name: '24 min before' }).click();
    await expect.poll(listTypes).toEqual(['festivalBrahma', 'festivalEve', 'sandhyaAt']);
});

test('acceptance check 8: polar night', async ({ page }) => {
    await launchApp(page, { now: '2027-01-08T06:00:00Z', places: [LONGYEARBYEN] });
    await expect(getText(page, 'No sunrise on this date')).toBeVisible();
    await expect(getText(page, /Gaurabda|paksha|^Brahma-muhurta$/)).toHaveCount(0);
    await openTab(page, 'Settings');
    await expect(getText(page, 'No alerts are scheduled')).toBeVisible();
    expect(await listPendingAlerts(page)).toEqual([]);
});

test('acceptance check 9: travel check', async ({ page }) => {
    const kolomna = { latitude: 55.1, longitude: 38.77 };
    await launchApp(page, { places: [], phone: { notificationPermission: 'granted' } });
    await getButton(page, 'Use my location').click();
    await getButton(page.getByRole('dialog'), 'Allow').click();
    await expect(getButton(page, 'Moscow. Change place')).toBeVisible();
    await setPhoneState(page, { position: kolomna });
    await reopenApp(page);
    expect(await listSavedPlaces(page)).toMatchObject([{ ...MOSCOW, mode: 'gps' }]);
    await setClock(page, '2027-02-18T07:00:00+03:00');
    await reopenApp(page);
    expect(await listSavedPlaces(page)).toMatchObject([kolomna]);
    await expect(getButton(page, 'Kolomna. Change place')).toBeVisible();
});

test('acceptance check 10: article language', async ({ page }) => {
    await launchApp(page);
    await openTab(page, 'Library');
    await getButton(page, 'Mohini Ekadashi').click();
    await expect(getText(page, /Bhadravati/).first()).toBeVisible();
    await openTab(page, 'RU');
    await expect(page.getByRole('heading', { name: 'Мохини-экадаши' })).toBeVisible();
    await expect(getText(page, /Бхадравати/).first()).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('acceptance check 11: deleting places', async ({ page }) => {
    await launchApp(page, { places: [MOSCOW, VRINDAVAN] });
    await getButton(page, 'Change place').click();
    const moscowCard = getCard(page, 'Moscow');
    await getButton(moscowCard, 'Delete').click();
    await expect(moscowCard).toContainText('The active place cannot be deleted');
    await getButton(getCard(page, 'Vrindavan'), 'Make active').click();
    await getButton(moscowCard, 'Delete').click();
    await expect(moscowCard).toContainText('Delete “Moscow”?');
    await getButton(moscowCard, 'Delete').click();
    await expect.poll(() => listSavedPlaces(page)).toMatchObject([{ name: 'Vrindavan', active: true }]);
});
