import { SEEDED } from '@lineside/test/contract/damagedBytes.js';
import { modbusTag } from '@lineside/test/fakes/modbusFake.js';
import { readAll, setUpModbusRig } from '@lineside/test/fakes/modbusRig.js';
import { eventually } from '@lineside/test/support/eventually.js';
import fc from 'fast-check';
import { MAX_RETRIES_PER_READ } from './UnitReader.js';

const start = setUpModbusRig();

const range = (length) => Array.from({ length }, (_value, index) => index);
const tagsAt = (offsets) => offsets.map((offset) => modbusTag(`@${offset}`));
const eachHoldingItsOffset = (offsets) => Object.fromEntries(offsets.map((offset) => [`@${offset}`, offset]));

/** Reads once more, and returns that read's requests as `start+count`. */
async function requestsOfNextRead(fake, adapter, tags) {
    fake.requests.length = 0;
    await adapter.read(tags);
    return fake.requests.map((request) => `${request.start}+${request.count}`);
}

test('each area is read from its own memory', async () => {
    const { rig } = await start({ 1: true, 10001: false, 30001: 3, 40001: 4 });
    const tags = [1, 10001, 30001, 40001].map((reference) => modbusTag(reference));

    expect(await readAll(await rig.connectAdapter(), tags)).toEqual([true, false, 3, 4]);
});

test.each([
    ['ABCD', 0x429b, 0x077a],
    ['CDAB', 0x077a, 0x429b],
    ['BADC', 0x9b42, 0x7a07],
    ['DCBA', 0x7a07, 0x9b42],
])('a float is read in the word order %s', async (wordOrder, first, second) => {
    const { rig } = await start({ 40001: first, 40002: second });

    const [raw] = await readAll(await rig.connectAdapter({ wordOrder }), [modbusTag(40001, { dataType: 'float32' })]);

    expect(raw).toBeCloseTo(77.5146, 4);
});

test('a tag’s own word order wins, and reverses all four registers of a 64-bit value', async () => {
    const { rig } = await start({ 40001: 0x0607, 40002: 0x0405, 40003: 0x0203, 40004: 0x0001 });
    const tag = modbusTag(40001, { dataType: 'int64', wordOrder: 'CDAB' });

    expect(await readAll(await rig.connectAdapter(), [tag])).toEqual([0x01020304050607]);
});

test('the word order leaves single registers, their parts and text alone', async () => {
    const { rig } = await start({ 40001: 0x4142 });
    const tags = [
        modbusTag(40001),
        modbusTag(40001, { dataType: 'uint8' }),
        modbusTag('40001.1'),
        modbusTag('40001.0'),
        modbusTag(40001, { dataType: 'string', length: 2 }),
    ];

    expect(await readAll(await rig.connectAdapter({ wordOrder: 'DCBA' }), tags)).toEqual([
        0x4142,
        0x42,
        true,
        false,
        'AB',
    ]);
});

test('under the defaults, a missing register between tags is never touched', async () => {
    const offsets = [11174, 11176, 11177];
    const { fake, rig } = await start(eachHoldingItsOffset(offsets));

    expect(await readAll(await rig.connectAdapter(), tagsAt(offsets))).toEqual(offsets);
    expect(fake.requests).toHaveLength(2);
});

test('under the defaults, a device that shifts data over a gap gives the right values', async () => {
    const offsets = [2408, 2410, 2411];
    const { rig } = await start(eachHoldingItsOffset(offsets), { shiftsDataOverGaps: true });

    expect(await readAll(await rig.connectAdapter(), tagsAt(offsets))).toEqual(offsets);
});

test('with spanGaps, a refused read is split, and the split outlives the session', async () => {
    const offsets = [11174, 11176, 11177];
    const { fake, rig } = await start(eachHoldingItsOffset(offsets));
    const adapter = await rig.connectAdapter({ spanGaps: true });
    expect(await readAll(adapter, tagsAt(offsets))).toEqual(offsets);

    await adapter.connect();

    expect(await requestsOfNextRead(fake, adapter, tagsAt(offsets))).toEqual(['11174+1', '11176+2']);
});

test('with spanGaps, one read learns exactly the gaps that a device refuses', async () => {
    const offsets = range(30).map((index) => 2 * index);
    const tags = tagsAt(offsets);
    const { fake, rig } = await start();

    const learnsHoles = fc.asyncProperty(fc.subarray(offsets.slice(1)), async (offsetsAfterHoles) => {
        range(60).forEach((offset) => fake.set(`@${offset}`, offset));
        offsetsAfterHoles.forEach((offset) => fake.remove(modbusTag(`@${offset - 1}`)));
        const adapter = await rig.connectAdapter({ spanGaps: true });

        expect(await readAll(adapter, tags)).toEqual(offsets);
        expect(await requestsOfNextRead(fake, adapter, tags)).toHaveLength(offsetsAfterHoles.length + 1);
    });

    await fc.assert(learnsHoles, { ...SEEDED, numRuns: 25 });
});

test('a device with a low limit on a read’s size is soon asked within it', async () => {
    const offsets = range(100);
    const tags = tagsAt(offsets);
    const { fake, rig } = await start(eachHoldingItsOffset(offsets), { maxRegistersPerRead: 32 });
    const adapter = await rig.connectAdapter();

    expect(await readAll(adapter, tags)).toEqual(offsets);
    expect(await readAll(adapter, tags)).toEqual(offsets);

    expect(await requestsOfNextRead(fake, adapter, tags)).toEqual(['0+25', '25+25', '50+25', '75+25']);
});

test('a tag that appears is read with its neighbours again', async () => {
    const tags = tagsAt([0, 1, 2]);
    const { fake, rig } = await start(eachHoldingItsOffset([0, 2]));
    const adapter = await rig.connectAdapter();
    await adapter.read(tags);

    fake.set('@1', 1);
    await adapter.read(tags);

    expect(await requestsOfNextRead(fake, adapter, tags)).toEqual(['0+3']);
});

test('many missing tags cost a cycle only a few requests, and each keeps its reason', async () => {
    const tags = tagsAt(range(50));
    const { fake, rig } = await start({ '@0': 7 });
    const adapter = await rig.connectAdapter();
    await adapter.read(tags);

    expect(await requestsOfNextRead(fake, adapter, tags)).toHaveLength(1 + MAX_RETRIES_PER_READ);
    expect(await readAll(adapter, tags)).toEqual([7, ...Array(49).fill('modbusAddressRefused')]);
});

test('all tags return within two reads of the end of a fault in the whole device', async () => {
    const offsets = range(50);
    const tags = tagsAt(offsets);
    const { fake, rig } = await start(eachHoldingItsOffset(offsets), { exception: 4 });
    const adapter = await rig.connectAdapter();
    await adapter.read(tags);

    fake.faults.exception = null;
    await adapter.read(tags);

    expect(await readAll(adapter, tags)).toEqual(offsets);
});

test('a busy device is not pressed with smaller reads', async () => {
    const { fake, rig } = await start({}, { exception: 6 });

    expect(await readAll(await rig.connectAdapter(), tagsAt([0, 1]))).toEqual(['modbusDeviceBusy', 'modbusDeviceBusy']);
    expect(fake.requests).toHaveLength(1);
});

test('as many requests go out unanswered as maxInFlight allows', async () => {
    const { fake, rig } = await start({}, { deadUnitIds: [1] });
    const adapter = await rig.connectAdapter({ maxInFlight: 4 });

    await expect(rig.hurry(adapter.read(tagsAt([0, 2, 4, 6, 8, 10])))).rejects.toMatchObject({ code: 'timeout' });

    await eventually(() => expect(fake.requests).toHaveLength(4));
});

test.each([
    { field: 'protocol', at: 3 },
    { field: 'unit', at: 6 },
    { field: 'function', at: 7 },
])('a reply with another $field ends the session', async ({ at }) => {
    const { fake, rig } = await start({ 40001: 1 });
    const adapter = await rig.connectAdapter();

    fake.alterNextReply((reply) => reply.fill(4, at, at + 1));

    await expect(adapter.read(tagsAt([0]))).rejects.toMatchObject({ code: 'badReply' });
    expect(rig.breaks).toHaveLength(1);
});
