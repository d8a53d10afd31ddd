import { fixture, read } from '@lineside/test/tag-import/tagLists.js';

function addressesIn({ tags }, start) {
    return tags.map(({ address }) => address).filter((address) => address.startsWith(start));
}

describe('Studio 5000 CSV', () => {
    const HEADER = 'TYPE,SCOPE,NAME,DESCRIPTION,DATATYPE,SPECIFIER,ATTRIBUTES';
    const readExport = (answers) => read(fixture('studio-tags.csv'), answers);

    test.each([
        ['an array', 'Counts', ['[0]', '[1]', '[2]']],
        ['a program’s array of two dimensions', 'Program:Main.Grid', ['[0,0]', '[0,1]', '[1,0]', '[1,1]']],
        ['a timer', 'Dwell', ['.PRE', '.ACC', '.EN', '.TT', '.DN']],
    ])('%s becomes a tag for each part', async (_what, name, endings) => {
        expect(addressesIn(await readExport(), name)).toEqual(endings.map((ending) => name + ending));
    });

    test('only a Read/Write tag that is no constant is writable', async () => {
        const { tag } = await readExport();

        expect([tag.Speed, tag['Counts[0]'], tag.Gear].map(({ writable }) => writable)).toEqual([true, false, false]);
    });

    test('a tag is read-only where an old version gives no External Access', async () => {
        expect((await read(`${HEADER}\nTAG,,Old,,DINT,,(RADIX := Decimal)`)).tag.Old.writable).toBe(false);
    });

    test('an alias has the type of its target, and no more access', async () => {
        expect((await readExport()).tag.Rejects).toMatchObject({ dataType: 'int32', writable: false });
    });

    test('an alias of a module’s bit is a bool', async () => {
        expect((await readExport()).tag.Guard.dataType).toBe('bool');
    });

    test('an alias of a module’s channel takes the type that a person gives', async () => {
        const { tag } = await readExport({ types: new Map([['Local:2:I.Ch#Data', 'int16']]) });

        expect(tag.Level).toMatchObject({ address: 'Level', dataType: 'int16' });
    });

    test('aliases of each other are skipped', async () => {
        expect((await read(`${HEADER}\nALIAS,,A,,,B,\nALIAS,,B,,,A,`)).skipped).toHaveLength(2);
    });

    test('each row that gives no tag is skipped once, with its reason', async () => {
        const { skipped } = await readExport();

        expect(skipped.map(({ line, reason }) => [line, reason])).toEqual([
            [6, expect.stringMatching(/AB:1769_IF4/)],
            [9, expect.stringMatching(/comment/)],
            [11, expect.stringMatching(/External Access is None/)],
            [13, expect.stringMatching(/Drive.*L5X/)],
            [16, expect.stringMatching(/Say which type/)],
            [19, expect.stringMatching(/Add-On Instruction/)],
            [21, expect.stringMatching(/comment/)],
        ]);
    });

    test('a huge array is skipped, and the other tags stay', async () => {
        const { tags, reason } = await read(`${HEADER}\nTAG,,Log,,"DINT[99999,99999,99999]",,\nTAG,,Step,,DINT,,`);

        expect([tags.length, reason.Log]).toEqual([1, expect.stringMatching(/more than 20,000/)]);
    });

    test('arrays that add up to too many rows are refused', async () => {
        const rows = Array.from({ length: 5000 }, (_, index) => `TAG,,Log${index},,DINT[19000],,`);

        await expect(read([HEADER, ...rows].join('\n'))).rejects.toThrow(/more than 100,000 rows/);
    });
});

describe('L5X', () => {
    const XML = fixture('controller.L5X').toString();

    test('a structure gives its members, but not the hidden ones', async () => {
        expect(addressesIn(await read(XML), 'Mixer.')).toEqual(['Mixer.Run', 'Mixer.Currents[0]', 'Mixer.Currents[1]']);
    });

    test('a member is writable only if its tag is too', async () => {
        const { tag } = await read(XML);

        expect(['Mixer.Run', 'Mixer.Currents[0]', 'Feeders[1].Run'].map((name) => tag[name].writable)).toEqual([
            true,
            false,
            false,
        ]);
    });

    test('a member with no External Access is skipped at its tag’s line', async () => {
        expect((await read(XML)).skipped[0]).toEqual({
            line: 33,
            name: 'Mixer.Tuning',
            reason: expect.stringMatching(/None/),
        });
    });

    test('a string type is one tag of its length', async () => {
        expect((await read(XML)).tag.Recipe).toMatchObject({ dataType: 'string', length: 20 });
    });

    test('an Add-On Instruction gives its inputs and outputs', async () => {
        expect(addressesIn(await read(XML), 'Inlet')).toEqual(['Inlet.Open', 'Inlet.TravelMs']);
    });

    test('an alias into a structure has the member’s type and access', async () => {
        expect((await read(XML)).tag.MixerCurrent).toMatchObject({ dataType: 'float32', writable: false });
    });

    test('a program’s tags have its scope, and its InOut parameters are left out', async () => {
        expect(addressesIn(await read(XML), 'Program:')).toEqual(['Program:Main.Flow']);
    });

    test('a type that contains itself is skipped', async () => {
        const { reason } = await read(XML.replace('"Currents" DataType="REAL"', '"Currents" DataType="Drive"'));

        expect(reason.Mixer).toMatch(/more than 20,000/);
    });

    test('a file that was cut short is refused', async () => {
        await expect(read(XML.slice(0, XML.indexOf('<Programs>')))).rejects.toThrow(/incomplete/);
    });
});
