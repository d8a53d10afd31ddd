import { expect, test } from '@playwright/test';
import { startSite } from '../support/gateway/startSite.js';
import { findFreePort } from '../support/server/startServer.js';

let site;

test.beforeAll(async () => {
    site = await startSite({ settings: { MANAGER_PORT: await findFreePort() } });
});
test.beforeEach(({ page }) => page.goto(site.gateway.managerLink));
test.afterAll(() => site.stop());

test('a phone that connects appears without a reload', async ({ page }) => {
    await site.phone({ role: 'viewer' });

    await expect(page.getByText('Viewer · since')).toBeVisible();
});

test('Remote control goes off at once, and on only after a question', async ({ page }) => {
    await page.getByRole('switch', { checked: true }).click();
    await page.getByRole('switch', { checked: false }).click();
    expect(await site.gateway.manager.textOf('/')).toContain('Remote control is off');

    await page.getByRole('button', { name: 'Allow' }).click();

    await expect(page.getByText('Remote control is on')).toBeVisible();
});

test('an open page says that it is out of date when its gateway stops, and when it restarts', async ({ page }) => {
    await site.gateway.halt();
    await expect(page.getByRole('alert')).toContainText('The gateway does not answer');

    await site.gateway.start();

    await expect(page.getByRole('alert')).toContainText('Open the new link');
});
