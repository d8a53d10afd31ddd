import { expect } from '@playwright/test';
import { test as previewTest } from './previewTest.js';
import { serveWebExport } from './serveWebExport.js';

const EXPORT_TIMEOUT_MS = 600000;

/** Adds `designer`, a desktop window on the designer's static build. `page` stays the phone. */
export const test = previewTest.extend({
    designerWorkspace: ['@lineside/designer', { scope: 'worker' }],

    designerSite: [
        async ({ designerWorkspace }, provide) => {
            const site = await serveWebExport(designerWorkspace);
            await provide(site);
            await site.stop();
        },
        { scope: 'worker', timeout: EXPORT_TIMEOUT_MS },
    ],

    async designer({ browser, designerSite }, provide) {
        const context = await browser.newContext({ viewport: { width: 1440, height: 900 } });
        const uncaughtErrors = [];
        context.on('weberror', (failure) => uncaughtErrors.push(failure.error()));
        const page = await context.newPage();
        await page.goto(designerSite.origin);
        await provide(page);
        await context.close();
        expect(uncaughtErrors).toEqual([]);
    },
});
