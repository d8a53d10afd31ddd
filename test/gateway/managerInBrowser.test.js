import { chromium } from '@playwright/test';
import { findChromium } from '../browser/support/findChromium.js';
import { eventually } from '../support/eventually.js';
import { skidFileText } from '../support/gateway/skid.js';
import { findFreePort } from '../support/server/startServer.js';
import { useSharedSite } from './useSite.js';

const site = useSharedSite({ settings: { MANAGER_PORT: await findFreePort() } });
let browser;
let page;

beforeAll(async () => {
    browser = await chromium.launch({ executablePath: findChromium() });
    page = await browser.newPage();
});
beforeEach(() => page.goto(site.gateway.managerLink));
afterAll(() => browser.close());

function untilPageSays(words) {
    return eventually(async () => expect(await page.locator('main').innerText()).toContain(words));
}

test('a phone that connects appears without a reload', async () => {
    await site.phone({ role: 'viewer' });

    await untilPageSays('Viewer · since');
});

test('Remote control goes off at once, and on only after a question', async () => {
    await page.getByRole('switch', { checked: true }).click();
    await page.getByRole('switch', { checked: false }).click();
    expect(await site.gateway.manager.textOf('/')).toContain('Remote control is off');

    await page.getByRole('button', { name: 'Allow' }).click();

    await untilPageSays('Remote control is on');
});

test('a project is installed from a chosen file', async () => {
    const buffer = Buffer.from(await skidFileText(site.plc, { name: 'Filler' }));
    await page.getByRole('link', { name: 'Project' }).click();

    await page
        .getByLabel('Project file')
        .setInputFiles({ name: 'Füller.lineside.json', mimeType: 'application/json', buffer });
    await page.getByRole('button', { name: 'Install' }).click();

    await untilPageSays('“Filler” is installed and running');
});

test('an open page says that it is out of date when its gateway stops, and when it restarts', async () => {
    await site.gateway.halt();
    await untilPageSays('The gateway does not answer');

    await site.gateway.start();

    await untilPageSays('Open the new link');
});
