import { expect } from '@playwright/test';
import { i18n } from '../../src/i18n/translations';
import { LONGYEARBYEN, MAYAPUR, MOSCOW, REYKJAVIK, VRINDAVAN } from '../support/places';
import { getButton, getCard, getField, getText, launchApp, openTab, setPhoneState } from './app';

// A tour navigates through screens and calls `inspect(name)` on each state that it reaches.

async function tourSetup(page, language, inspect) {
    const t = i18n.getFixedT(language);
    await launchApp(page, { places: [], phone: { language, locationPermission: 'blocked' } });
    await inspect('onboarding');
    await getButton(page, t('setup.gps')).click();
    await expect(getText(page, t('location.deniedTitle'))).toBeVisible();
    await inspect('location-denied');
    await getButton(page, t('setup.city')).click();
    await getField(page, t('citySearch.field')).fill('rsk');
    const borderTown = getButton(page, /Svetogorsk|Светогорск/);
    await expect(borderTown).toBeVisible();
    await inspect('city-results');
    await borderTown.click();
    await inspect('city-zone');
    await setPhoneState(page, { isOnline: false });
    await getField(page, t('citySearch.field')).fill('');
    await inspect('city-offline');
    await getButton(page, t('form.title')).click();
    await getField(page, t('form.latitude')).fill('59,9,4');
    await getButton(page, t('action.save')).click();
    await inspect('manual-entry');
    await getButton(page, t('zone.title')).click();
    await inspect('zone-picker');
}

async function tourTabs(page, language, inspect) {
    const t = i18n.getFixedT(language);
    const name = language === 'ru' ? 'Москва' : 'Moscow';
    await launchApp(page, {
        places: [
            { ...MOSCOW, name },
            { ...VRINDAVAN, mode: 'gps' },
        ],
        phone: { language },
    });
    await inspect('day');
    await getButton(page, t('day.next')).click();
    await inspect('day-parana');
    await openTab(page, t('tab.Calendar'));
    await inspect('calendar');
    await openTab(page, t('tab.Library'));
    await inspect('library');
    await getButton(page, /Mohini|Мохини/).click();
    await expect(page.getByRole('heading', { name: /Source|Источник/ })).toBeVisible();
    await inspect('article');
    await getButton(page, t('action.back')).click();
    await getButton(page, t('library.search')).click();
    await getField(page, t('library.search')).fill('thakura');
    await expect(getButton(page, /Bhaktivinoda|Бхактивинода/)).toBeVisible();
    await inspect('library-search');
    await openTab(page, t('tab.Settings'));
    await inspect('settings');
    await getButton(page, t('about.title')).click();
    await inspect('about');
    await getButton(page, t('action.back')).click();
    await getButton(page, t('places.title')).click();
    await getButton(getCard(page, name), t('places.delete')).click();
    await inspect('places');
}

async function tourEdgeCases(page, language, inspect) {
    const t = i18n.getFixedT(language);
    await launchApp(page, {
        now: '2027-06-22T00:10:00Z',
        places: [REYKJAVIK],
        phone: { language, uses24HourClock: false },
    });
    await inspect('day-after-midnight');
    const longName = 'Sri Mayapur Chandrodaya Mandir, Nadia district, West Bengal';
    await launchApp(page, {
        now: '2027-06-15T15:00:00Z',
        places: [{ ...MAYAPUR, name: longName, mode: 'gps' }],
        phone: { language },
    });
    await inspect('day-mahadvadashi');
    await launchApp(page, {
        now: '2027-01-08T09:00:00Z',
        places: [LONGYEARBYEN],
        phone: { language, notificationPermission: 'blocked' },
    });
    await expect(getText(page, t('day.noSunrise'))).toBeVisible();
    await inspect('day-polar');
    await openTab(page, t('tab.Calendar'));
    await page.getByRole('radio', { name: t('calendar.filter.fast') }).click();
    await inspect('calendar-polar');
    await launchApp(page, { profileJson: '{"version":99}', phone: { language } });
    await inspect('fault');
}

export const SCREEN_TOURS = { setup: tourSetup, tabs: tourTabs, 'edge cases': tourEdgeCases };
