import { expect, test } from '@playwright/test';
import { MAYAPUR, MOSCOW, REYKJAVIK, VRINDAVAN } from '../support/places';
import {
    getButton,
    getCard,
    getText,
    launchApp,
    listPendingAlerts,
    openTab,
    setClock,
    setPhoneState,
    swipeLeft,
} from './app';

const EXPECTED_TEXTS = [
    [MOSCOW, '2027-02-17', ['Fast today', 'Also kept for Varaha Dvadashi', 'Break fast between 07:49–11:05']],
    [MOSCOW, '2027-03-22', ['Gaura Purnima', 'Fast until moonrise']],
    [MOSCOW, '2027-06-02', [/Break fast between 03:\d\d–0(5:5|6:0)\d/, 'shorter than usual']],
    [MOSCOW, '2027-07-30', ['Kamika Ekadashi', 'Ekadashi begins and ends between two sunrises']],
    [MOSCOW, '2027-08-25', ['Janmashtami', 'Fast until midnight']],
    [MOSCOW, '2027-11-10', [/Break fast after 12:5\d/, 'there is no closing time']],
    [MAYAPUR, '2027-06-15', ['Pandava Nirjala Ekadashi', 'Pakshavardhini Mahadvadashi', 'Asia/Kolkata, UTC+5:30']],
];

for (const [place, date, texts] of EXPECTED_TEXTS) {
    test(`Day explains ${date} in ${place.name}`, async ({ page }) => {
        await launchApp(page, { now: `${date}T06:00:00Z`, places: [place] });
        for (const text of texts) {
            await expect(page.getByRole('main')).toContainText(text);
        }
    });
}

test('the live badge gives way to a countdown when the window closes', async ({ page }) => {
    await launchApp(page);
    await expect(getCard(page, 'Savitri')).toContainText(/Now in window.*31 min left/);
    await setClock(page, '2027-02-17T13:07:35+03:00');
    await expect(getCard(page, 'Sarasvati')).toContainText('Window opens in 4 h 6 min');
    await expect(getText(page, 'Now in window')).toHaveCount(0);
});

test('a window that runs past midnight stays visible on the new date', async ({ page }) => {
    await launchApp(page, { now: '2027-06-21T23:50:00Z', places: [REYKJAVIK] });
    await setClock(page, '2027-06-22T00:10:00Z');
    await expect(getText(page, 'Tuesday, 22 June')).toBeVisible();
    await expect(getCard(page, /Sarasvati.*Now in window/)).toContainText('00:03');
});

test('"Back to today" returns from another date', async ({ page }) => {
    await launchApp(page);
    await getButton(page, 'Next day').click({ clickCount: 3 });
    await getButton(page, 'Back to today').click();
    await expect(getText(page, 'Wednesday, 17 February')).toBeVisible();
});

test('a swipe that starts on a festival changes the day and opens no article', async ({ page }) => {
    await launchApp(page);
    const { y, height } = await getButton(page, 'Bhaimi Ekadashi').boundingBox();
    await swipeLeft(page, y + height / 2);
    await expect(getButton(page, 'Varaha Dvadashi')).toBeVisible();
});

test('a festival opens its article, which links to the life that it commemorates', async ({ page }) => {
    await launchApp(page, { now: '2027-03-22T06:00:00Z' });
    await getButton(page, 'Gaura Purnima').click();
    await getButton(page, 'Sri Chaitanya Mahaprabhu').click();
    await expect(page.getByRole('heading', { name: 'Sri Chaitanya Mahaprabhu' })).toBeVisible();
});

test('the Ekadashi filter lists one Vijaya fast in Vrindavan, and its row opens 4 March', async ({ page }) => {
    await launchApp(page, { places: [VRINDAVAN] });
    await openTab(page, 'Calendar');
    await page.getByRole('radio', { name: 'Ekadashi' }).click();
    await expect(page.getByRole('button')).toHaveText([/Bhaimi/, /Vijaya.*Break fast Fri 5 Mar/, /Amalaki/]);
    await getButton(page, 'Vijaya Ekadashi').click();
    await expect(getText(page, 'Thursday, 4 March')).toBeVisible();
});

test('alerts start after the permission is granted in system settings', async ({ page }) => {
    await launchApp(page, { phone: { notificationPermission: 'blocked' } });
    await getButton(page, 'Open system settings').click();
    expect(await listPendingAlerts(page)).toEqual([]);
    await page.getByLabel('Notification permission').selectOption('granted');
    await getButton(page, 'Return to the app').click();
    await expect.poll(() => listPendingAlerts(page)).toHaveLength(60);
    await expect(getText(page, 'Notifications are off')).toHaveCount(0);
});

test('a scheduling failure is shown on Day and can be retried', async ({ page }) => {
    await launchApp(page, { phone: { schedulerMode: 'failing' } });
    await expect(getText(page, '60 alerts could not be scheduled')).toBeVisible();
    await setPhoneState(page, { schedulerMode: 'working' });
    await getButton(page, 'Try again').click();
    await expect.poll(() => listPendingAlerts(page)).toHaveLength(60);
});

test('"Send a test alert" shows a notification', async ({ page }) => {
    await launchApp(page);
    await openTab(page, 'Settings');
    await getButton(page, 'Send a test alert').click();
    await expect(getButton(page, /^Test alert/)).toBeVisible();
});

test('an alert delivered from the simulator panel opens Day on its date', async ({ page }) => {
    await page.setViewportSize({ width: 1200, height: 900 });
    await launchApp(page);
    await getButton(page, 'Change place').click();
    await getButton(page.getByRole('listitem').filter({ hasText: 'Tomorrow: Madhura Utsava' }), 'Deliver').click();
    await getButton(page, 'Tomorrow: Madhura Utsava').click();
    await expect(getText(page, 'Saturday, 20 February')).toBeVisible();
});

test('article bodies are not loaded at start-up', async ({ page }) => {
    const articleRequests = [];
    page.on('request', (request) => request.url().includes('/articles-') && articleRequests.push(request));
    await launchApp(page);
    expect(articleRequests).toHaveLength(0);
    await getButton(page, 'Bhaimi Ekadashi').click();
    await expect.poll(() => articleRequests).toHaveLength(1);
});
