import { SEEDED } from '@lineside/test/contract/damagedBytes.js';
import { s7RigForEachTest } from '@lineside/test/fakes/s7Rig.js';
import { eventually } from '@lineside/test/support/eventually.js';
import fc from 'fast-check';

const { connect } = s7RigForEachTest();

const word = (address) => ({ address, dataType: 'int16' });
const outcomesOf = (results) => results.map(({ raw, error }) => error?.code ?? raw);
const itemCountsOf = (plc) => plc.reads.splice(0).map((items) => items.length);

/** Words too far apart to be read as one, which hold 0, 1, 2 and so on. */
function scatterWords(plc, length) {
    const tags = Array.from({ length }, (_, index) => word(`DB1.DBW${index * 300}`));
    tags.forEach((tag, index) => plc.setRaw(tag, index));
    return { tags, expected: [...tags.keys()] };
}

test('25 scattered tags fit a PDU of 240 in two requests', async () => {
    const { adapter, plc } = await connect();
    const { tags, expected } = scatterWords(plc, 25);

    expect(outcomesOf(await adapter.read(tags))).toEqual(expected);
    expect(itemCountsOf(plc)).toEqual([19, 6]);
});

test('1,000 packed tags are read without a request or reply that is too large', async () => {
    const { adapter, plc } = await connect();
    const tags = Array.from({ length: 1000 }, (_, index) => ({ address: `DB1.DBD${index * 4}`, dataType: 'int32' }));
    tags.forEach((tag, index) => plc.setRaw(tag, index));

    expect(outcomesOf(await adapter.read(tags))).toEqual([...tags.keys()]);
    expect(plc.oversizedJobs).toEqual([]);
});

test('a PLC that takes one job at a time is never sent two', async () => {
    const { adapter, plc } = await connect({ faults: { maxJobs: 1 } });
    const { tags, expected } = scatterWords(plc, 100);

    expect(outcomesOf(await adapter.read(tags))).toEqual(expected);
});

test('a PLC that takes several jobs gets the second before it answers the first', async () => {
    const { adapter, plc } = await connect({ faults: { maxJobs: 2 } });
    const { tags, expected } = scatterWords(plc, 25);
    plc.holdNextReplyUntilNextRequest();

    expect(outcomesOf(await adapter.read(tags))).toEqual(expected);
});

test('after a request times out, the rest of its read is not sent', async () => {
    const { adapter, plc, clock } = await connect({ faults: { maxJobs: 1 } });
    const { tags } = scatterWords(plc, 100);
    plc.holdNextReplyUntilNextRequest();
    const failure = adapter.read(tags).catch((error) => error.code);
    await eventually(() => expect(plc.reads).toHaveLength(1));

    await clock.advance(1100);
    await adapter.check();

    expect(await failure).toBe('timeout');
    expect(itemCountsOf(plc)).toEqual([19, 1]);
});

describe.each([
    ['leaves out the items past its limit', { dropsItemsPast: 20 }],
    ['refuses a read of too many items', { refusesItemsPast: 20 }],
])('a PLC that %s', (_habit, habit) => {
    const faults = { pduBytes: 960, ...habit };

    test('is asked for the rest', async () => {
        const { adapter, plc } = await connect({ faults });
        const { tags, expected } = scatterWords(plc, 40);

        expect(outcomesOf(await adapter.read(tags))).toEqual(expected);
    });

    test('is kept to the lower limit, for other tags too', async () => {
        const { adapter, plc } = await connect({ faults });
        const { tags } = scatterWords(plc, 40);
        await adapter.read(tags);
        plc.reads.length = 0;

        await adapter.read([...tags]);

        expect(Math.max(...itemCountsOf(plc))).toBe(20);
    });
});

test('a tag in an optimised block is bad, and bit memory is still read', async () => {
    const values = { 'M0.0': true, 'DB1.DBD4': 21.5 };
    const { adapter } = await connect({ values, faults: { optimisedBlocks: ['DB1'] } });

    const [flag, real] = await adapter.read([
        { address: 'M0.0', dataType: 'bool' },
        { address: 'DB1.DBD4', dataType: 'float32' },
    ]);

    expect(flag).toEqual({ raw: true });
    expect(real.error.message).toMatch('DB1 is optimised, missing or too short');
});

describe('a tag past the end of its block, next to good ones,', () => {
    const values = { 'DB1.DBW0': 1, 'DB1.DBW2': 2 };
    const tags = ['DB1.DBW0', 'DB1.DBW2', 'DB1.DBW4'].map(word);

    test('is bad alone', async () => {
        const { adapter } = await connect({ values });

        expect(outcomesOf(await adapter.read(tags))).toEqual([1, 2, 's7BlockUnavailable']);
    });

    test('costs one item and no request from the second read on', async () => {
        const { adapter, plc } = await connect({ values });
        await adapter.read(tags);
        plc.reads.length = 0;

        await adapter.read(tags);

        expect(itemCountsOf(plc)).toEqual([2]);
    });

    test('recovers when the block grows, and joins its neighbours again', async () => {
        const { adapter, plc } = await connect({ values });
        await adapter.read(tags);
        plc.setRaw(tags[2], 3);
        await adapter.read(tags);
        plc.reads.length = 0;

        expect(outcomesOf(await adapter.read(tags))).toEqual([1, 2, 3]);
        expect(itemCountsOf(plc)).toEqual([1]);
    });
});

test('a gap that the PLC refuses spoils no tag, and is not read again', async () => {
    const { adapter, plc } = await connect({ values: { 'DB1.DBW0': 1, 'DB1.DBW4': 3 } });
    const tags = ['DB1.DBW0', 'DB1.DBW4'].map(word);
    plc.remove(word('DB1.DBW2'));

    const results = [await adapter.read(tags), await adapter.read(tags)];

    expect(results.map(outcomesOf)).toEqual([
        [1, 3],
        [1, 3],
    ]);
    expect(itemCountsOf(plc)).toEqual([1, 2, 2]);
});

test('a server that fails a whole read for one item spoils only that tag', async () => {
    const { adapter, plc } = await connect({ faults: { failsJobForOneItem: true } });
    const { tags, expected } = scatterWords(plc, 10);

    expect(outcomesOf(await adapter.read([...tags, word('DB2.DBW0')]))).toEqual([...expected, 's7Refused']);
});

test.each([
    [0x01, 's7Refused'],
    [0x03, 's7AccessDenied'],
    [0x05, 's7AddressUnavailable'],
])('return code %d for bit memory is reported as %s', async (itemReturnCode, code) => {
    const { adapter } = await connect({ faults: { itemReturnCode } });

    expect(outcomesOf(await adapter.read([word('MW0')]))).toEqual([code]);
});

test('a tag whose address cannot be parsed is bad alone', async () => {
    const { adapter } = await connect({ values: { MW0: 7 } });

    expect(outcomesOf(await adapter.read([word('40001'), word('MW0')]))).toEqual(['s7AddressInvalid', 7]);
});

test('whichever tags go missing and return, each read gives exactly the ones that exist', async () => {
    const { adapter, plc } = await connect({ faults: { pduBytes: 480, dropsItemsPast: 20 } });
    const tags = Array.from({ length: 60 }, (_, index) =>
        index % 5 === 0
            ? { address: `DB1.DBB${index * 8}`, dataType: 'string', length: 6 }
            : word(`DB1.DBW${index * 8}`),
    );
    const rawOf = (tag, index) => (tag.dataType === 'string' ? `No. ${index}` : index);

    const readsWhatExists = fc.asyncProperty(fc.subarray(tags), async (missing) => {
        tags.forEach((tag, index) => plc.setRaw(tag, rawOf(tag, index)));
        missing.forEach(plc.remove);

        expect(outcomesOf(await adapter.read(tags))).toEqual(
            tags.map((tag, index) => (missing.includes(tag) ? 's7BlockUnavailable' : rawOf(tag, index))),
        );
    });

    await fc.assert(readsWhatExists, { ...SEEDED, numRuns: 50 });
});
