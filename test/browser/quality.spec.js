import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { doubleTextSize, listLayoutDefects } from './layoutChecks';
import { SCREEN_TOURS } from './screenTours';

const VIEWPORTS = [
    { width: 820, height: 1180 },
    { width: 430, height: 932 },
    { width: 320, height: 568 },
];

test.use({ reducedMotion: 'reduce' });

for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
    for (const language of ['en', 'ru']) {
        test(`${tourName} in ${language}: nothing clips or overlaps at any width or at 200% text`, async ({ page }) => {
            await runTour(page, language, async (screenName) => {
                for (const viewport of VIEWPORTS) {
                    await page.setViewportSize(viewport);
                    expect
                        .soft(await page.evaluate(listLayoutDefects), `${screenName} at ${viewport.width}`)
                        .toEqual([]);
                }
                await page.evaluate(doubleTextSize);
                expect.soft(await page.evaluate(listLayoutDefects), `${screenName} at 200%`).toEqual([]);
            });
        });
    }

    test(`${tourName}: axe finds nothing serious`, async ({ page }) => {
        await runTour(page, 'en', async (screenName) => {
            const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
            const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
            expect
                .soft(
                    seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
                    screenName,
                )
                .toEqual([]);
        });
    });
}

test('no request leaves the app', async ({ page, baseURL }) => {
    const origins = new Set();
    page.on('request', (request) => origins.add(new URL(request.url()).origin));
    await SCREEN_TOURS.setup(page, 'en', () => {});
    await SCREEN_TOURS.tabs(page, 'en', () => {});
    expect([...origins]).toEqual([baseURL]);
});
