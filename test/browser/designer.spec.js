import { expect } from '@playwright/test';
import { demoProject } from '../../dev/demo/project.js';
import { projectFileText } from '../support/buildProject.js';
import {
    bindTo,
    button,
    canvas,
    chooseFile,
    download,
    dragBy,
    dragFromPalette,
    field,
    openPage,
    openProject,
    tagRow,
} from './support/designerActions.js';
import { test } from './support/designerTest.js';

const stationTag = (tagId) => demoProject().tags.find(({ id }) => id === tagId);

const SKID = {
    tags: [
        { name: 'Temperature', address: '30001', scale: 0.1, unit: '°C' },
        { name: 'Speed', address: '40001', writable: true },
        { name: 'Run', address: '00001', writable: true },
    ],
    elements: [
        { kind: 'numericDisplay', tagId: 'Temperature', format: '0.0' },
        { kind: 'numericInput', tagId: 'Speed', min: 0, max: 100 },
        { kind: 'switch', tagId: 'Run' },
    ],
    alarms: [{ text: 'Too hot', tagId: 'Temperature', condition: 'gt', threshold: 80 }],
};

async function addDevice(designer, protocol, host = '127.0.0.1') {
    await openPage(designer, 'Devices');
    await button(designer, 'Add device').click();
    await designer.getByRole('radio', { name: protocol }).check();
    await button(designer, 'Add').click();
    await field(designer, 'Host').fill(host);
}

async function addTag(designer, { name, address }) {
    await openPage(designer, 'Tags');
    await button(designer, 'Add tag').click();
    await field(tagRow(designer, 'Tag 1'), 'Name').fill(name);
    await field(tagRow(designer, name), 'Address').fill(address);
    return tagRow(designer, name);
}

test('check 3: the editor blocks binding a discrete input to a switch, as read-only', async ({ designer }) => {
    await addDevice(designer, 'Modbus TCP');
    await addTag(designer, { name: 'Door closed', address: '10001' });
    await openPage(designer, 'Screens');
    await dragFromPalette(designer, 'Switch', { x: 100, y: 100 });

    await bindTo(designer, 'Door closed');

    await expect(designer.getByRole('option', { name: 'Door closed' })).toBeDisabled();
    await expect(designer.getByRole('dialog').getByRole('alert')).toContainText(
        'Door closed is read-only: discrete inputs',
    );
    await designer.keyboard.press('Escape');
    await expect(button(designer, 'Tag')).toHaveText('Choose a tag…');
});

test('a project that is dragged together installs in the app and operates the simulator', async ({
    designer,
    page: phone,
    plant,
    openPreview,
}) => {
    const { host, port } = plant.wayIn('modbus');
    const run = stationTag('pump2Run');
    const speed = stationTag('speedSetpoint');
    plant.fakes.modbus.setRaw(run, false);
    plant.fakes.modbus.setRaw(speed, 73);

    await addDevice(designer, 'Modbus TCP', host);
    await field(await addTag(designer, run), 'Writable').check();
    await addTag(designer, speed);
    await openPage(designer, 'Screens');
    await dragFromPalette(designer, 'Switch', { x: 105, y: 60 });
    await bindTo(designer, run.name);
    await dragBy(designer.locator('[data-handle=e]'), { x: 180, y: 0 });
    await button(designer, 'Tags').click();
    await dragFromPalette(designer, speed.name, { x: 105, y: 200 });
    const fileText = await download(button(designer, 'Save'));

    await openPreview('fresh');
    await button(phone, 'Direct panel').click();
    await phone.getByLabel('Name').fill('Station');
    await phone.getByLabel('Host').fill(host);
    await phone.getByLabel('Port').fill(String(port));
    await button(phone, 'Save').click();
    await chooseFile(phone, 'Choose a file', fileText);
    await button(phone, 'Install').click();
    await expect(phone.getByText('73', { exact: true })).toBeVisible();
    await phone.getByRole('switch', { name: run.name }).click();

    await expect(phone.getByRole('switch', { name: run.name })).toBeChecked();
    expect(plant.fakes.modbus.rawOf(run)).toBe(true);
});

test('a Modbus address is checked as it is typed, and shows its wire offset', async ({ designer }) => {
    await addDevice(designer, 'Modbus TCP');
    const row = await addTag(designer, { name: 'Level', address: '40000' });
    await expect(field(row, 'Address')).toHaveAttribute('aria-invalid', 'true');

    await field(row, 'Address').fill('40101');

    await expect(field(row, 'Wire offset')).toHaveText('100');
});

test('a Modbus device that is a PLC is saved as reading across gaps', async ({ designer }) => {
    await openProject(designer, await projectFileText());
    await openPage(designer, 'Devices');

    await designer.getByRole('radio', { name: /^PLC/ }).check();

    expect(JSON.parse(await download(button(designer, 'Save'))).devices[0].options.spanGaps).toBe(true);
});

test('a LOGO! is saved with its TSAPs', async ({ designer }) => {
    await addDevice(designer, 'Siemens S7');
    await field(designer, 'Controller').selectOption({ label: 'LOGO!' });
    await field(designer, 'Remote TSAP').fill('03.01');
    await addTag(designer, { name: 'Level', address: 'VW0' });

    const [device] = JSON.parse(await download(button(designer, 'Save'))).devices;

    expect(device.options).toMatchObject({ localTsap: 0x0100, remoteTsap: 0x0301 });
});

test('another controller clears a LOGO!’s TSAPs', async ({ designer }) => {
    await addDevice(designer, 'Siemens S7');
    await field(designer, 'Controller').selectOption({ label: 'LOGO!' });

    await field(designer, 'Controller').selectOption({ label: 'S7-300/400' });

    await expect(field(designer, 'Slot')).toHaveValue('2');
    await expect(field(designer, 'Remote TSAP')).toHaveValue('');
});

test('a row that was found stays while its name is typed over', async ({ designer }) => {
    await openProject(designer, await projectFileText(SKID));
    await openPage(designer, 'Tags');
    await field(designer, 'Search tags').fill('speed');

    await field(designer, 'Name').fill('Frequency');

    await expect(field(designer, 'Address')).toHaveValue('40001');
});

test('deleting a tag that is in use says where', async ({ designer }) => {
    await openProject(designer, await projectFileText(SKID));
    await openPage(designer, 'Tags');

    await button(tagRow(designer, 'Temperature'), 'Delete tag').click();

    await expect(field(designer, 'Uses').getByRole('button')).toHaveText([
        'Numeric display “Temperature” on Overview',
        'Alarm “Too hot”',
    ]);
});

test('an alarm is saved with a threshold that was typed with a comma', async ({ designer }) => {
    await openProject(designer, await projectFileText());
    await openPage(designer, 'Alarms');
    await button(designer, 'Add alarm').click();

    await field(designer, 'Text').fill('Too hot');
    await bindTo(designer, 'Temperature');
    await field(designer, 'Threshold').pressSequentially('80,5');

    const { alarms } = JSON.parse(await download(button(designer, 'Save')));
    expect(alarms).toMatchObject([{ text: 'Too hot', tagId: 'Temperature', condition: 'gt', threshold: 80.5 }]);
});

test('ticked tags become a screen with a fitting element each', async ({ designer }) => {
    await openProject(designer, await projectFileText({ tags: SKID.tags }));
    await openPage(designer, 'Tags');
    await field(tagRow(designer, 'Temperature'), 'Select').click();
    await field(tagRow(designer, 'Run'), 'Select').click({ modifiers: ['Shift'] });

    await button(designer, 'Make a screen from these tags').click();
    await button(designer, 'Make 1 screen').click();

    await expect(canvas(designer)).toMatchAriaSnapshot(`
        - button "Numeric display “Temperature”"
        - button "Numeric input “Speed”"
        - button "Switch “Run”"
    `);
});

test.describe('the preview', () => {
    test.beforeEach(async ({ designer }) => {
        await openProject(designer, await projectFileText(SKID));
        await openPage(designer, 'Preview');
    });

    test('shows a value that the user sets, and the alarm that it raises', async ({ designer }) => {
        await designer.getByRole('textbox', { name: 'Temperature' }).fill('85,5');

        await expect(field(designer, 'Running screen').getByText('85.5')).toBeVisible();
        await expect(designer.getByText('Too hot')).toBeVisible();
    });

    test('lets a switch change its tag', async ({ designer }) => {
        await designer.getByRole('switch', { name: 'Run' }).click();

        await expect(designer.getByRole('checkbox', { name: 'Run' })).toBeChecked();
    });

    test('writes nothing while the link is lost', async ({ designer }) => {
        await button(designer, 'Link lost').click();

        await designer.getByRole('switch', { name: 'Run' }).click({ force: true });

        await expect(designer.getByText('The app writes only while the value is live.')).toBeVisible();
        await expect(designer.getByRole('checkbox', { name: 'Run' })).not.toBeChecked();
    });

    test('holds an input to its range', async ({ designer }) => {
        await designer.getByRole('button', { name: 'Speed' }).click();

        await field(designer, 'New value').fill('150');

        await expect(designer.getByText('Enter a value from 0 to 100.')).toBeVisible();
        await expect(button(designer, 'Set')).toBeDisabled();
    });
});
