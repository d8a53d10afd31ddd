import { expect } from '@playwright/test';
import { projectFileText } from '../support/buildProject.js';
import { button, chooseFile, download, field, openPage, openProject, tagRow } from './support/designerActions.js';
import { test } from './support/designerTest.js';

async function expectKept(designer) {
    await expect(designer.getByText('Kept in this browser')).toHaveAttribute('aria-busy', 'false');
}

test('problems stand before saving, and each leads to its field', async ({ designer }) => {
    const tags = Array.from({ length: 900 }, (_, index) => ({
        name: `Tag ${index}`,
        address: `${40001 + index}`,
        scale: index === 700 ? 0 : 1,
    }));
    await openProject(designer, await projectFileText({ tags }));
    await button(designer, 'Continue').click();
    await button(designer, 'Save').click();

    await designer.getByRole('button', { name: 'The scale cannot be 0' }).click();

    await expect(field(tagRow(designer, 'Tag 700'), 'Scale')).toBeFocused();
});

test('work survives a reload, problems and all', async ({ designer }) => {
    await openProject(designer, await projectFileText());
    await openPage(designer, 'Tags');
    await field(designer, 'Scale').fill('1,500');
    await expectKept(designer);

    await designer.reload();

    await expect(field(designer, 'Scale')).toHaveValue('1,500');
    await expect(button(designer, '1 problem')).toBeVisible();
});

test('work survives a tab that ends without warning', async ({ designer, designerSite }) => {
    await field(designer, 'Project name').fill('Mixer');
    await expectKept(designer);
    const nextTab = await designer.context().newPage();

    await designer.close({ runBeforeUnload: false });
    await nextTab.goto(designerSite.origin);

    await expect(field(nextTab, 'Project name')).toHaveValue('Mixer');
});

test('a second tab takes the work over, and the first stops editing', async ({ designer }) => {
    const secondTab = await designer.context().newPage();
    await secondTab.goto(designer.url());
    await field(designer, 'Project name').fill('Mixer');

    await button(secondTab, 'Continue here').click();

    await expect(field(secondTab, 'Project name')).toHaveValue('Mixer');
    await expect(designer.getByText('The designer is open in another tab')).toBeVisible();
});

test('an autosave that fails is shown, with a way to save a file', async ({ designer }) => {
    await designer.evaluate(() => {
        IDBObjectStore.prototype.put = () => {
            throw new DOMException('The disk is full.', 'QuotaExceededError');
        };
    });

    await field(designer, 'Project name').fill('Mixer');

    await expect(designer.getByRole('alert')).toContainText('This browser is not keeping your work');
    expect(JSON.parse(await download(button(designer, 'Save a file now'))).name).toBe('Mixer');
});

test('New asks before it drops unsaved work', async ({ designer }) => {
    await field(designer, 'Project name').fill('Mixer');

    await button(designer, 'New').click();
    await button(designer, 'Cancel').click();

    await expect(field(designer, 'Project name')).toHaveValue('Mixer');
});

test('Open offers to save unsaved work first', async ({ designer }) => {
    await field(designer, 'Project name').fill('Mixer');
    await chooseFile(designer, 'Open', await projectFileText({ name: 'Oven' }));

    const savedText = await download(button(designer.getByRole('dialog'), 'Save'));
    await button(designer, 'Continue').click();

    expect(JSON.parse(savedText).name).toBe('Mixer');
    await expect(designer.getByRole('banner')).toContainText('Oven');
});

test('work stays until the person says that its download arrived', async ({ designer }) => {
    await field(designer, 'Project name').fill('Mixer');
    await button(designer, 'New').click();
    await download(button(designer.getByRole('dialog'), 'Save'));

    const savedAgain = await download(button(designer, 'Save again'));

    expect(JSON.parse(savedAgain).name).toBe('Mixer');
});

test('New asks whether an earlier download arrived, in another tab too', async ({ designer }) => {
    await openProject(designer, await projectFileText({ name: 'Oven' }));
    await download(button(designer, 'Save'));
    // A tab hands the work over only once it is stored.
    const nextTab = await designer.context().newPage();
    await nextTab.goto(designer.url());
    await button(nextTab, 'Continue here').click();

    await button(nextTab, 'New').click();

    await expect(nextTab.getByRole('dialog')).toContainText('Do you have the file?');
});

test('a file that was edited by hand opens, with a warning and its problems', async ({ designer }) => {
    await openProject(designer, (await projectFileText()).replace('40001', '40000'));

    await expect(designer.getByText('The checksum does not match')).toBeVisible();
    await expect(field(designer, 'Problems')).toContainText('Tag “Temperature”');
});

test('a file that is no project gets a message, and the open project stays', async ({ designer }) => {
    await field(designer, 'Project name').fill('Mixer');

    await chooseFile(designer, 'Open', '<html></html>');

    await expect(designer.getByRole('alert')).toContainText('This is not a Lineside project');
    await expect(field(designer, 'Project name')).toHaveValue('Mixer');
});

test('every page draws a project in which everything is wrong', async ({ designer }) => {
    const wrong = {
        id: 'x',
        name: { a: 1 },
        protocol: 7,
        kind: 'dial',
        w: -5,
        width: 'wide',
        dataType: [],
        tagId: 'x',
    };
    const screens = [{ ...wrong, elements: [wrong, null, { kind: 'trend', tagId: 'x', min: 5, max: 5 }] }];
    await openProject(
        designer,
        JSON.stringify({ format: 1, devices: [wrong], tags: [wrong, 3], screens, alarms: [wrong] }),
    );
    await button(designer, 'Continue').click();

    for (const name of ['Start', 'Devices', 'Tags', 'Screens', 'Alarms', 'Preview']) {
        await openPage(designer, name);
        await expect(designer.getByRole('main', { name })).toBeVisible();
    }
});
