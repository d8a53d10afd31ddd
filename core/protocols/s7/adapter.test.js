import { s7RigForEachTest } from '@lineside/test/fakes/s7Rig.js';

const { setUp, connect } = s7RigForEachTest();

const SPEED = { address: 'DB1.DBW0', dataType: 'int16' };

test('a bit is written alone, not with its byte', async () => {
    const { write, plc } = await connect();

    await write({ address: 'Q4.3', dataType: 'bool' }, true);

    expect(plc.writes).toEqual([{ area: 'Q', start: 4, bit: 3, bytes: [1] }]);
});

test('a write to a missing block is refused with that reason', async () => {
    const { write } = await connect();

    await expect(write(SPEED, 1)).rejects.toMatchObject({ code: 's7BlockUnavailable' });
});

test('a write with PUT/GET off is refused with that reason', async () => {
    const { write } = await connect({ faults: { isPutGetOff: true } });

    await expect(write(SPEED, 1)).rejects.toMatchObject({ code: 's7PutGetOff' });
});

test('a write during the handshake is dropped, not kept for later', async () => {
    const { adapter, write, plc } = await setUp({ values: { 'DB1.DBW0': 0 } });
    const connecting = adapter.connect();

    await expect(write(SPEED, 1)).rejects.toMatchObject({ code: 'writeNotSent' });
    await connecting;
    await adapter.check();

    expect(plc.writes).toEqual([]);
});
