import { createPanel, startPanel } from '@lineside/test/support/panelOnManualClock.js';
import { wireError } from '../protocols/shared/errors.js';

const WRONG_TYPE = wireError('typeMismatch', { deviceType: 'REAL', dataType: 'int16' });
const TREND = [{ kind: 'trend', tagId: 'Level' }];

function parts(more) {
    return {
        tags: [
            { name: 'Temperature', address: '40001', scale: 0.1 },
            { name: 'Level', address: '40002' },
            { name: 'Flow', address: '40003', dataType: 'float32' },
            { name: 'Total', address: '40005', dataType: 'int64' },
        ],
        memory: { Temperature: 250, Level: 40, Flow: 1.5, Total: 7 },
        ...more,
    };
}

async function tagsPolled({ watched, ...more }) {
    const { connection, plc, clock } = createPanel(parts(more));
    connection.watch(watched);
    await connection.start();
    await clock.advance(100);
    return plc.reads.at(-1).sort();
}

test('a value is scaled', async () => {
    const { connection } = await startPanel(parts());

    expect(connection.tagValueOf('Temperature')).toMatchObject({ raw: 250, value: 25, quality: 'good' });
});

test('the watched, alarm and trend tags are polled', async () => {
    const alarms = [{ tagId: 'Flow', condition: 'gt', threshold: 9, text: 'High flow' }];

    expect(await tagsPolled({ watched: ['Total'], elements: TREND, alarms })).toEqual(['Flow', 'Level', 'Total']);
});

test('with nothing to watch, the first tag is polled', async () => {
    expect(await tagsPolled({ watched: [] })).toEqual(['Temperature']);
});

test('a tag is polled until its last watcher leaves', async () => {
    const { connection, plc, clock } = createPanel(parts());
    const leave = connection.watch(['Level', 'Flow']);
    connection.watch(['Level']);
    await connection.start();

    leave();
    await clock.advance(600);

    expect(plc.reads.at(-1)).toEqual(['Level']);
});

test('a newly watched tag is read without waiting for the interval', async () => {
    const { connection, clock } = createPanel(parts({ pollMs: 10000 }));
    await connection.start();
    await clock.advance(100);

    connection.watch(['Level']);
    await clock.advance(20);

    expect(connection.tagValueOf('Level').quality).toBe('good');
});

test('only the values that changed are reported', async () => {
    const { connection, plc, clock } = await startPanel(parts());
    const reported = [];
    connection.on('values', (changed) => reported.push(...changed));

    plc.memory.Level = 41;
    await clock.advance(5000);

    expect(reported).toMatchObject([{ tagId: 'Level', value: 41 }]);
});

test('on a silent socket a value turns stale just before its read is three intervals old', async () => {
    const { connection, plc, clock } = await startPanel(parts({ pollMs: 200 }));
    plc.isSilent = true;

    await clock.advance(580 - clock.now());
    expect(connection.tagValueOf('Level').quality).toBe('good');
    await clock.advance(10);
    expect(connection.tagValueOf('Level').quality).toBe('stale');
});

test('a stale value keeps its number and the time of its last read', async () => {
    const { connection, plc, clock } = await startPanel(parts());
    await clock.advance(60000);

    plc.dropConnection();

    expect(connection.tagValueOf('Level')).toMatchObject({
        value: 40,
        quality: 'stale',
        timestamp: clock.wallNow() - 100,
    });
});

test('after a wake, values are stale until they are read', async () => {
    const { connection } = await startPanel(parts());

    connection.start();

    expect(connection.tagValueOf('Level').quality).toBe('stale');
});

test('a shorter interval takes effect at once', async () => {
    const { connection, plc, clock } = await startPanel(parts({ pollMs: 10000 }));
    plc.reads.length = 0;

    connection.setPollMs(100);
    await clock.advance(450);

    expect(plc.reads).toHaveLength(5);
});

test('a cycle longer than the interval shows in the status', async () => {
    const { connection, plc, clock } = await startPanel(parts());

    plc.roundTripMs = 700;
    await clock.advance(2000);

    expect(connection.status).toMatchObject({ state: 'online', slowCycleMs: 700 });
});

test('a value that is already too old when it arrives is never shown as good', async () => {
    const { connection, plc, clock } = createPanel(parts({ pollMs: 100 }));
    const qualities = new Set();
    connection.on('values', ([tagValue]) => qualities.add(tagValue.quality));
    plc.roundTripMs = 400;

    await connection.start();
    await clock.advance(2000);

    expect([...qualities]).toEqual(['stale']);
});

test.each([
    ['an error from the device', 'Level', WRONG_TYPE, 'typeMismatch'],
    ['NaN', 'Flow', NaN, 'valueNotFinite'],
    ['an int64 that a Number cannot hold', 'Total', 2 ** 53, 'valueNotExact'],
])('%s makes a tag bad, with no value', async (_what, name, held, code) => {
    const { connection, plc, clock } = await startPanel(parts());

    plc.memory[name] = held;
    await clock.advance(500);

    expect(connection.tagValueOf(name)).toMatchObject({ quality: 'bad', value: null, error: { code } });
});

test('a tag that is bad for a minute leaves a gap in its trend', async () => {
    const { connection, plc, clock } = await startPanel(parts({ elements: TREND }));
    await clock.advance(5000);

    plc.memory.Level = WRONG_TYPE;
    await clock.advance(60000);
    plc.memory.Level = 50;
    await clock.advance(5000);

    expect(connection.trendOf('Level').map((sample) => sample.value)).toEqual([40, 40, null, null, 50, 50]);
});

test('time in the background leaves a gap in a trend', async () => {
    const { connection, clock } = await startPanel(parts({ elements: TREND }));

    await connection.stop();
    await clock.advance(60000);
    await connection.start();
    await clock.advance(100);

    expect(connection.trendOf('Level').map((sample) => sample.value)).toEqual([40, null, null, 40]);
});

test('a trend holds the last ten minutes', async () => {
    const { connection, clock } = await startPanel(parts({ elements: TREND, pollMs: 10000 }));

    await clock.advance(15 * 60000);

    expect(connection.trendOf('Level')[0]).toEqual({ t: clock.wallNow() - 10 * 60000, value: 40 });
});
