import { modbusTag } from '@lineside/test/fakes/modbusFake.js';
import { setUpModbusRig } from '@lineside/test/fakes/modbusRig.js';
import { DEFAULT_POLL_MS, WRITE_DEADLINE_MS } from '../../link/timing.js';

const start = setUpModbusRig();

const CONFIRMED = { outcome: 'confirmed', error: null };

async function writeThroughLink(rig, tag, value, options) {
    const link = await rig.connectLink({ tags: [tag], options });
    const [result] = await Promise.all([link.write(tag.name, value), rig.pass(WRITE_DEADLINE_MS)]);
    return result;
}

test.each([
    ['ABCD', [0x429b, 0x077a]],
    ['CDAB', [0x077a, 0x429b]],
    ['BADC', [0x9b42, 0x7a07]],
    ['DCBA', [0x7a07, 0x9b42]],
])('a float is written in one request, in the word order %s', async (wordOrder, values) => {
    const { fake, rig } = await start({ 40001: 0, 40002: 0 });

    const result = await writeThroughLink(rig, modbusTag(40001, { dataType: 'float32' }), 77.5146, { wordOrder });

    expect(result).toEqual(CONFIRMED);
    expect(fake.writes).toEqual([{ unitId: 1, functionCode: 16, start: 0, values }]);
});

test('text is written in Latin-1, and clears the rest of the longer text before it', async () => {
    const { fake, rig } = await start({ 40001: 0x4142, 40002: 0x4344 });

    const result = await writeThroughLink(rig, modbusTag(40001, { dataType: 'string', length: 4 }), 'Öl');

    expect(result).toEqual(CONFIRMED);
    expect(fake.writes).toMatchObject([{ values: [0xd66c, 0] }]);
});

test('text outside Latin-1 is refused', async () => {
    const { fake, rig } = await start({ 40001: 0 });

    const result = await writeThroughLink(rig, modbusTag(40001, { dataType: 'string', length: 2 }), '5€');

    expect(result).toMatchObject({ outcome: 'refused', error: { message: expect.stringContaining('€') } });
    expect(fake.writes).toEqual([]);
});

test.each([
    { value: true, held: 0x8001, after: 0x8009 },
    { value: false, held: 0xffff, after: 0xfff7 },
])('a register’s bit is made $value by a masked write', async ({ value, held, after }) => {
    const { fake, rig } = await start({ 40001: held });

    expect(await writeThroughLink(rig, modbusTag('40001.3'), value)).toEqual(CONFIRMED);
    expect(fake.writes).toMatchObject([{ functionCode: 22, values: [after] }]);
});

test('an 8-bit value leaves its register’s high byte alone', async () => {
    const { fake, rig } = await start({ 40001: 0x1200 });

    await writeThroughLink(rig, modbusTag(40001, { dataType: 'int8' }), -2);

    expect(fake.get(40001)).toBe(0x12fe);
});

describe('without function 22', () => {
    const REFUSED = { outcome: 'refused', error: { code: 'modbusMaskWriteUnsupported' } };

    test('a register’s bit is refused, and its word is not rewritten', async () => {
        const { fake, rig } = await start({ 40001: 0 }, { missingFunctions: [22] });

        expect(await writeThroughLink(rig, modbusTag('40001.3'), true)).toMatchObject(REFUSED);
        expect(fake.writes).toEqual([]);
    });

    test('an 8-bit value is written if it has the register to itself', async () => {
        const { rig } = await start({ 40001: 0x0001 }, { missingFunctions: [22] });

        expect(await writeThroughLink(rig, modbusTag(40001, { dataType: 'uint8' }), 200)).toEqual(CONFIRMED);
    });

    test('an 8-bit value is refused if the high byte holds something', async () => {
        const { fake, rig } = await start({ 40001: 0x0101 }, { missingFunctions: [22] });

        expect(await writeThroughLink(rig, modbusTag(40001, { dataType: 'uint8' }), 200)).toMatchObject(REFUSED);
        expect(fake.writes).toEqual([]);
    });
});

describe('when function 6 is acknowledged and ignored', () => {
    test('the write is not confirmed, and says what the device holds', async () => {
        const { rig } = await start({ 40001: 7 }, { ignoresFunction6: true });

        const result = await writeThroughLink(rig, modbusTag(40001), 8);

        expect(result).toMatchObject({ outcome: 'notConfirmed', error: { details: { value: 7 } } });
    });

    test('alwaysWriteMultiple cures it', async () => {
        const { rig } = await start({ 40001: 7 }, { ignoresFunction6: true });

        expect(await writeThroughLink(rig, modbusTag(40001), 8, { alwaysWriteMultiple: true })).toEqual(CONFIRMED);
    });
});

test('a tap during a poll goes next, on a device that drops overlapping requests', async () => {
    const { fake, rig } = await start({}, { hasEveryAddress: true, dropsOverlappingRequests: true });
    const link = await rig.connectLink({ tags: [1, 40001, 40003].map((reference) => modbusTag(reference)) });
    fake.requests.length = 0;
    // Due at the same moment as the next poll, so it runs just after that poll's first request has left.
    const tapping = new Promise((resolve) =>
        rig.clock.setTimeout(() => resolve(link.write('1', true)), DEFAULT_POLL_MS),
    );

    await rig.pass(DEFAULT_POLL_MS);

    expect(await tapping).toEqual(CONFIRMED);
    expect(fake.requests.slice(0, 3).map(({ functionCode }) => functionCode)).toEqual([1, 5, 1]);
});

test.each([
    { exception: 0x02, outcome: 'refused' },
    { exception: 0x03, outcome: 'refused' },
    { exception: 0x04, outcome: 'notConfirmed' },
    { exception: 0x06, outcome: 'refused' },
    { exception: 0x0a, outcome: 'refused' },
    { exception: 0x0b, outcome: 'notConfirmed' },
])('a write that gets exception $exception is $outcome, and the link stays up', async ({ exception, outcome }) => {
    const { fake, rig } = await start({ 40001: 7 });
    const link = await rig.connectLink({ tags: [modbusTag(40001)] });

    fake.faults.exception = exception;

    expect(await link.write('40001', 8)).toMatchObject({ outcome });
    expect(link.status.state).toBe('online');
});

test('a write that the device accepts with exception 5 is confirmed by reading', async () => {
    const { fake, rig } = await start({ 40001: 7 });
    const link = await rig.connectLink({ tags: [modbusTag(40001)] });

    fake.alterNextReply((reply) => Buffer.of(...reply.subarray(0, 5), 3, 1, 0x86, 5));

    expect(await link.write('40001', 8)).toEqual(CONFIRMED);
});

test('an acknowledgement for another address does not confirm a write', async () => {
    const { fake, rig } = await start({ 40001: 7 });
    const link = await rig.connectLink({ tags: [modbusTag(40001)] });

    fake.alterNextReply((reply) => reply.fill(9, 8, 10));

    expect(await link.write('40001', 8)).toMatchObject({ outcome: 'notConfirmed' });
});

test('a write to an input never lands in the holding register of the same number', async () => {
    const { fake, rig } = await start({ 30001: 0, 40001: 0 });
    const adapter = await rig.connectAdapter();

    await expect(adapter.write(modbusTag(30001), 1, rig.inTime())).rejects.toMatchObject({ code: 'areaReadOnly' });
    expect(fake.requests).toEqual([]);
});
