import { createRig } from '../contract/rig.js';
import { SAMPLE_VALUES, TEXT_LENGTH } from '../contract/sampleValues.js';
import { modbusTag } from '../fakes/modbusFake.js';
import { readAll } from '../fakes/modbusRig.js';
import { PEER_SIZE, startJsmodbusServer, startModbusSerialServer } from './modbusServers.js';

describe.each([
    {
        peer: 'modbus-serial',
        startServer: startModbusSerialServer,
        pastTheEnd: 'modbusAddressRefused',
        maskedWrite: { code: 'modbusMaskWriteUnsupported', isAnswered: true },
    },
    {
        peer: 'jsmodbus',
        startServer: startJsmodbusServer,
        pastTheEnd: 'modbusReplyWrongSize',
        maskedWrite: { code: 'timeout', isAnswered: false },
    },
])('against the $peer server', ({ startServer, pastTheEnd, maskedWrite }) => {
    let memory;
    let rig;

    beforeEach(async () => {
        const server = await startServer();
        memory = server.memory;
        rig = createRig({ protocol: 'modbus', server });
    });

    afterEach(() => rig.stop());

    test('all four areas are read', async () => {
        memory.coils[1] = 0b10;
        memory.discrete[0] = 0b01;
        memory.input.writeInt16BE(-5, 4);
        memory.holding.writeFloatBE(1.5, 20);
        const tags = [
            ...[9, 10, 10001, 10002].map((reference) => modbusTag(reference)),
            modbusTag(30003, { dataType: 'int16' }),
            modbusTag(40011, { dataType: 'float32' }),
        ];

        expect(await readAll(await rig.connectAdapter(), tags)).toEqual([false, true, true, false, -5, 1.5]);
    });

    const wholeValues = SAMPLE_VALUES.filter(({ dataType }) => !dataType.endsWith('int8'));

    test.each(wholeValues)('$dataType is written and read back', async ({ dataType, first, second }) => {
        const tag = modbusTag(dataType === 'bool' ? 3 : 40003, { dataType, length: TEXT_LENGTH });
        const adapter = await rig.connectAdapter();

        for (const raw of [first, second]) {
            await adapter.write(tag, raw, rig.inTime());
            expect(await readAll(adapter, [tag])).toEqual([raw]);
        }
    });

    test('a confirmed write is in the server’s memory, in the chosen word order', async () => {
        const tags = [modbusTag(40002, { dataType: 'float32' })];
        const link = await rig.connectLink({ tags, options: { wordOrder: 'CDAB' } });

        expect(await link.write('40002', 77.5146)).toMatchObject({ outcome: 'confirmed' });
        expect(memory.holding.toString('hex', 0, 8)).toBe('0000077a429b0000');
    });

    test('the longest text is written in one request', async () => {
        const adapter = await rig.connectAdapter();

        await adapter.write(modbusTag(40001, { dataType: 'string', length: 246 }), 'x'.repeat(246), rig.inTime());

        expect(memory.holding.toString('latin1', 0, 247)).toBe(`${'x'.repeat(246)}\0`);
    });

    test('with eight requests in flight, each register reaches its own tag', async () => {
        const offsets = Array.from({ length: PEER_SIZE }, (_value, offset) => offset);
        offsets.forEach((offset) => memory.holding.writeUInt16BE(offset, 2 * offset));
        const tags = offsets.map((offset) => modbusTag(`@${offset}`));

        expect(await readAll(await rig.connectAdapter({ maxInFlight: 8 }), tags)).toEqual(offsets);
    });

    test('a tag past the end of its memory goes bad alone', async () => {
        memory.holding.writeUInt16BE(7, 2 * (PEER_SIZE - 1));
        const tags = [modbusTag(`@${PEER_SIZE - 1}`), modbusTag(`@${PEER_SIZE}`)];

        expect(await readAll(await rig.connectAdapter(), tags)).toEqual([7, pastTheEnd]);
    });

    test('a register’s bit is left as it is, as the server has no function 22', async () => {
        const adapter = await rig.connectAdapter();

        const writing = adapter.write(modbusTag('40001.3'), true, rig.inTime());

        await expect(maskedWrite.isAnswered ? writing : rig.hurry(writing)).rejects.toMatchObject({
            code: maskedWrite.code,
        });
        expect(memory.holding.readUInt16BE(0)).toBe(0);
    });
});
