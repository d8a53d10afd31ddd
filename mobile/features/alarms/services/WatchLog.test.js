import { createTestSqlite } from '@lineside/test/support/app/testSqlite.js';
import { createManualClock } from '@lineside/test/support/manualClock.js';
import { EventEmitter } from 'eventemitter3';
import { newConnection, saveConnection } from '../../../services/database/connectionRows';
import { Database } from '../../../services/database/Database';
import { WatchLog } from './WatchLog';

const HOUR_MS = 3600000;

let database;

/** One run of the app, which begins at wall time `startAt`. */
async function startRun({ startAt = 0, mode = 'direct' } = {}) {
    const clock = createManualClock();
    clock.wallNow = () => startAt + clock.now();
    const links = new EventEmitter();
    const watchLog = new WatchLog({ database, links, connections: { get: () => ({ mode }) }, clock });
    await watchLog.load();
    return {
        clock,
        stay(state, durationMs = 0) {
            links.emit('status', { state }, 'skid');
            return clock.advance(durationMs);
        },
        lastGap: () => watchLog.store.getState().skid ?? null,
    };
}

beforeEach(async () => {
    database = await Database.open(createTestSqlite().open);
    await saveConnection(
        database,
        newConnection({ id: 'skid', name: 'Skid', protocol: 's7', host: 'plc', port: 102, createdAt: 0 }),
    );
});

test('the time that a link was down is unwatched', async () => {
    const { stay, lastGap } = await startRun();

    await stay('online', HOUR_MS);
    await stay('connecting', 8000);
    await stay('online');

    expect(lastGap()).toEqual({ from: HOUR_MS, to: HOUR_MS + 8000 });
});

test('a reconnect of a moment does not count', async () => {
    const { stay, lastGap } = await startRun();

    await stay('online', HOUR_MS);
    await stay('connecting', 1000);
    await stay('online');

    expect(lastGap()).toBeNull();
});

test('after the app was killed, the period begins at most half a minute early', async () => {
    await (await startRun()).stay('online', 89000);

    const { stay, lastGap } = await startRun({ startAt: HOUR_MS });
    await stay('online');

    expect(lastGap()).toEqual({ from: 60000, to: HOUR_MS });
});

test('an app that was suspended before its link could stop was not watching', async () => {
    const { clock, stay, lastGap } = await startRun();
    await stay('online');

    clock.wallNow = () => HOUR_MS;
    await stay('connecting');

    expect(lastGap()).toEqual({ from: 0, to: HOUR_MS });
});

test('a gateway’s alarms are watched while the phone is away', async () => {
    const { stay, lastGap } = await startRun({ mode: 'remote' });

    await stay('online');
    await stay('offline', HOUR_MS);
    await stay('online');

    expect(lastGap()).toBeNull();
});
