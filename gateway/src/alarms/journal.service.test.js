import { cp } from 'node:fs/promises';
import { HISTORY_LIMIT, newEvent } from '@lineside/core/alarms/alarmEvents.js';
import { acknowledged, cleared, raisedAgain } from '@lineside/core/alarms/alarmStates.js';
import { AlarmMirror } from '@lineside/core/remote/AlarmMirror.js';
import { createMirrorStore } from '@lineside/test/support/gateway/headlessPhone.js';
import { useDatabases } from '@lineside/test/support/gateway/useDatabases.js';
import { JournalService } from './journal.service.js';
import { OutboxService } from './outbox.service.js';

const databases = useDatabases();

const eventOf = (id, fields) => newEvent({ id, severity: 'critical', text: id, ...fields });
const manyOf = (length, state) => Array.from({ length }, (_, index) => eventOf(`${state} ${index}`, { state }));
const statesIn = (store) => Object.fromEntries([...store.events.values()].map(({ id, state }) => [id, state]));

async function startJournal(folder) {
    await databases.closeAll();
    const { database } = await databases.open(folder);
    const outbox = new OutboxService(database);
    const journal = new JournalService(database, outbox);
    await journal.onModuleInit();
    return { journal, outbox };
}

/** Runs a phone's mirror against the journal until it has caught up. */
function catchUp(journal, store = createMirrorStore()) {
    return new Promise((resolve) => {
        const channel = { isOpen: true, request: ({ cursor }) => journal.pageAfter(cursor) };
        function onStatus({ hasCaughtUp }) {
            if (hasCaughtUp) {
                channel.isOpen = false;
                resolve(store);
            }
        }
        store.transactions = [];
        new AlarmMirror({ store, onStored: () => null, onStatus }).follow(channel);
    });
}

test('a new phone gets the whole journal, a page at a time', async () => {
    const { journal } = await startJournal();
    const events = manyOf(120, 'activeUnacked');
    await journal.save(events);

    const store = await catchUp(journal);

    expect(store.transactions.map((page) => page.length)).toEqual([50, 50, 20]);
    expect([...store.events.values()]).toEqual(events);
});

test('after a restart of the gateway, a phone still gets only what it missed', async () => {
    const before = await startJournal();
    await before.journal.save([eventOf('seen')]);
    const store = await catchUp(before.journal);
    await before.journal.save([eventOf('missed')]);

    await catchUp((await startJournal()).journal, store);

    expect(store.transactions).toEqual([[eventOf('missed')]]);
});

test('the cap drops the oldest closed events only', async () => {
    const { journal } = await startJournal();

    await journal.save([eventOf('old but open'), ...manyOf(HISTORY_LIMIT, 'closed')]);

    const kept = await journal.load(['old but open', 'closed 0', 'closed 1']);
    expect(kept.map(({ id }) => id).sort()).toEqual(['closed 1', 'old but open']);
});

test('5,000 open events are all kept', async () => {
    const { journal } = await startJournal();

    await journal.save(manyOf(5000, 'activeUnacked'));

    expect(await journal.loadOpen()).toHaveLength(5000);
});

test('an event that was closed and pruned while a phone was away does not stay open on it', async () => {
    const { journal } = await startJournal();
    await journal.save([eventOf('ended'), eventOf('still open')]);
    const store = await catchUp(journal);

    await journal.save([eventOf('ended', { state: 'closed' }), ...manyOf(HISTORY_LIMIT, 'closed')]);
    await catchUp(journal, store);

    expect(statesIn(store)).toMatchObject({ ended: 'closed', 'still open': 'activeUnacked' });
});

test('a phone starts over with a journal that was replaced', async () => {
    const old = await startJournal('old');
    await old.journal.save([eventOf('of the old journal')]);
    const store = await catchUp(old.journal);
    const { journal } = await startJournal('new');

    await journal.save([eventOf('of the new journal')]);
    await catchUp(journal, store);

    expect(statesIn(store)).toEqual({ 'of the old journal': 'closed', 'of the new journal': 'activeUnacked' });
});

test('a phone misses nothing when a restored backup uses its change numbers again', async () => {
    await startJournal('live');
    await databases.closeAll();
    await cp(databases.folderOf('live'), databases.folderOf('backup'), { recursive: true });
    const live = await startJournal('live');
    await live.journal.save([eventOf('after the backup')]);
    const store = await catchUp(live.journal);

    const { journal } = await startJournal('backup');
    await journal.save([eventOf('first'), eventOf('second')]);
    await catchUp(journal, store);

    expect(statesIn(store)).toEqual({ 'after the backup': 'closed', first: 'activeUnacked', second: 'activeUnacked' });
});

test('an alarm that chatters makes one notice, and one more when it is acknowledged', async () => {
    const { journal, outbox } = await startJournal();
    let event = eventOf('chattering');
    await journal.save([event]);

    for (const change of [cleared, raisedAgain, cleared, raisedAgain, acknowledged, cleared]) {
        event = change(event);
        await journal.save([event]);
    }

    expect((await outbox.oldest()).map((notice) => notice.isAcknowledged)).toEqual([false, true]);
});

test('an info alarm makes no notice', async () => {
    const { journal, outbox } = await startJournal();

    await journal.save([eventOf('for the record', { severity: 'info' })]);

    expect(await outbox.count()).toBe(0);
});
