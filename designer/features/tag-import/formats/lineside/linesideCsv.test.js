import { fixture, read } from '@lineside/test/tag-import/tagLists.js';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { writeTagsCsv } from './writeTagsCsv.js';

const DEVICE = { id: 'skid', name: 'Skid', protocol: 'modbus' };
const TAG = {
    name: 'Level',
    address: '40001',
    area: 'holdingRegister',
    dataType: 'int16',
    writable: false,
    scale: 1,
    offset: 0,
    unit: '',
};

function csvOf(tag) {
    return writeTagsCsv({ devices: [DEVICE], tags: [{ ...tag, id: 'tag', deviceId: DEVICE.id }] });
}

test('a list of several devices is written as it was read', async () => {
    const csv = fixture('lineside.csv').toString();
    const { sources, entries } = await read(csv);

    const written = writeTagsCsv({
        devices: sources.map((source) => ({ ...source, id: source.key })),
        tags: entries.map(({ source, tag }) => ({ ...tag, deviceId: source.key })),
    });

    expect(written).toBe(`\ufeff${csv.replace(/\r?\n/g, '\r\n')}`);
});

test('any name, unit, scale and offset comes back as it was written', async () => {
    const text = fc
        .string({ unit: fc.constantFrom(...'=+-@\'",;|\t\n .01aü温'), minLength: 1, maxLength: 12 })
        .filter((each) => each === each.trim());
    const number = fc
        .oneof(
            fc.double({ noNaN: true, noDefaultInfinity: true }),
            fc.integer({ min: -9999, max: 9999 }).map((whole) => whole / 1000),
        )
        .filter((each) => each !== 0);

    await fc.assert(
        fc.asyncProperty(fc.record({ name: text, unit: text, scale: number, offset: number }), async (fields) => {
            const tag = { ...TAG, ...fields };
            expect((await read(csvOf(tag))).tags).toEqual([tag]);
        }),
        { seed: 5, numRuns: 300 },
    );
});

test.each(['=1+1', '+A1', '-A1', '@SUM(A1)', '=A1\nB', '40001.10', '00001'])(
    'a spreadsheet gets %j as text',
    (name) => {
        expect(Papa.parse(csvOf({ ...TAG, name })).data[1][0]).toBe(`'${name}`);
    },
);

test('a negative number stays a number', () => {
    expect(csvOf({ ...TAG, offset: -40 })).toContain(',-40,');
});

test.each([
    ['s7', 'DB1.DBD4,Real'],
    ['logix', 'Motor.Speed,REAL'],
    ['opcua', 'ns=2;s=Speed,float32'],
])('a list typed by hand needs only names, %s addresses and types', async (protocol, cells) => {
    expect(await read(`Name,Address,Type\nSpeed,${cells}`)).toMatchObject({
        sources: [{ protocol }],
        tags: [{ dataType: 'float32', writable: false }],
    });
});

test('a row that a project would refuse is skipped with the project’s reason', async () => {
    expect((await read(csvOf({ ...TAG, scale: 0 }))).reason.Level).toBe('The scale cannot be 0.');
});

test('a second row of the same name is skipped', async () => {
    const { skipped } = await read('Name,Address,Type\nRun,M0.0,Bool\nRun,M0.1,Bool');

    expect(skipped).toMatchObject([{ line: 3, reason: expect.stringMatching(/Line 2 has the same name/) }]);
});

test('an Offset with no scale beside it is not added to the values', async () => {
    await expect(read('Name,Type,Offset,Address\nSpeed,Real,4.0,DB1.DBD4')).rejects.toThrow(/column “Offset”/);
});
