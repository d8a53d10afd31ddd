import { modbusTag } from '@lineside/test/fakes/modbusFake.js';
import { readAll, setUpModbusRig } from '@lineside/test/fakes/modbusRig.js';
import { eventually } from '@lineside/test/support/eventually.js';
import { REQUEST_TIMEOUT_MS } from '../shared/RequestQueue.js';
import { KNOCK_HOLD_MS } from './DeadUnits.js';

const start = setUpModbusRig();

const UNIT_IDS = [1, 2, 3, 4, 5];
const TAGS = UNIT_IDS.map((unitId) => modbusTag(40001, { unitId }));
const WITH_3_SILENT = [1, 2, 'modbusUnitSilent', 4, 5];

/** Five units, each holding its own ID, behind a bridge that allows two sockets. */
async function startBridge(faults) {
    const { fake, rig } = await start({}, { unitIds: UNIT_IDS, maxSockets: 2, ...faults });
    TAGS.forEach((tag) => fake.setRaw(tag, tag.unitId));
    const requestsTo = (unitId) => fake.requests.filter((request) => request.unitId === unitId);
    const untilAsked = (unitId, times) => eventually(() => expect(requestsTo(unitId)).toHaveLength(times));
    return { fake, rig, requestsTo, untilAsked, adapter: await rig.connectAdapter() };
}

/** The same, after a read has found unit 3 silent. */
async function startBridgeWithSilentUnit(tags = TAGS) {
    const bridge = await startBridge({ deadUnitIds: [3] });
    const reading = readAll(bridge.adapter, tags);
    await bridge.untilAsked(3, 1);
    await bridge.rig.clock.advance(REQUEST_TIMEOUT_MS);
    return { ...bridge, firstRead: await reading };
}

test('a device on which only unit 255 answers is read with that ID', async () => {
    const { rig } = await start({ 40001: 7 }, { unitIds: [255] });

    expect(await readAll(await rig.connectAdapter({ unitId: 255 }), [modbusTag(40001)])).toEqual([7]);
});

test('check points at the unit ID when the unit is silent', async () => {
    const { rig } = await start({}, { unitIds: [255] });
    const adapter = await rig.connectAdapter({ unitId: 1 });

    await expect(rig.hurry(adapter.check())).rejects.toMatchObject({ code: 'modbusUnitSilent' });
});

test('check fails when only the bridge answers', async () => {
    const { adapter } = await startBridge({ deadUnitIds: [1], deadUnitException: 0x0b });

    await expect(adapter.check()).rejects.toMatchObject({ code: 'modbusUnitUnreachable' });
});

test('five units behind a bridge are read over one socket', async () => {
    const { fake, adapter } = await startBridge();

    expect(await readAll(adapter, TAGS)).toEqual(UNIT_IDS);
    expect(fake.openSockets()).toBe(1);
});

test('a write goes to its tag’s unit', async () => {
    const { fake, rig, adapter } = await startBridge();

    await adapter.write(TAGS[3], 9, rig.inTime());

    expect(fake.writes).toMatchObject([{ unitId: 4, values: [9] }]);
});

test.each([0x0a, 0x0b])(
    'a unit for which the bridge sends exception %i spoils only its own tags',
    async (exception) => {
        const { adapter } = await startBridge({ deadUnitIds: [3], deadUnitException: exception });

        expect(await readAll(adapter, TAGS)).toEqual([1, 2, 'modbusUnitUnreachable', 4, 5]);
    },
);

test('a bridge that reaches no unit fails the read, and no unit is blamed', async () => {
    const { fake, adapter } = await startBridge({ deadUnitIds: UNIT_IDS, deadUnitException: 0x0b });
    await expect(adapter.read(TAGS)).rejects.toMatchObject({ code: 'modbusUnitUnreachable' });

    fake.faults.deadUnitIds = [];

    expect(await readAll(adapter, TAGS)).toEqual(UNIT_IDS);
});

test('a unit that has returned is found when the last live one dies', async () => {
    const tags = TAGS.slice(0, 2);
    const { fake, adapter } = await startBridge({ deadUnitIds: [1], deadUnitException: 0x0b });
    await adapter.read(tags);

    fake.faults.deadUnitIds = [2];

    expect(await readAll(adapter, tags)).toEqual([1, 'modbusUnitUnreachable']);
});

test('a unit that answers its knock during a read that left it out stays bad for that read', async () => {
    const { fake, rig, adapter } = await startBridge({ deadUnitIds: [3], deadUnitException: 0x0b });
    await adapter.read(TAGS);
    fake.faults.deadUnitIds = [];
    await rig.clock.advance(1000);
    await adapter.read(TAGS);

    expect(await readAll(adapter, TAGS)).toEqual([1, 2, 'modbusUnitUnreachable', 4, 5]);
    expect(await readAll(adapter, TAGS)).toEqual(UNIT_IDS);
});

test('a silent unit spoils only its own tags', async () => {
    const { firstRead } = await startBridgeWithSilentUnit();

    expect(firstRead).toEqual(WITH_3_SILENT);
});

test('a read of a dead unit alone does not fail the link while another unit answers', async () => {
    const { adapter } = await startBridge({ deadUnitIds: [3], deadUnitException: 0x0b });
    await adapter.read([TAGS[0]]);

    expect(await readAll(adapter, [TAGS[2]])).toEqual(['modbusUnitUnreachable']);
});

test('a read of a dead unit alone fails the link once the other unit is gone too', async () => {
    const { fake, adapter } = await startBridge({ deadUnitIds: [3], deadUnitException: 0x0b });
    await adapter.read(TAGS);

    fake.faults.deadUnitIds = UNIT_IDS;

    await expect(adapter.read([TAGS[2]])).rejects.toMatchObject({ code: 'modbusUnitUnreachable' });
});

test('a silent unit costs one timeout, however many requests it was due', async () => {
    const { requestsTo } = await startBridgeWithSilentUnit([...TAGS, modbusTag(40100, { unitId: 3 })]);

    expect(requestsTo(3)).toHaveLength(1);
});

test('a dead unit is tried again after 1, 2, 4 and 8 seconds', async () => {
    const { rig, adapter, requestsTo } = await startBridge({ deadUnitIds: [3], deadUnitException: 0x0b });
    const triesBySecond = [];

    for (let second = 0; second <= 15; second++) {
        await adapter.read(TAGS);
        await rig.pass(1000);
        triesBySecond.push(requestsTo(3).length);
    }

    expect([2, 3, 4, 5].map((tries) => triesBySecond.indexOf(tries))).toEqual([1, 3, 7, 15]);
});

test('trying a silent unit again comes after the cycle, and delays the next by a moment at most', async () => {
    const { rig, adapter, untilAsked } = await startBridgeWithSilentUnit();
    await rig.clock.advance(1000);
    expect(await readAll(adapter, TAGS)).toEqual(WITH_3_SILENT);
    await untilAsked(3, 2);

    await rig.clock.advance(KNOCK_HOLD_MS);

    expect(await readAll(adapter, TAGS)).toEqual(WITH_3_SILENT);
});

test('a unit that returns is read again', async () => {
    const { fake, rig, adapter } = await startBridgeWithSilentUnit();

    fake.faults.deadUnitIds = [];
    await rig.clock.advance(1000);

    await eventually(async () => expect(await readAll(adapter, TAGS)).toEqual(UNIT_IDS));
});

test('a unit that returns is read again, even if it answers after the others have gone on', async () => {
    const { fake, rig, adapter, untilAsked } = await startBridgeWithSilentUnit();
    fake.faults.deadUnitIds = [];
    await rig.clock.advance(1000);
    await adapter.read(TAGS);

    fake.holdNextReplyUntilNextRequest();
    await untilAsked(3, 2);
    await rig.clock.advance(KNOCK_HOLD_MS);

    await eventually(async () => expect(await readAll(adapter, TAGS)).toEqual(UNIT_IDS));
});

test('a bridge that lost a request while it waited for a dead unit is given the whole timeout next time', async () => {
    const tags = [TAGS[0], TAGS[2]];
    const { fake, rig, adapter, requestsTo, untilAsked } = await startBridgeWithSilentUnit(tags);
    await rig.clock.advance(1000);
    await adapter.read(tags);
    await untilAsked(3, 2);
    fake.faults.deadUnitIds = [1, 3];
    await expect(rig.hurry(adapter.read(tags))).rejects.toMatchObject({ code: 'timeout' });
    fake.faults.deadUnitIds = [3];
    await rig.clock.advance(2000);
    await adapter.read(tags);
    await untilAsked(3, 4);
    const askedBefore = requestsTo(1).length;

    await rig.clock.advance(REQUEST_TIMEOUT_MS - 1);
    const reading = adapter.read(tags);
    await Promise.allSettled([reading, adapter.close()]);

    await eventually(() => expect(fake.openSockets()).toBe(0));
    expect(requestsTo(1)).toHaveLength(askedBefore);
});

test('a write to a silent unit is refused unsent, so that it cannot cost the others their socket', async () => {
    const { rig, adapter, requestsTo } = await startBridgeWithSilentUnit();

    const writing = adapter.write(TAGS[2], 9, rig.inTime());

    await expect(rig.hurry(writing)).rejects.toMatchObject({ code: 'modbusUnitSilent' });
    expect(requestsTo(3).map(({ functionCode }) => functionCode)).not.toContain(6);
});

test('a unit that left a write unanswered must show life before it gets another', async () => {
    const { fake, rig, adapter } = await startBridge();
    await adapter.read(TAGS);
    fake.faults.deadUnitIds = [3];
    await expect(rig.hurry(adapter.write(TAGS[2], 9, rig.inTime()))).rejects.toMatchObject({ code: 'timeout' });
    await adapter.connect();

    const writing = adapter.write(TAGS[2], 0, rig.inTime());

    await expect(rig.hurry(writing)).rejects.toMatchObject({ code: 'modbusUnitSilent' });
});

test('a write to a unit that has returned does not wait for its backoff', async () => {
    const { fake, rig, adapter } = await startBridgeWithSilentUnit();
    fake.faults.deadUnitIds = [];

    await adapter.write(TAGS[2], 9, rig.inTime());

    expect(fake.rawOf(TAGS[2])).toBe(9);
});
