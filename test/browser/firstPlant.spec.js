import { expect, test } from '@playwright/test';
import { skidFileText, startSkidPlc } from '../support/gateway/skid.js';
import { startGateway } from '../support/gateway/startGateway.js';
import { newAccount } from '../support/server/Person.js';
import { startServer } from '../support/server/startServer.js';

const MARKUP = '<b>Öl & "Gas"</b>';
let server;
let gateway;
let plc;

test.beforeAll(async () => {
    [server, gateway, plc] = await Promise.all([startServer(), startGateway(), startSkidPlc()]);
});
test.afterAll(() => Promise.all([server, gateway, plc].map((each) => each?.stop())));

async function send(page, values, button) {
    for (const [label, text] of Object.entries(values)) {
        await page.getByLabel(label, { exact: true }).fill(text);
    }
    await page.getByRole('button', { name: button }).click();
}

test('an admin takes a new server and gateway to a running plant with an operator', async ({ page, browser }) => {
    const [owner, operator] = [newAccount('owner'), newAccount('operator')];
    const [manager, invited] = [await browser.newPage(), await browser.newPage()];

    await test.step('create the owner and add a gateway', async () => {
        await page.goto(server.setupLink());
        await send(page, { 'Your name': MARKUP, 'E-mail address': owner.email, Password: owner.password }, 'Create');
        await page.getByRole('link', { name: 'Add a gateway' }).click();
        await send(page, { Name: MARKUP }, 'Add and get its code');
    });

    await test.step('install the project', async () => {
        const buffer = Buffer.from(await skidFileText(plc, { name: MARKUP }));
        await manager.goto(gateway.managerLink);
        await manager.getByRole('link', { name: 'Install' }).click();
        await manager
            .getByLabel('Project file')
            .setInputFiles({ name: 'Füller.lineside.json', mimeType: 'application/json', buffer });
        await manager.getByRole('button', { name: 'Install' }).click();
        await expect(manager.getByRole('status')).toContainText(`“${MARKUP}” is installed and running`);
    });

    await test.step('enrol', async () => {
        const code = await page.locator('#enrolment-code').innerText();
        await manager.getByRole('link', { name: 'Server' }).click();
        await send(manager, { 'Server address': server.url, 'Enrolment code': code }, 'Enrol');
        await expect(manager.getByText('Server connected')).toBeVisible();
        await manager.getByRole('link', { name: 'Overview' }).click();
        await expect(manager.getByRole('heading', { level: 1 })).toHaveText(MARKUP);
        await expect(manager.getByText('Online')).toBeVisible();
    });

    await test.step('invite an operator', async () => {
        await page.getByRole('link', { name: 'Members' }).click();
        await page.getByRole('radio', { name: 'Operator' }).check();
        await send(page, { 'E-mail address': operator.email }, 'Make an invitation link');
        await invited.goto(await page.locator('#new-link').innerText());
        await expect(invited.getByText(`${MARKUP} has invited`)).toBeVisible();
        await send(invited, { 'Your name': operator.name, Password: operator.password }, 'Create my account');
        await expect(invited.getByRole('status')).toHaveText(`You have joined ${MARKUP}.`);
        await expect(invited.getByText('Your role: Operator')).toBeVisible();
    });

    await Promise.all([manager.close(), invited.close()]);
});
