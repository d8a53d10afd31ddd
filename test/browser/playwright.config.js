import { defineConfig } from '@playwright/test';
import { findChromium } from './support/findChromium.js';

export default defineConfig({
    testDir: '.',
    testMatch: '*.spec.js',
    outputDir: 'test-results',
    forbidOnly: true,
    // Each worker would export its own copy of the app.
    workers: 1,
    timeout: 120000,
    expect: { timeout: 20000 },
    reporter: 'list',
    use: {
        launchOptions: { executablePath: findChromium() },
        locale: 'en-US',
        screenshot: 'only-on-failure',
    },
});
