import { s7RigForEachTest } from '@lineside/test/fakes/s7Rig.js';
import { eventually } from '@lineside/test/support/eventually.js';

const { setUp, connect } = s7RigForEachTest();

const SPEED = { name: 'Speed', address: 'MW0', dataType: 'int16' };
const LOGO_TSAPS = { localTsap: 0x0100, remoteTsap: 0x0200 };

test('a CPU in another rack and slot is reached', async () => {
    const { adapter } = await connect({ values: { MW0: 7 }, faults: { rack: 1, slot: 3 } });

    expect(await adapter.read([SPEED])).toEqual([{ raw: 7 }]);
});

test.each([
    ['drops the socket', false],
    ['sends a disconnect request', true],
])('a wrong slot is named when the PLC %s', async (_habit, refusesWithDisconnect) => {
    const { adapter } = await setUp({ faults: { slot: 2, refusesWithDisconnect }, options: { rack: 0, slot: 1 } });

    await expect(adapter.connect()).rejects.toMatchObject({ code: 's7SlotRefused', details: { rack: 0, slot: 1 } });
});

test('a refused connection is not reported as a session that broke', async () => {
    const { adapter, breaks } = await setUp({ faults: { slot: 2 }, options: { rack: 0, slot: 1 } });

    await expect(adapter.connect()).rejects.toThrow();

    expect(breaks).toEqual([]);
});

test('a handshake that we end ourselves is not blamed on the slot', async () => {
    const { adapter, plc } = await setUp();
    plc.setSilent(true);
    const connecting = adapter.connect();
    await eventually(() => expect(plc.openSessions()).toBe(1));

    adapter.reset();

    await expect(connecting).rejects.toMatchObject({ code: 'connectionLost' });
});

test('a LOGO! is reached by its TSAPs, and its V memory is DB1', async () => {
    const { adapter } = await connect({ values: { 'DB1.DBW2': 250 }, faults: { tsaps: LOGO_TSAPS, maxJobs: 1 } });

    expect(await adapter.read([{ address: 'VW2', dataType: 'int16' }])).toEqual([{ raw: 250 }]);
});

test('swapped TSAPs are named', async () => {
    const options = { localTsap: 0x0200, remoteTsap: 0x0100 };
    const { adapter } = await setUp({ faults: { tsaps: LOGO_TSAPS }, options });

    await expect(adapter.connect()).rejects.toThrow('local TSAP 0x0200 and remote TSAP 0x0100');
});

test('messages larger than the agreed TPDU go in fragments, both ways', async () => {
    const { adapter, plc, write } = await connect({ faults: { pduBytes: 480, tpduBytes: 128 } });
    const tag = { address: 'DB1.DBB0', dataType: 'string', length: 254 };
    const text = '0123456789'.repeat(25);
    plc.setRaw(tag, '');

    await write(tag, text);

    expect(await adapter.read([tag])).toEqual([{ raw: text }]);
});

test('the empty fragments of older CPUs are passed over', async () => {
    const { adapter } = await connect({ values: { MW0: 7 }, faults: { sendsFastAcknowledge: true } });

    expect(await adapter.read([SPEED])).toEqual([{ raw: 7 }]);
});

test('the check reads a PLC that has no data block', async () => {
    const { adapter, plc } = await connect();

    await adapter.check();

    expect(plc.reads).toMatchObject([[{ name: 'M', start: 0, size: 1 }]]);
});

test('the check passes on a server that has no bit memory', async () => {
    const { adapter, plc } = await connect();
    plc.memory.delete('M');

    await expect(adapter.check()).resolves.toBeUndefined();
});

test('with PUT/GET off, the check names the setting', async () => {
    const { adapter } = await connect({ faults: { isPutGetOff: true } });

    await expect(adapter.check()).rejects.toThrow(/TIA Portal.*PUT\/GET/);
});

test('with PUT/GET off, the link shows that error and will try again', async () => {
    const { startLink } = await setUp({ faults: { isPutGetOff: true } });

    const link = await startLink({ tags: [SPEED] });

    await eventually(() =>
        expect(link.status).toMatchObject({ state: 'error', error: { code: 's7PutGetOff' }, retryAt: 1000 }),
    );
});
