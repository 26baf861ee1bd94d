import { expect, test } from '@playwright/test';
import { getButton, getCard, getField, getText, launchApp, listSavedPlaces, setPhoneState } from './app';

async function openSetupMethod(page, method, phone) {
    await launchApp(page, { places: [], phone: { notificationPermission: 'granted', ...phone } });
    await getButton(page, method).click();
}

test('a pair pasted into Latitude fills both fields and the zone', async ({ page }) => {
    await openSetupMethod(page, 'Enter manually');
    await getField(page, 'Latitude').fill('27.58061234567, 77.70061234567');
    await expect(getField(page, 'Latitude')).toHaveValue('27.580612');
    await expect(getField(page, 'Longitude')).toHaveValue('77.700612');
    await expect(getButton(page, 'Time zone')).toContainText('Asia/Kolkata');
});

test('an invalid field shows its cause and keeps the text', async ({ page }) => {
    await openSetupMethod(page, 'Enter manually');
    await getField(page, 'Latitude').fill('95,5');
    await getButton(page, 'Save').click();
    await expect(getText(page, 'The value must be between −90 and 90.')).toBeVisible();
    await expect(getField(page, 'Latitude')).toHaveValue('95,5');
});

test('going back with typed input asks first', async ({ page }) => {
    await openSetupMethod(page, 'Enter manually');
    await getField(page, 'Latitude').fill('55');
    await getButton(page, 'Back').click();
    await getButton(page, 'Keep editing').click();
    await expect(getField(page, 'Latitude')).toHaveValue('55');
    await getButton(page, 'Back').click();
    await getButton(page, 'Leave').click();
    await expect(getButton(page, 'Search for a city')).toBeVisible();
});

test('a second place becomes active and opens Day', async ({ page }) => {
    await launchApp(page);
    await getButton(page, 'Change place').click();
    await getButton(page, 'Enter manually').click();
    await getField(page, 'Latitude').fill('33.87 S');
    await getField(page, 'Longitude').fill('151,21');
    await getButton(page, 'Save').click();
    await expect(getText(page, 'Times are for Australia/Sydney, UTC+11')).toBeVisible();
});

test('a name is shown as typed, whatever it contains', async ({ page }) => {
    const name = '<b>{{name}}</b> $t(appName) $&';
    await launchApp(page);
    await getButton(page, 'Change place').click();
    await getButton(page, 'Rename').click();
    await getField(page, 'Name').fill(name);
    await getButton(page, 'Save').click();
    await getButton(page, 'Back').click();
    await expect(getButton(page, `${name}. Change place`)).toContainText(name);
});

test('correcting the zone of a place changes its times', async ({ page }) => {
    await launchApp(page);
    await getButton(page, 'Change place').click();
    await getButton(page, /^Time zone/).click();
    await getField(page, 'City or UTC offset').fill('самара');
    await getButton(page, 'Europe/Samara').click();
    await getButton(page, 'Back').click();
    await expect(getCard(page, 'Gayatri')).toContainText('08:50:23');
});

test('city search asks for the zone of a border town', async ({ page }) => {
    await openSetupMethod(page, 'Search for a city');
    await getField(page, 'City name').fill('Ситамархи');
    await getButton(page, 'Sitamarhi').click();
    await getButton(page, 'Asia/Kolkata').click();
    await expect.poll(() => listSavedPlaces(page)).toMatchObject([{ timeZone: 'Asia/Kolkata' }]);
});

for (const [geocoderMode, message] of [
    ['working', 'No city found'],
    ['unavailable', 'no city search service'],
    ['permission', 'Android needs location permission'],
]) {
    test(`city search says "${message}" and offers Manual entry`, async ({ page }) => {
        await openSetupMethod(page, 'Search for a city', { geocoderMode });
        await getField(page, 'City name').fill('zzzz');
        await expect(getText(page, message)).toBeVisible();
        await expect(getButton(page, 'Manual entry')).toBeVisible();
    });
}

test('My location works offline, with the zone from the coordinates', async ({ page }) => {
    await openSetupMethod(page, 'Use my location', { isOnline: false, position: { latitude: 27.58, longitude: 77.7 } });
    await setPhoneState(page, { locationPermission: 'granted' });
    await expect(getButton(page, 'Current location. Change place')).toBeVisible();
    expect(await listSavedPlaces(page)).toMatchObject([{ mode: 'gps', timeZone: 'Asia/Kolkata' }]);
});
