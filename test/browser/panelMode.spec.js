import { nodePlatform } from '@lineside/gateway/src/platform/node-platform.js';
import { expect } from '@playwright/test';
import { demoFileText, demoProject } from '../../dev/demo/project.js';
import { test } from './support/previewTest.js';

const { screens, tags } = demoProject();
const SWITCH = screens[0].elements.find(({ kind, critical }) => kind === 'switch' && !critical);
const SWITCHED_TAG = tags.find(({ id }) => id === SWITCH.tagId);

function button(page, name) {
    return page.getByRole('button', { name, exact: true });
}

async function chooseFile(page, text) {
    const choosing = page.waitForEvent('filechooser');
    await button(page, 'Choose a file').click();
    await (
        await choosing
    ).setFiles({ name: 'demo.lineside.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

test('from a fresh install, an integrator gets to a switch that changes the machine', async ({
    page,
    plant,
    openPreview,
}) => {
    const wayIn = plant.wayIn('modbus');
    const wasOn = plant.fakes.modbus.rawOf(SWITCHED_TAG);
    await openPreview('fresh');

    await button(page, 'Direct panel').click();
    await page.getByLabel('Name').fill('Station 4');
    await page.getByLabel('Host').fill(wayIn.host);
    await page.getByLabel('Port').fill(String(wayIn.port));
    await button(page, 'Test').click();
    await expect(page.getByText(/Round trip: \d+ ms/)).toBeVisible();
    await button(page, 'Save').click();

    await chooseFile(page, await demoFileText('modbus', wayIn, nodePlatform.crypto));
    await expect(page.getByLabel('3 screens')).toBeVisible();
    await button(page, 'Install').click();

    const control = page.getByRole('switch', { name: SWITCH.label });
    await expect(control).toHaveAttribute('aria-valuetext', wasOn ? 'On' : 'Off');
    await control.click();

    await expect(control).toBeChecked({ checked: !wasOn });
    expect(plant.fakes.modbus.rawOf(SWITCHED_TAG)).toBe(!wasOn);
});

test('the preview opens on the demo’s Runner, and again after a reload', async ({ page, openPreview }) => {
    await openPreview();
    await expect(button(page, 'Connection status: Online')).toBeVisible();

    await page.reload();

    await expect(button(page, 'Connection status: Online')).toBeVisible();
});

test('a long press on a connection offers to edit or delete it', async ({ page, openPreview }) => {
    await openPreview();
    await button(page, 'Back').click();

    await page.getByText('Direct · Modbus TCP').hover();
    await page.mouse.down();

    await expect(button(page, 'Edit connection')).toBeVisible();
    await expect(button(page, 'Delete connection')).toBeVisible();
});
