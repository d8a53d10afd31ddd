import { fixture, read } from '@lineside/test/tag-import/tagLists.js';
import { applyRows, changesProject, matchEntries, planRows } from './planImport.js';
import { NEW_DEVICE, NO_DEVICE, targetsOf } from './targets.js';

const TIA_HEADER = 'Name,Data Type,Logical Address,Hmi Writeable';
const PLC = { id: 'plc', name: 'Press', protocol: 's7', host: '192.0.2.1' };
const LEVEL = { id: 'level', deviceId: 'plc', name: 'Level', address: 'MW2', dataType: 'int16' };
const EMPTY = { devices: [], tags: [] };

function projectWith(...tags) {
    return { devices: [PLC], tags };
}

async function importInto(project, content, { choices, writable } = {}) {
    const list = await read(content);
    const targets = targetsOf(
        list,
        project,
        choices && new Map(list.sources.map(({ key }, index) => [key, choices[index]])),
    );
    const rows = planRows(
        list,
        matchEntries(list, project, targets),
        new Map(list.entries.map(({ key }) => [key, writable])),
    );
    return { targets, rows, ...applyRows(project, rows.filter(changesProject)) };
}

describe('importing again', () => {
    test('updates a tag by its name, and keeps its id and what the file does not state', async () => {
        const tuned = { ...LEVEL, scale: 0.1, unit: '%', writable: true };

        const { tags } = await importInto(projectWith(tuned), `${TIA_HEADER}\nLevel,Int,%MW4,`);

        expect(tags).toEqual([{ ...tuned, address: 'MW4' }]);
    });

    test('finds a tag whose name has changed only in letter case', async () => {
        const { tags } = await importInto(projectWith(LEVEL), `${TIA_HEADER}\nLEVEL,Int,%MW2,`, {
            choices: [{ choice: 'plc' }],
        });

        expect(tags).toEqual([{ ...LEVEL, name: 'LEVEL' }]);
    });

    test('changes nothing if the file is the same', async () => {
        const { devices, tags } = await importInto(EMPTY, fixture('lineside.csv'));

        const { rows } = await importInto({ devices, tags }, fixture('lineside.csv'));

        expect(rows.map(({ status }) => status)).toEqual(Array(4).fill('unchanged'));
    });

    test('keeps a tag read-only, although the PLC tool allows writes', async () => {
        expect((await importInto(projectWith(LEVEL), `${TIA_HEADER}\nLevel,Int,%MW2,True`)).tags).toEqual([LEVEL]);
    });

    test('makes a tag read-only once the PLC tool forbids writes', async () => {
        const { tags } = await importInto(
            projectWith({ ...LEVEL, writable: true }),
            `${TIA_HEADER}\nLevel,Int,%MW2,False`,
        );

        expect(tags[0].writable).toBe(false);
    });

    test('removes an optional field whose cell in our own list is empty', async () => {
        const { tags } = await importInto(
            projectWith({ ...LEVEL, length: 8 }),
            'name,address,dataType,length\nLevel,MW2,int16,',
        );

        expect(tags).toStrictEqual([LEVEL]);
    });

    test('mends a field that was typed wrongly', async () => {
        const { tags } = await importInto(
            projectWith({ ...LEVEL, scale: 'one' }),
            'name,address,dataType,scale\nLevel,MW2,int16,1',
        );

        expect(tags[0].scale).toBe(1);
    });

    test('skips a name that two tags have', async () => {
        const { rows } = await importInto(
            projectWith(LEVEL, { ...LEVEL, id: 'twin' }),
            `${TIA_HEADER}\nLevel,Int,%MW4,`,
        );

        expect(rows).toMatchObject([{ status: 'skipped', reason: expect.stringMatching(/several tags/) }]);
    });
});

describe('devices', () => {
    test('each device of a file is made, under its name', async () => {
        const { devices } = await importInto(EMPTY, fixture('lineside.csv'));

        expect(devices).toMatchObject([
            { name: 'Skid', protocol: 'modbus' },
            { name: 'Packer', protocol: 'opcua' },
        ]);
    });

    test('a device with other tags is not taken unasked', async () => {
        const { targets } = await importInto(projectWith(LEVEL), `${TIA_HEADER}\nFlow,Int,%MW2,`);

        expect(targets[0].choice).toBeUndefined();
    });

    test('a new device takes the word order that a person chose', async () => {
        const choices = [{ choice: NEW_DEVICE, wordOrder: 'CDAB' }];

        expect((await importInto(EMPTY, fixture('lineside.csv'), { choices })).devices[0].options.wordOrder).toBe(
            'CDAB',
        );
    });

    test('a device of the file can be left out', async () => {
        const { tags } = await importInto(EMPTY, fixture('lineside.csv'), { choices: [{ choice: NO_DEVICE }] });

        expect(tags.map(({ name }) => name)).toEqual(['Recipe']);
    });
});

test('a person can make any tag writable but one in a read-only area', async () => {
    const { tags } = await importInto(EMPTY, fixture('lineside.csv'), { writable: true });

    expect(tags.filter(({ writable }) => !writable)).toMatchObject([{ area: 'inputRegister' }]);
});
