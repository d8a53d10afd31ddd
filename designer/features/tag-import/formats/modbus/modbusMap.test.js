import { fixture, read, workbookOf } from '@lineside/test/tag-import/tagLists.js';

const MAP = fixture('meter-map.csv');
const ANSWERS = { addresses: 'offsets', factor: 'divides', area: 'holdingRegister' };
const REFERENCES = { addresses: 'references' };

describe('questions', () => {
    test('no row is read until addresses, factor and area are answered', async () => {
        expect(await read(MAP)).toMatchObject({ open: ['addresses', 'factor', 'area'], tags: [] });
    });

    test('addresses that look like references are asked about too', async () => {
        expect((await read('Name,Address,Data Type,Scale\nA,45000,uint16,1')).open).toEqual(['addresses']);
    });

    test('of two address columns, neither is taken unasked', async () => {
        expect((await read('Name,Register,Address,Type\nA,3000,2999,U16', ANSWERS)).open).toEqual(['addressColumn']);
    });

    test('an Offset beside an Address is asked about', async () => {
        expect((await read('Name,Register,Type,Offset\nA,1,U16,-40', ANSWERS)).open).toEqual(['offsetColumn']);
    });

    test('hexadecimal digits with no mark lead to a question', async () => {
        expect((await read('Name,Register,Type\nA,000A,U16\nB,0010,U16', ANSWERS)).open).toEqual(['digits']);
    });

    test('a workbook with two maps leads to a question', async () => {
        const rows = [
            ['Name', 'Register', 'Type'],
            ['A', 1, 'U16'],
        ];

        expect((await read(await workbookOf({ Inputs: rows, Settings: rows }), ANSWERS)).open).toEqual(['sheet']);
    });

    test('columns with titles that we do not know are matched by letter', async () => {
        const columns = { nameColumn: 'B', addressColumn: 'A' };

        const { tag } = await read('地址,名称,类型\n7,电压,U16\n8,电流,U16', { ...ANSWERS, ...columns });

        expect(tag.电压.address).toBe('@7');
    });
});

describe('addresses', () => {
    test.each([
        ['references', '40101', '40101'],
        ['references', '"40,101"', '40101'],
        ['offsets', '40101', '@40101'],
        ['numbers', '40101', '@40100'],
        ['offsets', '0x0010', '@16'],
        ['offsets', '0010h', '@16'],
        ['offsets', '100-101', '@100'],
        ['offsets', '100.0', '@100'],
    ])('among %s, %s is %s', async (addresses, text, address) => {
        const { tag } = await read(`Name,Register,Type\nA,${text},U32`, { ...ANSWERS, addresses });

        expect(tag.A).toMatchObject({ address, area: 'holdingRegister' });
    });

    test('a short number is no reference', async () => {
        expect((await read('Name,Register,Type\nA,800,U16', REFERENCES)).reason.A).toMatch(/not a reference/);
    });

    test('a bit that a workbook holds as the number 40001.1 is skipped, since it may be bit 10', async () => {
        const workbook = await workbookOf({
            Map: [
                ['Name', 'Register', 'Type'],
                ['A', 40001.1, 'Bit'],
            ],
        });

        expect((await read(workbook, REFERENCES)).reason.A).toMatch(/bit 1 or bit 10/);
    });

    test('a function code gives the area', async () => {
        const { tags } = await read('Name,Register,Type,Function code\nA,1,U16,03/06\nB,1,U16,0x04', ANSWERS);

        expect(tags.map(({ area }) => area)).toEqual(['holdingRegister', 'inputRegister']);
    });

    test('a bare 3 under another title gives no area', async () => {
        expect((await read('Name,Register,Type,Table\nA,1,U16,3', ANSWERS)).reason.A).toMatch(/not an area/);
    });

    test('a heading gives the area of the rows below it', async () => {
        const { tags } = await read(
            'Name,Register,Type\nInput registers\nA,1,U16\n3.2 Coils (read and write)\nB,1,',
            ANSWERS,
        );

        expect(tags.map(({ area }) => area)).toEqual(['inputRegister', 'coil']);
    });

    test('a second table with other columns is skipped', async () => {
        const { reason } = await read(
            'Name,Register,Type,Note\nA,1,U16\nName,Default,Type,Register\nB,50,U16,2',
            ANSWERS,
        );

        expect(reason.B).toMatch(/second table/);
    });
});

describe('types', () => {
    test.each([
        ['INT16U', { dataType: 'uint16' }],
        ['32-bit signed', { dataType: 'int32' }],
        ['Float (CD AB)', { dataType: 'float32', wordOrder: 'CDAB' }],
        ['uint32_dcba', { dataType: 'uint32', wordOrder: 'DCBA' }],
    ])('%s is read', async (type, tag) => {
        expect((await read(`Name,Register,Type\nA,1,${type}`, ANSWERS)).tag.A).toMatchObject(tag);
    });

    test.each(['unit32', 'float swapped', 'integer', 'int[16]'])('%s is not guessed at', async (type) => {
        expect(await read(`Name,Register,Type\nA,1,${type}`, ANSWERS)).toMatchObject({
            tags: [],
            unknownTypes: [type],
        });
    });

    test('an Int of size 2 is not taken for 16 bits', async () => {
        expect((await read('Name,Register,Type,Size\nA,1,Int,2', ANSWERS)).unknownTypes).toEqual(['int, size 2']);
    });

    test('a mistyped type is what a person says it is', async () => {
        const { tag } = await read(MAP, { ...ANSWERS, types: new Map([['unit32', 'uint32 CDAB']]) });

        expect(tag.Pulses).toMatchObject({ dataType: 'uint32', wordOrder: 'CDAB' });
    });

    test.each([
        ['registers', 12],
        ['characters', 6],
        [undefined, undefined],
    ])('where lengths count %s, string[6] has the length %s', async (textLength, length) => {
        expect((await read(MAP, { ...ANSWERS, textLength })).tag['Serial number']?.length).toBe(length);
    });
});

describe('other columns', () => {
    test.each([
        ['multiplies', 2],
        ['divides', 0.5],
        ['decimals', 0.01],
    ])('a factor of 2 with the answer "%s" is the scale %s', async (factor, scale) => {
        expect((await read('Name,Register,Type,Gain\nA,1,U16,2', { ...ANSWERS, factor })).tag.A.scale).toBe(scale);
    });

    test('a factor column is found even if its first values are far down', async () => {
        const unscaled = Array.from({ length: 300 }, (_, index) => `Flag ${index},${index},U16,`);

        const { tag } = await read(['Name,Register,Type,Gain', ...unscaled, 'A,900,U16,10'].join('\n'), ANSWERS);

        expect(tag.A.scale).toBe(0.1);
    });

    test('only R/W registers are writable', async () => {
        const { tags } = await read(MAP, ANSWERS);

        expect(tags.filter(({ writable }) => writable).map(({ name }) => name)).toEqual(['Set-point', 'Mode']);
    });

    test('a yes under "Write protected" makes nothing writable', async () => {
        expect((await read('Name,Register,Type,Write protected\nA,1,U16,yes', ANSWERS)).reason.A).toMatch(/R or R\/W/);
    });

    test('a list of states is no unit', async () => {
        expect((await read(MAP, ANSWERS)).tags.map(({ unit }) => unit)).toEqual(['°C', 'm³/h', 'kWh', '°C', '']);
    });

    test('a reserved register is skipped', async () => {
        expect((await read(MAP, ANSWERS)).skipped[0]).toMatchObject({
            line: 5,
            reason: expect.stringMatching(/reserved/),
        });
    });

    test('a name that wraps in its cell is one line', async () => {
        expect((await read('Name,Register,Type\n"Flow\nrate",1,U16', ANSWERS)).tags[0].name).toBe('Flow rate');
    });

    test('registers of one name are told apart by their addresses', async () => {
        const { tags } = await read('Name,Register,Type\nVoltage,26,U16\nVoltage,259,U16', ANSWERS);

        expect(tags.map(({ name }) => name)).toEqual(['Voltage (26)', 'Voltage (259)']);
    });
});
