import { read, workbookOf } from '@lineside/test/tag-import/tagLists.js';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { MAX_UNPACKED_MEGABYTES, MEGABYTE } from '../reading/limits.js';

const SHEET = 'xl/worksheets/sheet1.xml';
const LIST = [
    ['name', 'address', 'type', 'scale'],
    ['Level', 'MW2', 'int16', 0.1],
];

/** A workbook with one tag, and a change to its sheet's XML. */
async function workbookWith(pattern, replacement) {
    const parts = unzipSync(await workbookOf({ Tags: LIST }));
    return zipSync({ ...parts, [SHEET]: strToU8(strFromU8(parts[SHEET]).replace(pattern, replacement)) });
}

function withRow(xml) {
    return workbookWith('</sheetData>', `${xml}</sheetData>`);
}

test.each([
    ['a value in the last column', '<row r="3"><c r="XFD3"><v>1</v></c></row>'],
    ['a value far down', '<row r="200000"><c r="A200000"><v>1</v></c></row>'],
    ['an empty, formatted last cell', '<row r="1048576"><c r="XFD1048576" s="0"/></row>'],
])('a workbook with %s is read', async (_what, row) => {
    expect((await read(await withRow(row))).tags).toMatchObject([{ name: 'Level' }]);
});

test('a workbook with a value far out and far down is refused, with that cell', async () => {
    const workbook = await withRow('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>');

    await expect(read(workbook)).rejects.toThrow(/as far as cell XFD1048576/);
});

test('a scale whose formula failed is not taken for none', async () => {
    const workbook = await workbookWith(/<c r="D2".*?<\/c>/, '<c r="D2" t="e"><v>#REF!</v></c>');

    expect((await read(workbook)).reason.Level).toMatch(/“#REF!” is not a number/);
});

test('a workbook that would unpack to too much is refused', async () => {
    const archive = zipSync({ 'xl/workbook.xml': new Uint8Array(MAX_UNPACKED_MEGABYTES * MEGABYTE + 1) }, { level: 1 });

    await expect(read(archive)).rejects.toThrow(/unpacks to more than/);
});
