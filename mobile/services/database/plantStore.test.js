import { HISTORY_LIMIT, newEvent } from '@lineside/core/alarms/alarmEvents.js';
import { createTestSqlite } from '@lineside/test/support/app/testSqlite.js';
import { deleteConnection, newConnection, saveConnection } from './connectionRows';
import { Database } from './Database';
import { createPlantStore } from './plantStore';

let database;
let store;

function events(count, state, firstAt = 0) {
    return Array.from({ length: count }, (_event, index) =>
        newEvent({ id: `${firstAt + index}`, state, raisedAt: firstAt + index }),
    );
}

async function addConnection(id) {
    await saveConnection(
        database,
        newConnection({ id, name: id, protocol: 'modbus', host: 'plc', port: 502, createdAt: 0 }),
    );
    return createPlantStore(database, id);
}

beforeEach(async () => {
    database = await Database.open(createTestSqlite().open);
    store = await addConnection('skid');
});

test('an event comes back as it was saved', async () => {
    const event = newEvent({
        id: 'a',
        text: 'Über 80 °C: "heiß"\n\\',
        raisedAt: 1.8e12,
        leadUp: [{ t: 1, value: 0.1 + 0.2 }],
    });

    await store.saveAlarms([event]);

    expect(await store.loadOpenAlarms()).toEqual([event]);
});

test('the history leaves out each lead-up until it is asked for', async () => {
    const leadUp = [{ t: 1, value: 79.5 }];

    await store.saveAlarms([newEvent({ id: 'a', raisedAt: 2, leadUp })]);

    expect((await store.loadAlarms())[0]).not.toHaveProperty('leadUp');
    expect(await store.loadLeadUp('a')).toEqual(leadUp);
});

test('an event that closes is the same event, and no longer open', async () => {
    await store.saveAlarms(events(1, 'activeUnacked'));

    await store.saveAlarms(events(1, 'closed'));

    expect(await store.loadOpenAlarms()).toEqual([]);
    expect(await store.loadAlarms()).toMatchObject([{ id: '0', state: 'closed' }]);
});

test('a batch of 500 is stored whole or not at all', async () => {
    const withoutTime = newEvent({ id: 'last' });

    await expect(store.saveAlarms([...events(499, 'activeUnacked'), withoutTime])).rejects.toMatchObject({
        code: 'SQLITE_CONSTRAINT_NOTNULL',
    });

    expect(await store.loadAlarms()).toEqual([]);
});

test('past the limit the oldest closed events go, and an older open one stays', async () => {
    await store.saveAlarms([...events(1, 'clearedUnacked'), ...events(HISTORY_LIMIT - 1, 'closed', 1)]);

    await store.saveAlarms(events(2, 'activeUnacked', HISTORY_LIMIT));

    const kept = await store.loadAlarms();
    expect(kept).toHaveLength(HISTORY_LIMIT);
    expect(kept.slice(-2).map(({ id }) => id)).toEqual(['3', '0']);
});

test('open events are kept beyond the limit', async () => {
    await store.saveAlarms(events(HISTORY_LIMIT + 5, 'activeAcked'));

    expect(await store.loadOpenAlarms()).toHaveLength(HISTORY_LIMIT + 5);
});

test('each connection has a limit of its own', async () => {
    const other = await addConnection('press');
    await other.saveAlarms(events(3, 'closed'));

    await store.saveAlarms(events(HISTORY_LIMIT + 5, 'closed'));

    expect(await other.loadAlarms()).toHaveLength(3);
});

test('owed releases are replaced as a list', async () => {
    await store.saveOwedReleases([{ label: 'Jog' }, { label: 'Horn' }]);

    await store.saveOwedReleases([{ label: 'Horn' }]);

    expect(await store.loadOwedReleases()).toEqual([{ label: 'Horn' }]);
});

test('saving a connection again keeps its alarms', async () => {
    await store.saveAlarms(events(1, 'closed'));

    await addConnection('skid');

    expect(await store.loadAlarms()).toHaveLength(1);
});

test('deleting a connection takes its alarms and owed releases', async () => {
    await store.saveAlarms(events(1, 'closed'));
    await store.saveOwedReleases([{ label: 'Jog' }]);

    await deleteConnection(database, 'skid');

    expect([await store.loadAlarms(), await store.loadOwedReleases()]).toEqual([[], []]);
});
