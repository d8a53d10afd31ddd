import { createPanel, startPanel } from '@lineside/test/support/panelOnManualClock.js';
import { LinesideError } from '../errors.js';
import { wireError } from '../protocols/shared/errors.js';

const parts = () => ({ memory: { Temperature: 250 } });

async function startUnreachable(connectError = wireError('connectFailed')) {
    const panel = createPanel(parts());
    panel.plc.connectError = connectError;
    await panel.connection.start();
    await panel.clock.advance(0);
    return panel;
}

test('a link is connecting from its start, while its store is still being read', async () => {
    const { connection } = createPanel(parts());

    const starting = connection.start();

    expect(connection.status.state).toBe('connecting');
    await starting;
});

test('a link is not online until a read is answered', async () => {
    const { connection, plc, clock } = createPanel(parts());
    plc.isSilent = true;

    await connection.start();
    await clock.advance(500);

    expect(connection.status.state).toBe('connecting');
});

test('a link that never came online shows the error and its next try', async () => {
    const { connection } = await startUnreachable();

    expect(connection.status).toMatchObject({ state: 'error', error: { code: 'connectFailed' }, retryAt: 1000 });
});

test('a link that drops shows connecting with the cause', async () => {
    const { connection, plc } = await startPanel(parts());

    plc.dropConnection();

    expect(connection.status).toMatchObject({ state: 'connecting', error: { code: 'connectionLost' } });
});

test('retries come after 1, 2, 4, 8 and then every 30 seconds', async () => {
    const { plc, clock } = await startUnreachable();

    await clock.advance(110000);

    expect(plc.connectTimes).toEqual([0, 1000, 3000, 7000, 15000, 45000, 75000, 105000]);
});

test('a connect without a good read does not reset the backoff', async () => {
    const { connection, plc, clock } = createPanel(parts());
    plc.isSilent = true;

    await connection.start();
    await clock.advance(11000);

    expect(plc.connectTimes).toEqual([0, 2000, 5000, 10000]);
});

test('a good read resets the backoff', async () => {
    const { connection, plc, clock } = await startUnreachable();
    await clock.advance(4000);
    plc.connectError = null;
    await clock.advance(4000);

    plc.dropConnection();

    expect(connection.status.retryAt - clock.now()).toBe(1000);
});

test('an error that needs a person is not retried, even on a network change', async () => {
    const wrongPassword = new LinesideError({ code: 'wrongPassword', message: '', needsPerson: true });
    const { connection, plc, clock } = await startUnreachable(wrongPassword);

    connection.retryNow();
    await clock.advance(60000);

    expect(plc.connectTimes).toEqual([0]);
});

test('a network change cuts the backoff short', async () => {
    const { connection, plc, clock } = await startUnreachable();
    await clock.advance(16000);
    plc.connectError = null;

    connection.retryNow();
    await clock.advance(20);

    expect(connection.status.state).toBe('online');
});

test('a stopped link stays offline', async () => {
    const { connection, plc, clock } = await startUnreachable();

    await connection.stop();
    await clock.advance(60000);

    expect(connection.status.state).toBe('offline');
    expect(plc.connectTimes).toEqual([0]);
});

test('a start that follows a stop at once ends online', async () => {
    const { connection, clock } = await startPanel(parts());

    connection.stop();
    connection.start();
    await clock.advance(3000);

    expect(connection.status.state).toBe('online');
});

test('a stop that follows a start at once opens no socket', async () => {
    const { connection, plc, clock } = createPanel(parts());

    connection.start();
    connection.stop();
    await clock.advance(3000);

    expect(plc.connectTimes).toEqual([]);
});

test('a store that cannot be read is an error, not an empty alarm list', async () => {
    const { connection, store } = createPanel(parts());
    store.loadOpenAlarms = () => Promise.reject(new Error('Corrupt'));

    await connection.start();

    expect(connection.status).toMatchObject({ state: 'error', error: { code: 'storageUnreadable' } });
});
