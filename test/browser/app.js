import { expect } from '@playwright/test';
import { buildProfileJson, MOSCOW } from '../support/places';

/** During the noon sandhya of Bhaimi Ekadashi in Moscow. */
export const DEFAULT_NOW = '2027-02-17T12:36:40+03:00';

/** Opens the app on a simulated phone. `places: []` is a fresh install. */
export async function launchApp(page, { now = DEFAULT_NOW, places = [MOSCOW], settings, phone, profileJson } = {}) {
    const hasPlaces = places.length > 0;
    const items = {
        'simulator.phone': JSON.stringify({
            clockOffsetMs: Date.parse(now) - Date.now(),
            notificationPermission: hasPlaces ? 'granted' : 'askable',
            ...phone,
        }),
        ...(hasPlaces && { 'trikala.profile': profileJson ?? buildProfileJson(places, settings) }),
    };
    await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
    await page.goto('/blank');
    await page.evaluate((entries) => {
        localStorage.clear();
        entries.forEach(([key, value]) => localStorage.setItem(key, value));
    }, Object.entries(items));
    await page.addInitScript({ path: 'test/support/removeApisMissingFromHermes.js' });
    await page.goto('/');
    await expect(page.getByRole('button').first()).toBeVisible();
}

export const getButton = (scope, name) => scope.getByRole('button', { name });
export const getField = (scope, name) => scope.getByRole('textbox', { name });
export const getCard = (page, name) => page.getByRole('group', { name });

/** Finds text on the active screen. Inactive tabs stay in the document, marked aria-hidden. */
export const getText = (page, text) => page.getByText(text).and(page.locator(':not([aria-hidden=true] *)'));

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
export const setPhoneState = (page, state) => page.evaluate((value) => globalThis.phone.setState(value), state);
export const setClock = (page, now) => page.evaluate((value) => globalThis.phone.setClock(value), Date.parse(now));
export const listPendingAlerts = (page) => page.evaluate(() => globalThis.phone.getState().pendingAlerts);
export const listSavedPlaces = (page) =>
    page.evaluate(() => JSON.parse(localStorage.getItem('trikala.profile'))?.places);

export async function reopenApp(page) {
    await setPhoneState(page, { isInForeground: false });
    await setPhoneState(page, { isInForeground: true });
}

export async function swipeLeft(page, y = 400) {
    await page.mouse.move(320, y);
    await page.mouse.down();
    await page.mouse.move(80, y, { steps: 8 });
    await page.mouse.up();
}
