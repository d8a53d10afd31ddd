import { expect } from '@playwright/test';
import { projectFileText } from '../support/buildProject.js';
import { fixture, workbookOf } from '../tag-import/tagLists.js';
import { button, download, field, openPage, openProject, tagRow } from './support/designerActions.js';
import { test } from './support/designerTest.js';

const MAP_HEADER = ['Register', 'Name', 'Type', 'Factor'];

async function pickList(designer, name, content = fixture(name)) {
    await button(designer, 'Import tags').click();
    const choosing = designer.waitForEvent('filechooser');
    await button(designer, 'Choose a file').click();
    await (await choosing).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
    return designer.getByRole('dialog');
}

test('a TIA Portal list is previewed, with each skipped row’s reason, and then imported', async ({ designer }) => {
    const dialog = await pickList(designer, 'tia-plc-tags.csv');
    await button(dialog, 'Skipped 1').click();
    await expect(dialog.getByRole('row', { name: /Run-on timer/ })).toContainText('Copy the value to a data block');

    await button(dialog, 'Import 6 tags').click();

    await expect(field(tagRow(designer, 'Füllstand'), 'Address')).toHaveValue('IW64');
});

test('an import is one undo step', async ({ designer }) => {
    await button(await pickList(designer, 'lineside.csv'), 'Import 4 tags').click();

    await designer.getByRole('button', { name: 'Undo' }).click();

    await expect(designer.getByRole('button', { name: 'Undo' })).toBeDisabled();
    await openPage(designer, 'Tags');
    await expect(designer.getByText('No tags yet')).toBeVisible();
});

test('a dropped file is previewed', async ({ designer }) => {
    await button(designer, 'Import tags').click();
    const dataTransfer = await designer.evaluateHandle((text) => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([text], 'controller.L5X'));
        return transfer;
    }, fixture('controller.L5X').toString());

    await designer.getByText('Drop a tag list here').dispatchEvent('drop', { dataTransfer });

    await expect(field(designer, 'Import Mixer.Run')).toBeChecked();
});

test('a vendor’s workbook is imported once its questions are answered', async ({ designer }) => {
    const workbook = await workbookOf({
        Settings: [MAP_HEADER, [1, 'Baud rate', 'U16', 1]],
        Readings: [['Heat meter'], MAP_HEADER, [3000, 'Energy', 'unit32', 10]],
    });
    const dialog = await pickList(designer, 'meter.xlsx', workbook);

    await field(dialog, 'Sheet').selectOption({ label: 'Readings' });
    await dialog.getByRole('radio', { name: 'Register numbers' }).check();
    await dialog.getByRole('radio', { name: 'It divides' }).check();
    await expect(button(dialog, 'Show preview')).toBeDisabled();
    await field(dialog, 'Area of the rows that name none').selectOption({ label: 'Input registers (function 4)' });
    await button(dialog, 'Show preview').click();
    await field(dialog, '“unit32”').selectOption({ label: 'uint32' });
    await expect(button(dialog, 'Import 1 tag')).toBeDisabled();
    await field(dialog, 'Word order').selectOption({ label: 'CDAB: low word first' });
    await button(dialog, 'Import 1 tag').click();

    await expect(field(tagRow(designer, 'Energy'), 'Address')).toHaveValue('@2999');
    await expect(field(tagRow(designer, 'Energy'), 'Scale')).toHaveValue('0.1');
});

test('the rows that a search finds are made writable together', async ({ designer }) => {
    const dialog = await pickList(designer, 'tia-hmi-tags.csv');

    await field(dialog, 'Search rows').fill('count');
    await field(dialog, 'All shown are writable').check();
    await button(dialog, 'Import 4 tags').click();

    await expect(field(tagRow(designer, 'Cap count'), 'Writable')).toBeChecked();
    await expect(field(tagRow(designer, 'Recipe'), 'Writable')).not.toBeChecked();
});

test('a row that is unticked is left out', async ({ designer }) => {
    const dialog = await pickList(designer, 'tia.sdf');

    await field(dialog, 'Import Störung').uncheck();
    await button(dialog, 'Import 2 tags').click();

    await expect(tagRow(designer, 'Tür offen')).toBeVisible();
    await expect(tagRow(designer, 'Störung')).toBeHidden();
});

test('another code page can be chosen in the preview', async ({ designer }) => {
    const dialog = await pickList(designer, 'tags.sdf', Buffer.from('"Si\xb3ownik","%Q0.0","Bool"', 'latin1'));
    await expect(dialog).toContainText('If “Si³ownik” is misspelt');

    await field(dialog, 'Encoding').selectOption({ label: 'Central European' });

    await expect(field(dialog, 'Import Siłownik')).toBeChecked();
});

test('a file whose header is in a code page asks for its encoding first', async ({ designer }) => {
    const dialog = await pickList(designer, 'code-page.csv');

    await field(dialog, 'Encoding').selectOption({ label: 'Western European' });
    await button(dialog, 'Continue').click();

    await expect(dialog.getByRole('row', { name: /Rezept/ })).toContainText('string[20]');
});

test('tags that are exported, edited and imported again keep their bindings', async ({ designer }) => {
    const skid = {
        tags: [{ name: 'Speed', address: '40001' }],
        elements: [{ kind: 'numericDisplay', tagId: 'Speed' }],
    };
    await openProject(designer, await projectFileText(skid));
    await openPage(designer, 'Tags');
    const csv = await download(button(designer, 'Export CSV'));

    const dialog = await pickList(designer, 'tags.csv', csv.replace('40001', '40007'));
    await expect(dialog).toContainText('Address: 40001 → 40007');
    await button(dialog, 'Import 1 tag').click();

    const { tags, screens } = JSON.parse(await download(button(designer, 'Save')));
    expect(tags).toMatchObject([{ id: screens[0].elements[0].tagId, address: '40007' }]);
});

test('a file that is no tag list is refused, with the cause', async ({ designer }) => {
    const dialog = await pickList(designer, 'notes.txt', 'Order more fuses.');

    await expect(dialog.getByRole('alert')).toContainText('No tag list was found');
});
