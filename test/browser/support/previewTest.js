import { nodePlatform } from '@lineside/gateway/src/platform/node-platform.js';
import { test as base, expect } from '@playwright/test';
import { demoSeed } from '../../../dev/bridge/demoSeed.js';
import { startBridge } from '../../../dev/bridge/startBridge.js';
import { startPlant } from '../../../dev/plant/startPlant.js';
import { serveWebExport } from './serveWebExport.js';

const EXPORT_TIMEOUT_MS = 600000;

/** Playwright's `test` on a phone-sized page, with a simulated `plant` of its own and `openPreview(query)`. */
export const test = base.extend({
    viewport: { width: 390, height: 844 },
    workspace: ['@lineside/preview', { scope: 'worker' }],
    plantPorts: [{ modbus: 0 }, { option: true }],

    site: [
        async ({ workspace }, provide) => {
            const site = await serveWebExport(workspace);
            await provide(site);
            await site.stop();
        },
        { scope: 'worker', timeout: EXPORT_TIMEOUT_MS },
    ],

    async plant({ plantPorts }, provide) {
        const plant = await startPlant({ ports: plantPorts });
        await provide(plant);
        await plant.stop();
    },

    async openPreview({ page, site, plant }, provide) {
        const setup = { seed: await demoSeed(plant, nodePlatform.crypto) };
        const bridge = await startBridge({ port: 0, origins: [site.origin], setup });
        const uncaughtErrors = [];
        page.on('pageerror', (error) => uncaughtErrors.push(error));
        await provide((query = '') => page.goto(`${site.origin}/?bridge=${bridge.port}&${query}`));
        await bridge.stop();
        expect(uncaughtErrors).toEqual([]);
    },
});
