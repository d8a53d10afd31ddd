import { fixture, read, workbookOf } from '@lineside/test/tag-import/tagLists.js';
import Papa from 'papaparse';
import { MAX_FILE_MEGABYTES, MAX_ROWS, MEGABYTE } from '../reading/limits.js';

const ANSWERS = { addresses: 'offsets', factor: 'multiplies', area: 'holdingRegister', textLength: 'registers' };
const TIA_HEADER = 'Name,Data Type,Logical Address,Comment';

const withCells = (rows, change) => rows.map((cells) => cells.map(change));

const SAVINGS = Object.entries({
    'with semicolons and decimal commas': (rows) =>
        Papa.unparse(
            withCells(rows, (cell) => cell.replace(/^(-?\d+)\.(\d+)$/, '$1,$2')),
            { delimiter: ';' },
        ),
    'as Excel’s Unicode text': (rows) => Buffer.from(`\ufeff${Papa.unparse(rows, { delimiter: '\t' })}`, 'utf16le'),
    'as UTF-8 with a mark': (rows) => `\ufeff${Papa.unparse(rows)}`,
    'with old Mac line ends': (rows) => Papa.unparse(rows, { newline: '\r' }),
    'below a title': (rows) => `Tags of line 4; draft, not checked\n\n${Papa.unparse(rows)}`,
    'with empty rows': (rows) => Papa.unparse(rows.flatMap((cells) => [cells, cells.map(() => ''), []])),
    'with padded cells': (rows) => Papa.unparse(withCells(rows, (cell) => ` ${cell} `)),
    'as a workbook': (rows) =>
        workbookOf({ Tags: withCells(rows, (cell) => (/^-?\d+(\.\d+)?$/.test(cell) ? Number(cell) : cell)) }),
});

describe.each([
    'tia-plc-tags.csv',
    'tia-hmi-tags.csv',
    'studio-tags.csv',
    'kepware.csv',
    'meter-map.csv',
    'lineside.csv',
])('%s', (name) => {
    const clean = fixture(name).toString();
    const tagsOf = async (content) => (await read(content, ANSWERS)).tags;

    test.each(SAVINGS)('gives the same tags %s', async (_how, save) => {
        const tags = await tagsOf(
            await save(Papa.parse(clean, { delimiter: name.startsWith('tia-plc') ? ';' : ',' }).data),
        );

        expect(tags).not.toEqual([]);
        expect(tags).toEqual(await tagsOf(clean));
    });

    test('gives the same tags in a code page, once that is chosen', async () => {
        const { tags } = await read(Buffer.from(clean.trim(), 'latin1'), ANSWERS, 'windows-1252');

        expect(tags).toEqual(await tagsOf(clean));
    });

    test('gives the same tags in lower case', async () => {
        const lowered = (tags) => JSON.stringify(tags).toLowerCase();

        expect(lowered(await tagsOf(clean.toLowerCase()))).toBe(lowered(await tagsOf(clean)));
    });
});

describe('text', () => {
    const CYRILLIC = Buffer.from(`${TIA_HEADER}\n\xcd\xe0\xf1\xee\xf1,Bool,%M0.0`, 'latin1');

    const GARBLED_ROWS = [
        ['a name', CYRILLIC],
        ['an address', Buffer.from('name,address,type\nLevel,ns=3;s=Füllstand,float32', 'latin1')],
        ['a device', Buffer.from('name,address,type,device\nLevel,MW2,int16,Kühler', 'latin1')],
    ];

    test('a header in a code page asks for the encoding', async () => {
        await expect(read(fixture('code-page.csv'))).rejects.toThrow('“L\ufffdnge” in line 1 is not UTF-8');
    });

    test.each(GARBLED_ROWS)('%s in a code page asks for the encoding', async (_what, bytes) => {
        await expect(read(bytes)).rejects.toThrow(/line 2 is not UTF-8. Choose the encoding/);
    });

    test.each(GARBLED_ROWS)('%s that the chosen encoding garbles is skipped', async (_what, bytes) => {
        expect((await read(bytes, {}, 'utf-8')).skipped[0].reason).toMatch(/garbled. Choose the file’s encoding/);
    });

    test('a chosen code page is used', async () => {
        expect((await read(CYRILLIC, {}, 'windows-1251')).tags[0].name).toBe('Насос');
    });

    test('an accent from a code page is put up for checking', async () => {
        expect((await read(fixture('tia.sdf'), {}, 'windows-1252')).textToCheck).toBe('Tür offen');
    });

    test('a line break in a cell counts towards the lines below', async () => {
        expect((await read(`${TIA_HEADER}\nA,Bool,%M0.0,"one\ntwo"\nB,Timer,%T1`)).skipped[0].line).toBe(4);
    });

    test('a row that a bare separator has pushed out of its columns is skipped', async () => {
        expect((await read('Name,Register,Type,Factor,Unit\nA,1,U16,1,5,bar', ANSWERS)).reason.A).toMatch(/more cells/);
    });
});

describe('a number such as 1.000', () => {
    const MAP = 'Name;Register;Type;Factor\nA;1;U16;1.000';

    test('leads to a question', async () => {
        expect((await read(MAP, ANSWERS)).open).toEqual(['decimalMark']);
    });

    test('follows the answer', async () => {
        expect((await read(MAP, { ...ANSWERS, decimalMark: 'point' })).tag.A.scale).toBe(1);
    });

    test('follows the file’s other numbers', async () => {
        expect((await read(`${MAP}\nB;2;U16;0,1`, ANSWERS)).tag.A.scale).toBe(1000);
    });
});

test.each([
    ['an empty file', () => '', /empty/],
    ['a header alone', () => TIA_HEADER, /No tag list/],
    ['prose', () => 'Dear customer,\nhere are the tags.', /No tag list/],
    ['a picture', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), /neither text nor a workbook/],
    ['an .xls workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), /Save it as .xlsx/],
    ['a workbook that was cut short', async () => (await workbookOf({ Tags: [['A']] })).subarray(0, 500), /damaged/],
    ['other XML', () => '<?xml version="1.0"?><Tagtable/>', /not a Studio 5000 export/],
    ['an open quotation mark', () => `${TIA_HEADER}\nA,Bool,%M0.0,"open\nB,Bool,%M0.1`, /line 2 is not closed/],
    ['too many rows', () => 'A,Bool,%M0.0\n'.repeat(MAX_ROWS + 2), /more than 100,000 rows/],
    ['too many bytes', () => Buffer.alloc(MAX_FILE_MEGABYTES * MEGABYTE + 1), /larger than 50 MB/],
])('%s is refused, with the cause', async (_what, contentOf, cause) => {
    await expect(read(await contentOf())).rejects.toThrow(cause);
});
