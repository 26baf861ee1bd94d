import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/lib/chromium';

const port = Number(process.env.TEST_PORT ?? 8137);

export default defineConfig({
    testDir: 'test/browser',
    fullyParallel: true,
    workers: availableParallelism(),
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        baseURL: `http://localhost:${port}`,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/Moscow',
        actionTimeout: 15_000,
        launchOptions: { executablePath: findChromium() },
    },
    webServer: { command: `sirv dev/dist --host localhost --port ${port} --quiet`, port },
});
