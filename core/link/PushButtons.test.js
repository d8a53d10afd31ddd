import { startPanel } from '@lineside/test/support/panelOnManualClock.js';
import { wireError } from '../protocols/shared/errors.js';

function start(more) {
    return startPanel({
        tags: [{ name: 'Motor', address: '00001', writable: true }],
        elements: [
            { kind: 'pushButton', label: 'Start', tagId: 'Motor', action: 'pulse' },
            { kind: 'pushButton', label: 'Latch', tagId: 'Motor', action: 'set' },
            { kind: 'pushButton', label: 'Jog', tagId: 'Motor', action: 'hold' },
        ],
        memory: { Motor: false },
        ...more,
    });
}

async function startHolding() {
    const panel = await start();
    panel.connection.press('Jog');
    await panel.clock.advance(100);
    return panel;
}

function rawsWritten(plc) {
    return plc.writes.map((write) => write.raw);
}

test('a pulse goes off 300 ms after its "on" was acknowledged', async () => {
    const { connection, plc, clock } = await start();

    connection.press('Start');
    await clock.advance(5000);

    const [on, off] = plc.writes;
    expect(rawsWritten(plc)).toEqual([true, false]);
    expect(off.at - on.at).toBe(300 + plc.roundTripMs);
});

test('a set button writes "on" only', async () => {
    const { connection, plc, clock } = await start();

    connection.press('Latch');
    await clock.advance(5000);

    expect(rawsWritten(plc)).toEqual([true]);
});

test('a press is confirmed although the PLC clears the bit at once', async () => {
    const { connection, plc, clock } = await start();
    plc.ignoresWrites = true;

    const pressed = connection.press('Latch');
    await clock.advance(100);

    expect(await pressed).toMatchObject({ outcome: 'confirmed' });
});

test('a hold stays on until it is released', async () => {
    const { connection, plc, clock } = await startHolding();
    await clock.advance(5000);
    expect(plc.memory.Motor).toBe(true);

    connection.release('Jog');
    await clock.advance(100);

    expect(plc.memory.Motor).toBe(false);
});

test('a hold that is let go before its "on" left writes nothing', async () => {
    const { connection, plc, clock } = await start();

    connection.press('Jog');
    connection.release('Jog');
    await clock.advance(1000);

    expect(plc.writes).toEqual([]);
});

test('a release follows an "on" that is still on its way', async () => {
    const { connection, plc, clock } = await start();
    connection.press('Jog');
    await clock.advance(1);

    connection.release('Jog');
    await clock.advance(1000);

    expect(rawsWritten(plc)).toEqual([true, false]);
});

test('no "on" is sent unless its release could be stored first', async () => {
    const { connection, plc, store } = await start();
    store.isFull = true;

    expect(await connection.press('Jog')).toMatchObject({ outcome: 'refused', error: { code: 'storageFailed' } });
    expect(plc.writes).toEqual([]);
});

test('a press that the device turns down owes no release', async () => {
    const { connection, plc, clock, store } = await start();
    plc.writeError = wireError('typeMismatch', { deviceType: 'REAL', dataType: 'bool' });

    connection.press('Jog');
    await clock.advance(100);

    expect(store.owedReleases).toEqual([]);
});

test.each([
    ['press', (connection) => connection.press('Start')],
    ['write', (connection) => connection.write('Motor', true)],
])('a held tag refuses another %s', async (_what, act) => {
    const { connection } = await startHolding();

    expect(await act(connection)).toMatchObject({ outcome: 'refused', error: { code: 'buttonBusy' } });
});

test('leaving the foreground releases a hold before the socket closes', async () => {
    const { connection, plc, clock } = await startHolding();

    connection.stop();
    await clock.advance(100);

    expect(plc.memory.Motor).toBe(false);
    expect(connection.status.state).toBe('offline');
});

test('a hold whose link dropped is released on reconnect', async () => {
    const { plc, clock } = await startHolding();

    plc.dropConnection();
    await clock.advance(5000);

    expect(rawsWritten(plc)).toEqual([true, false]);
});

test('an "on" that was never answered is released on reconnect', async () => {
    const { connection, plc, clock } = await start();
    plc.isSilent = true;
    connection.press('Start');
    await clock.advance(2500);

    plc.isSilent = false;
    await clock.advance(5000);

    expect(rawsWritten(plc)).toEqual([false]);
});

test('a release that the device turns down is tried again', async () => {
    const { connection, plc, clock } = await startHolding();
    plc.writeError = wireError('writeNotSent');
    connection.release('Jog');
    await clock.advance(100);

    plc.writeError = null;
    await clock.advance(1000);

    expect(plc.memory.Motor).toBe(false);
});

test('an owed release shows in the status until it lands', async () => {
    const { connection, plc, clock } = await startHolding();

    plc.dropConnection();
    await clock.advance(100);
    expect(connection.status.owedReleases).toEqual([{ tagId: 'Motor', label: 'Jog' }]);
    await clock.advance(1000);
    expect(connection.status.owedReleases).toEqual([]);
});

test('a release owed at a crash is sent after the restart, though the project has lost its tag', async () => {
    const { store } = await startHolding();

    const { plc } = await startPanel({ store, memory: { Motor: true, Temperature: 0 } });

    expect(plc.memory.Motor).toBe(false);
    expect(store.owedReleases).toEqual([]);
});
