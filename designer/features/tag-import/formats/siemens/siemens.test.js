import { fixture, read, workbookOf } from '@lineside/test/tag-import/tagLists.js';

describe('PLC tags', () => {
    const readTable = () => read(fixture('tia-plc-tags.csv'));

    test('each tag has its address and type, and an LReal is addressed by its first byte', async () => {
        const { tags } = await readTable();

        expect(tags.map(({ address, dataType }) => `${address} ${dataType}`)).toEqual([
            'I0.0 bool',
            'M10.1 bool',
            'Q4.7 bool',
            'IW64 int16',
            'MD20 float32',
            'MB24 float64',
        ]);
    });

    test('a tag is writable where the table says so, unless it is an input', async () => {
        const { tags } = await readTable();

        expect(tags.filter(({ writable }) => writable).map(({ name }) => name)).toEqual([
            'Pump run',
            'Speed set-point',
        ]);
    });

    test('a timer is skipped, with its line and what to do', async () => {
        const { skipped } = await readTable();

        expect(skipped).toEqual([{ line: 8, name: 'Run-on timer', reason: expect.stringMatching(/Copy the value/) }]);
    });

    test('German titles and areas are read, and nothing is writable without that column', async () => {
        const { tags } = await read('Name;Pfad;Datentyp;Logische Adresse;Kommentar\nVentil;Tabelle;Bool;%A1.2;');

        expect(tags).toMatchObject([{ name: 'Ventil', address: 'A1.2', writable: false }]);
    });

    test('an address of another width than its type is skipped', async () => {
        const { reason } = await read('Name,Data Type,Logical Address\nFlow,Real,%MW4');

        expect(reason.Flow).toMatch(/Use MD4/);
    });

    test('a workbook is read from its sheet of tags, with no question', async () => {
        const workbook = await workbookOf({
            Constants: [
                ['Name', 'Data Type', 'Value'],
                ['Most', 'Int', 99],
                ['Least', 'Int', 1],
            ],
            'PLC Tags': [
                ['Name', 'Data Type', 'Logical Address', 'Hmi Writeable'],
                [21010, 'Bool', '%M0.4', true],
            ],
        });

        expect((await read(workbook)).tags).toMatchObject([{ name: '21010', address: 'M0.4', writable: true }]);
    });
});

describe('SDF', () => {
    test('the first line is a tag, and accents in a Windows code page survive', async () => {
        expect((await read(fixture('tia.sdf'), {}, 'windows-1252')).tags).toMatchObject([
            { name: 'Tür offen', address: 'E0.0', writable: false },
            { name: 'Drehzahl Rührer', address: 'MW12', writable: true },
            { name: 'Störung', address: 'A4.1', writable: false },
        ]);
    });

    test('a constant is skipped', async () => {
        expect((await read(fixture('tia.sdf'), {}, 'windows-1252')).reason.Höchstdrehzahl).toMatch(/constant/);
    });
});

describe('HMI tags', () => {
    const readTable = () => read(fixture('tia-hmi-tags.csv'));

    test('linear scaling becomes a scale and an offset', async () => {
        expect((await readTable()).tag.Température).toMatchObject({ address: 'DB7.DBW2', scale: 0.1, offset: -49.5 });
    });

    test('the ranges of a tag whose scaling is off do not count', async () => {
        expect((await readTable()).tag['Batch count']).toMatchObject({ scale: 1, offset: 0 });
    });

    test('a string has its length, and is addressed by its first byte', async () => {
        expect((await readTable()).tag.Recipe).toMatchObject({ address: 'DB7.DBB4', dataType: 'string', length: 20 });
    });

    test('each connection is a device of its own', async () => {
        expect((await readTable()).sources.map(({ name }) => name)).toEqual(['Filler_PLC', 'Capper_PLC']);
    });

    test.each([
        ['Torque', /no absolute address/],
        ['Screen number', /lives in the panel/],
        ['Thumbwheel', /BCD/],
        ['Chosen valve', /through another/],
    ])('%s is skipped, since its address would not give its value', async (name, reason) => {
        expect((await readTable()).reason[name]).toMatch(reason);
    });
});
