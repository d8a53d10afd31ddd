import { startPanel } from '@lineside/test/support/panelOnManualClock.js';
import { wireError } from '../protocols/shared/errors.js';

const TAGS = [{ name: 'Temperature', address: '40001', dataType: 'float32', unit: '°C' }];
const TOO_HOT = { tagId: 'Temperature', condition: 'gt', threshold: 80, severity: 'critical', text: 'Too hot' };

async function start({ alarm, temperature = 20, ...more } = {}) {
    const memory = { Temperature: temperature };
    const panel = await startPanel({ tags: TAGS, alarms: [{ ...TOO_HOT, ...alarm }], memory, ...more });
    const events = () => [...panel.store.events.values()];
    return {
        ...panel,
        events,
        acknowledge: () => panel.connection.acknowledge(events().map((event) => event.id)),
        async poll(...values) {
            for (const value of values) {
                memory.Temperature = Math.fround(value);
                await panel.clock.advance(500);
            }
        },
    };
}

test.each([
    [[85], 'activeUnacked'],
    [[85, 'ack'], 'activeAcked'],
    [[85, 70], 'clearedUnacked'],
    [[85, 'ack', 70], 'closed'],
    [[85, 70, 'ack'], 'closed'],
])('%j leaves the event %s', async (steps, state) => {
    const { poll, acknowledge, events } = await start();

    for (const step of steps) {
        await (step === 'ack' ? acknowledge() : poll(step));
    }

    expect(events()).toMatchObject([{ state }]);
});

test.each([
    ['gt', 80, 80, 0],
    ['gt', 21.6, 21.6, 0],
    ['lt', 10, 10, 0],
    ['lt', 10, 9.9, 1],
    ['eq', 21.3, 21.3, 1],
    ['eq', 21.3, 21.4, 0],
])('%s %d at %d raises %d', async (condition, threshold, value, count) => {
    const { poll, events } = await start({ alarm: { condition, threshold } });

    await poll(value);

    expect(events()).toHaveLength(count);
});

test('a "true" alarm on a bit records 1 as its value', async () => {
    const tags = [{ name: 'Temperature', address: '10001' }];

    const { events } = await start({ tags, alarm: { condition: 'true' }, temperature: true });

    expect(events()).toMatchObject([{ state: 'activeUnacked', valueAtTrigger: 1 }]);
});

test('a value that swings around the limit for a minute is one event with a count', async () => {
    const { poll, events } = await start();

    await poll(...Array(60).fill([79.9, 80.1]).flat());

    expect(events()).toMatchObject([{ state: 'activeUnacked', count: 60 }]);
});

test('an alarm clears only beyond its deadband', async () => {
    const { poll, events } = await start({ alarm: { deadband: 2 } });

    await poll(85, 78.5);
    expect(events()).toMatchObject([{ state: 'activeUnacked' }]);
    await poll(78);
    expect(events()).toMatchObject([{ state: 'clearedUnacked' }]);
});

test.each([
    ['gt', 0.3, [1, 0.2], 'clearedUnacked'],
    ['lt', 0.2, [0, 0.3], 'clearedUnacked'],
    ['eq', 0.3, [0.3, 0.4], 'activeUnacked'],
])('%s %d with a deadband of 0.1 has its edge exactly there', async (condition, threshold, values, state) => {
    const { poll, events } = await start({ alarm: { condition, threshold, deadband: 0.1 } });

    await poll(...values);

    expect(events()).toMatchObject([{ state }]);
});

test('an alarm with a delay needs its condition to hold that long', async () => {
    const { poll, events } = await start({ alarm: { delayMs: 1000 } });

    await poll(85, 85, 70, 85, 85);
    expect(events()).toEqual([]);
    await poll(85);
    expect(events()).toHaveLength(1);
});

test('NaN does not clear an alarm', async () => {
    const { poll, events } = await start();

    await poll(85, NaN);

    expect(events()).toMatchObject([{ state: 'activeUnacked' }]);
});

test('a tag without a value raises no low alarm', async () => {
    const { poll, events } = await start({ alarm: { condition: 'lt', threshold: 10 } });

    await poll(NaN);

    expect(events()).toEqual([]);
});

test('a device too slow for live values still raises its alarms', async () => {
    const { poll, plc, events } = await start({ pollMs: 100 });
    plc.roundTripMs = 400;

    await poll(20, 85, 85);

    expect(events()).toMatchObject([{ text: 'Too hot' }]);
});

test('an event keeps the minute that led up to it', async () => {
    const { poll, clock, events } = await start();
    await clock.advance(120000);

    await poll(60, 85);

    const [{ leadUp, raisedAt }] = events();
    expect(leadUp.map((sample) => sample.value)).toEqual([20, 20, 60, 85]);
    expect(leadUp[0].t).toBe(raisedAt - 60000);
});

test('the first acknowledgement stands', async () => {
    const { acknowledge, clock, events } = await start({ temperature: 85 });
    const ackedAt = clock.wallNow();

    await acknowledge();
    await clock.advance(5000);
    await acknowledge();

    expect(events()).toMatchObject([{ ackedAt, ackedBy: 'Panel' }]);
});

test('an acknowledgement needs the link online', async () => {
    const { acknowledge, plc } = await start({ temperature: 85 });

    plc.dropConnection();

    await expect(acknowledge()).rejects.toMatchObject({ code: 'offline' });
});

test('a restart does not repeat an active alarm', async () => {
    const { store } = await start({ temperature: 85 });

    const { events } = await start({ store, temperature: 85 });

    expect(events()).toMatchObject([{ state: 'activeUnacked', count: 1 }]);
});

test('an event whose definition is gone clears, keeps its text, and closes once acknowledged', async () => {
    const { store } = await start({ temperature: 85 });

    const { events, acknowledge } = await start({ store, temperature: 85, alarms: [] });
    expect(events()).toMatchObject([{ state: 'clearedUnacked', text: 'Too hot' }]);
    await acknowledge();
    expect(events()).toMatchObject([{ state: 'closed' }]);
});

test('an alarm that returns after a project update has its new severity and text', async () => {
    const before = await start({ alarm: { severity: 'info' } });
    await before.poll(85, 70);
    const alarm = { id: 'Too hot', text: 'Stop the pump', severity: 'critical' };
    const { poll, events } = await start({ store: before.store, alarm });

    await poll(85);

    expect(events()).toMatchObject([{ state: 'activeUnacked', count: 2, severity: 'critical', text: 'Stop the pump' }]);
});

test('500 alarms raised in one poll are stored in one transaction', async () => {
    const alarms = Array.from({ length: 500 }, (_alarm, index) => ({ ...TOO_HOT, text: `Alarm ${index}` }));
    const { poll, store } = await start({ alarms });

    await poll(85);

    expect(store.transactions.map((events) => events.length)).toEqual([500]);
});

test('a change that cannot be stored is announced once it can', async () => {
    const { poll, connection, store } = await start();
    const announced = [];
    connection.on('alarms', (events) => announced.push(...events));

    store.isFull = true;
    await poll(85, 85, 85);
    expect(announced).toEqual([]);
    store.isFull = false;
    await poll(85, 85);
    expect(announced).toMatchObject([{ text: 'Too hot' }]);
});

test('the status says so while alarms cannot be stored', async () => {
    const { poll, connection, store } = await start();

    store.isFull = true;
    await poll(85);

    expect(connection.status.storageError).toMatchObject({ code: 'storageFailed' });
});

describe('an unreachable device', () => {
    async function startThenLose() {
        const panel = await start();
        panel.plc.connectError = wireError('connectFailed');
        panel.plc.dropConnection();
        return panel;
    }

    test('raises one alarm after ten seconds of trying', async () => {
        const { clock, events } = await startThenLose();

        await clock.advance(9999);
        expect(events()).toEqual([]);
        await clock.advance(120000);
        expect(events()).toMatchObject([{ text: 'No connection to PLC', count: 1 }]);
    });

    test('clears that alarm when it answers again', async () => {
        const { plc, clock, events } = await startThenLose();
        await clock.advance(10000);

        plc.connectError = null;
        await clock.advance(10000);

        expect(events()).toMatchObject([{ state: 'clearedUnacked' }]);
    });

    test('raises nothing while the link is stopped', async () => {
        const { connection, clock, events } = await startThenLose();

        await connection.stop();
        await clock.advance(60000);

        expect(events()).toEqual([]);
    });
});
