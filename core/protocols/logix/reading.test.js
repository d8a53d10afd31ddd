import { SEEDED } from '@lineside/test/contract/damagedBytes.js';
import { setUpLogix, tag, tagsAt } from '@lineside/test/fakes/logixRig.js';
import fc from 'fast-check';

const { connect } = setUpLogix();

/** Gives each tag its position as its value, and returns the values. */
function number(fake, tags) {
    const raws = tags.map(({ dataType }, at) => (dataType === 'string' ? `Text ${at}` : at));
    tags.forEach((each, at) => fake.setRaw(each, raws[at]));
    return raws;
}

describe('addresses', () => {
    test.each(['Program:Main.Flow', 'Motor.Speed', 'Grid[1,2]', 'Pumps[300].Starts', 'Log[70000]', 'Local:1:I.Data'])(
        '%s is read',
        async (address) => {
            const { read } = await connect({ [address]: 42 });

            expect(await read([tag(address)])).toEqual([42]);
        },
    );

    test('a program’s tag without its scope gets a sentence about scope and spelling', async () => {
        const { adapter } = await connect({ 'Program:Main.Flow': 42 });

        const [{ error }] = await adapter.read([tag('Flow')]);

        expect(error.message).toMatch(/spelling.*scope/);
    });

    test('a tag with no external access gets a sentence that names the setting', async () => {
        const { fake, adapter } = await connect({ Secret: 42 });
        fake.setExternalAccess(tag('Secret'), 'none');

        const [{ error }] = await adapter.read([tag('Secret')]);

        expect(error.message).toContain('External Access');
    });

    test('only the set elements of a BOOL[512] are true', async () => {
        const { fake, read } = await connect({ 'Flags[511]': false });
        const flags = tagsAt(512, (at) => `Flags[${at}]`, 'bool');
        fake.bytesOf(flags[0]).writeUInt32LE(0x80000000, 0);
        fake.bytesOf(flags[0]).writeUInt32LE(4, 4);

        const raws = await read(flags);

        expect(raws).toEqual(flags.map((_flag, at) => at === 31 || at === 34));
    });

    test.each([
        ['int8', 7],
        ['int16', 15],
        ['int32', 31],
        ['int64', 63],
    ])('the sign of an %s is its bit %i', async (dataType, bit) => {
        const { fake, read } = await connect();
        fake.setRaw(tag('Word', dataType), -2);

        expect(await read([tag('Word.0', 'bool'), tag(`Word.${bit}`, 'bool')])).toEqual([false, true]);
    });

    test('a bit that the word does not have is bad', async () => {
        const { fake, read } = await connect();
        number(fake, [tag('Words[0]', 'int16'), tag('Words[1]', 'int16')]);

        expect(await read([tag('Words[0].16', 'bool'), tag('Words[1].0', 'bool')])).toEqual(['logixBitMissing', true]);
    });
});

describe('requests', () => {
    test('1,000 named tags fill six requests', async () => {
        const { fake, requestsPerCycle } = await connect();
        // 22 bytes each, and 181 of those fit in 4,000.
        const tags = tagsAt(1000, (at) => `Conveyor_${1000 + at}`);
        number(fake, tags);

        expect(await requestsPerCycle(tags)).toBe(6);
    });

    test('1,000 elements of a DINT array take two requests', async () => {
        const { fake, requestsPerCycle } = await connect();
        const tags = tagsAt(1000, (at) => `Counts[${at}]`);
        number(fake, tags);

        expect(await requestsPerCycle(tags)).toBe(2);
    });

    test('an array is cut to fill the room that others leave', async () => {
        const { fake, requestsPerCycle } = await connect();
        const tags = ['A', 'B', 'C'].flatMap((name) => tagsAt(600, (at) => `${name}[${at}]`));
        number(fake, tags);

        expect(await requestsPerCycle(tags)).toBe(2);
    });

    test('long replies share their requests with long names', async () => {
        const { fake, requestsPerCycle } = await connect();
        // Each kind alone needs two requests.
        const tags = [...tagsAt(60, (at) => `T${at}`, 'string'), ...tagsAt(130, (at) => `N${at}`.padEnd(40, 'x'))];
        number(fake, tags);

        expect(await requestsPerCycle(tags)).toBe(2);
    });

    test('every tenth element of an array is read without the nine between', async () => {
        const { fake, requestsPerCycle } = await connect();
        const tags = tagsAt(200, (at) => `Counts[${at * 10}]`);
        number(fake, tags);

        expect(await requestsPerCycle(tags)).toBe(1);
    });

    test.each([
        ['a large connection', {}],
        ['a small connection', { refusesLargeForwardOpen: true }],
        ['a Micro800', { isMicro800: true, refusesLargeForwardOpen: true }],
    ])('any mix of tags is read right on %s, with no reply cut short', async (_name, options) => {
        const statuses = new Set();
        const { fake, read } = await connect(
            {},
            { ...options, onExchange: (_request, reply) => statuses.add(reply?.[48]) },
        );
        const all = ['int16', 'int32', 'float64', 'string'].flatMap((dataType) => [
            ...tagsAt(600, (at) => `Row_${dataType}[${at}]`, dataType),
            ...tagsAt(200, (at) => `${dataType}_${at}`.padEnd(at % 40, 'x'), dataType),
        ]);
        const raws = number(fake, all);
        statuses.clear();
        const someTags = fc.array(fc.nat(all.length - 1), { minLength: 1, maxLength: 600, size: 'max' });

        const isReadRight = fc.asyncProperty(someTags, async (positions) => {
            expect(await read(positions.map((at) => all[at]))).toEqual(positions.map((at) => raws[at]));
        });

        await fc.assert(isReadRight, { ...SEEDED, numRuns: 15 });
        expect([...statuses]).toEqual([0]);
    });

    test('a device that refuses the Multiple Service Packet is not sent another', async () => {
        const { requestsPerCycle } = await connect({ A: 1, B: 2 }, { refusesMultipleService: true });

        expect(await requestsPerCycle([tag('A'), tag('B')])).toBe(2);
    });

    test('the cycle that finds the Multiple Service Packet refused still gives every value', async () => {
        const { read } = await connect({ A: 1, B: 2 }, { refusesMultipleService: true });

        expect(await read([tag('A'), tag('B')])).toEqual([1, 2]);
    });
});

describe('partial transfers', () => {
    test('a text larger than the connection is read in fragments', async () => {
        const { fake, read } = await connect({}, { refusesLargeForwardOpen: true });
        const recipe = tag('Recipe', 'string', { length: 1000 });
        fake.setRaw(recipe, '0123456789'.repeat(100));

        expect(await read([recipe])).toEqual(['0123456789'.repeat(100)]);
    });

    test('reads for which the reply had no room are fetched after it', async () => {
        const { fake, read } = await connect({}, { maxReplyBytes: 200 });
        const tags = [...tagsAt(300, (at) => `Counts[${at}]`), ...tagsAt(5, (at) => `Name${at}`, 'string')];
        const raws = number(fake, tags);

        expect(await read(tags)).toEqual(raws);
    });

    test('fragments that never advance end in an error', async () => {
        const { read } = await connect({ Flow: 1 }, { maxReplyBytes: 4 });

        expect(await read([tag('Flow')])).toEqual(['logixValueTooLarge']);
    });
});

describe('a bad element', () => {
    const counts = tagsAt(11, (at) => `Counts[${at}]`);

    test('goes bad alone', async () => {
        const { fake, read } = await connect();
        const raws = number(fake, counts.slice(0, 10));

        expect(await read(counts)).toEqual([...raws, 'logixElementUnknown']);
    });

    test('past the end of its row is not given a value of the next row', async () => {
        const { fake, read } = await connect({ 'Grid[1,3]': 13, 'Grid[1,4]': 14 });
        fake.followWithNextRow(tag('Grid[1,4]'), [20, 21]);

        const raws = await read([tag('Grid[1,3]'), tag('Grid[1,4]'), tag('Grid[1,5]')]);

        expect(raws).toEqual([13, 14, 'logixElementUnknown']);
    });

    test('leaves the rest of its row in one read', async () => {
        const { fake, requestsPerCycle } = await connect({}, { isMicro800: true });
        const row = tagsAt(11, (at) => `Grid[1,${at}]`);
        number(fake, row.slice(0, 10));

        expect(await requestsPerCycle(row)).toBe(2);
    });

    test('leaves its neighbours in one read', async () => {
        const { fake, requestsPerCycle } = await connect({}, { isMicro800: true });
        number(fake, counts.slice(0, 10));

        expect(await requestsPerCycle(counts)).toBe(2);
    });

    test('recovers in the first cycle after the array grows', async () => {
        const { fake, read } = await connect({ 'Counts[9]': 0 });
        await read(counts);

        const raws = number(fake, counts);

        expect(await read(counts)).toEqual(raws);
    });

    test('joins its neighbours again once it has recovered', async () => {
        const { fake, read, requestsPerCycle } = await connect({ 'Counts[9]': 0 }, { isMicro800: true });
        await read(counts);

        number(fake, counts);

        expect(await requestsPerCycle(counts)).toBe(1);
    });
});

describe('a Micro800', () => {
    test('is read with no path and no Multiple Service Packet', async () => {
        const { fake, read } = await connect({ Count: 7, Name: 'Mixer' }, { isMicro800: true });

        expect(await read([tag('Count'), tag('Name', 'string')])).toEqual([7, 'Mixer']);
        expect(fake.traffic.requests).toBe(2);
    });

    test('gives a BOOL array that is not packed into words', async () => {
        const { read } = await connect({ 'Flags[2]': false, 'Flags[75]': true }, { isMicro800: true });

        expect(await read([tag('Flags[74]', 'bool'), tag('Flags[75]', 'bool')])).toEqual([false, true]);
    });

    test('gives a BOOL array that starts at 1', async () => {
        const { fake, read } = await connect({ 'Flags[3]': true }, { isMicro800: true });
        fake.startArrayAt(tag('Flags[1]'));

        expect(await read([tag('Flags[1]', 'bool'), tag('Flags[3]', 'bool')])).toEqual([false, true]);
    });
});
