import { startPanel } from '@lineside/test/support/panelOnManualClock.js';
import { wireError } from '../protocols/shared/errors.js';

function start(more) {
    return startPanel({
        tags: [
            { name: 'Speed', address: '40001', writable: true },
            { name: 'Gain', address: '40002', writable: true, scale: 0.01 },
            { name: 'Target', address: '40003', writable: true, dataType: 'float32' },
            { name: 'Level', address: '30001', writable: true },
        ],
        memory: { Speed: 10, Gain: 100, Target: 1, Level: 5 },
        ...more,
    });
}

async function outcomeOf({ connection, clock }, tagId, value) {
    let outcome = 'still pending after 2 s';
    connection.write(tagId, value).then((result) => (outcome = result));
    await clock.advance(2000);
    return outcome;
}

test('a write is confirmed once a read shows it', async () => {
    const { connection, clock } = await start();
    const shownWhenConfirmed = connection.write('Speed', 20).then(({ outcome }) => ({
        outcome,
        value: connection.tagValueOf('Speed').value,
    }));

    await clock.advance(25);

    expect(await shownWhenConfirmed).toEqual({ outcome: 'confirmed', value: 20 });
});

test('a float32 that cannot hold the typed number exactly still confirms', async () => {
    expect(await outcomeOf(await start(), 'Target', 21.3)).toMatchObject({ outcome: 'confirmed' });
});

test('a write that takes effect late but in time is confirmed', async () => {
    const panel = await start();
    panel.plc.ignoresWrites = true;
    panel.clock.setTimeout(() => (panel.plc.memory.Speed = 20), 1500);

    expect(await outcomeOf(panel, 'Speed', 20)).toMatchObject({ outcome: 'confirmed' });
});

test('a write that the device ignores is not confirmed, and says what the device holds', async () => {
    const panel = await start();
    panel.plc.ignoresWrites = true;

    expect(await outcomeOf(panel, 'Speed', 20)).toMatchObject({
        outcome: 'notConfirmed',
        error: { code: 'writeNotHeld', details: { value: 10 } },
    });
});

test('a write that is not confirmed is never sent again', async () => {
    const panel = await start();
    panel.plc.ignoresWrites = true;

    await outcomeOf(panel, 'Speed', 20);
    panel.plc.dropConnection();
    await panel.clock.advance(60000);

    expect(panel.plc.writes).toHaveLength(1);
});

test('an unanswered write may have been applied', async () => {
    const panel = await start();
    panel.plc.isSilent = true;

    expect(await outcomeOf(panel, 'Speed', 20)).toMatchObject({
        outcome: 'notConfirmed',
        error: { code: 'writeUnanswered' },
    });
});

test('an unanswered write resets its socket at the deadline', async () => {
    const panel = await start({ pollMs: 10000 });
    panel.plc.isSilent = true;

    await outcomeOf(panel, 'Speed', 20);

    expect(panel.plc.endings).toEqual(['reset']);
});

test('leaving the foreground resets a socket with an unanswered write at once', async () => {
    const { connection, plc } = await start();
    plc.isSilent = true;
    connection.write('Speed', 20);

    connection.stop();

    expect(plc.endings).toEqual(['reset']);
});

test('a tap while the link is down writes nothing when it returns', async () => {
    const panel = await start();
    panel.plc.dropConnection();

    expect(await outcomeOf(panel, 'Speed', 20)).toMatchObject({ outcome: 'refused', error: { code: 'offline' } });
    expect(panel.connection.status.state).toBe('online');
    expect(panel.plc.writes).toEqual([]);
});

test('a stale value refuses a write', async () => {
    const panel = await start({ pollMs: 100 });
    panel.plc.isSilent = true;
    await panel.clock.advance(400);

    expect(await outcomeOf(panel, 'Speed', 20)).toMatchObject({ outcome: 'refused', error: { code: 'valueNotFresh' } });
});

test.each([
    ['does not fit its type after scaling', 'Gain', 400, 'doesNotFit'],
    ['is not a number', 'Speed', NaN, 'notANumber'],
    ['goes to an input register', 'Level', 1, 'areaReadOnly'],
])('a write that %s is refused', async (_why, tagId, value, code) => {
    const panel = await start();

    expect(await outcomeOf(panel, tagId, value)).toMatchObject({ outcome: 'refused', error: { code } });
    expect(panel.plc.writes).toEqual([]);
});

test('a write that the device turns down is refused with its reason, and the link stays up', async () => {
    const panel = await start();
    panel.plc.writeError = wireError('typeMismatch', { deviceType: 'REAL', dataType: 'int16' });

    expect(await outcomeOf(panel, 'Speed', 20)).toMatchObject({ outcome: 'refused', error: { code: 'typeMismatch' } });
    expect(panel.plc.endings).toEqual([]);
});
