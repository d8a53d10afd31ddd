import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { HISTORY_LIMIT } from '@lineside/core/alarms/alarmEvents.js';
import { Dependencies, Injectable } from '@nestjs/common';
import { In, LessThanOrEqual, MoreThan, Not } from 'typeorm';
import { batchesOf } from '../database/batches.js';
import { DatabaseService } from '../database/database.service.js';
import { loadValue, saveValue } from '../database/stored-value.entity.js';
import { JournalEntry } from './journal-entry.entity.js';
import { OutboxService } from './outbox.service.js';

const HEAD = 'journalHead';
const EMPTY_HEAD = { lastChange: 0, prunedThrough: 0, runs: [] };
const RUNS_KEPT = 100;
const EVENTS_PER_PAGE = 50;
const OPEN = { state: Not('closed') };

/** Drops the oldest closed events past the limit. Returns the highest change number that went, or 0. */
async function prune(manager) {
    const excess = (await manager.count(JournalEntry)) - HISTORY_LIMIT;
    if (excess <= 0) {
        return 0;
    }
    const query = { select: { change: true }, where: { state: 'closed' }, order: { change: 'ASC' }, take: excess };
    const through = (await manager.find(JournalEntry, query)).at(-1)?.change ?? 0;
    await manager.delete(JournalEntry, { state: 'closed', change: LessThanOrEqual(through) });
    return through;
}

/**
 * The alarm journal. Changes are numbered, and a phone's cursor `{ journalId, change }` says how far its copy goes.
 * Each run of the gateway has a journal id of its own, and the head lists how far each run got. So a cursor is not
 * mistaken for one of ours after the database was replaced, or restored from a backup whose numbers are used again.
 *
 * Event: `change`, once the change is on the disk.
 */
@Injectable()
@Dependencies(DatabaseService, OutboxService)
export class JournalService extends EventEmitter {
    #database;
    #outbox;
    #journalId = randomUUID();
    #lastChange = 0;
    #pagesUnderWay = new Map();

    constructor(database, outbox) {
        super();
        this.#database = database;
        this.#outbox = outbox;
    }

    /** Enters this run in the head. */
    onModuleInit() {
        return this.save([]);
    }

    async loadOpen() {
        const entries = await this.#database.transaction((manager) => manager.findBy(JournalEntry, OPEN));
        return entries.map((entry) => entry.event);
    }

    /** The events that the journal still has, of those with these ids. */
    async load(ids) {
        const entries = await this.#database.transaction((manager) => manager.findBy(JournalEntry, { id: In(ids) }));
        return entries.map((entry) => entry.event);
    }

    /** Stores the events and their notices for the server in one transaction. */
    async save(events) {
        this.#lastChange = await this.#database.transaction(async (manager) => {
            const head = (await loadValue(manager, HEAD)) ?? EMPTY_HEAD;
            let { lastChange } = head;
            for (const batch of batchesOf(events)) {
                await this.#saveBatch(manager, batch, lastChange + 1);
                lastChange += batch.length;
            }
            const prunedThrough = Math.max(head.prunedThrough, await prune(manager));
            const earlierRuns = head.runs.filter((run) => run.journalId !== this.#journalId);
            const runs = [...earlierRuns, { journalId: this.#journalId, lastChange }].slice(-RUNS_KEPT);
            await saveValue(manager, HEAD, { lastChange, prunedThrough, runs });
            return lastChange;
        });
        this.emit('change');
    }

    isNewest(cursor) {
        return cursor?.journalId === this.#journalId && cursor.change === this.#lastChange;
    }

    /** The fields of the `alarm` message that answers a cursor. Phones that ask together share one query. */
    pageAfter(cursor) {
        const key = JSON.stringify(cursor);
        if (!this.#pagesUnderWay.has(key)) {
            const page = this.#database
                .transaction((manager) => this.#readPage(manager, cursor))
                .finally(() => this.#pagesUnderWay.delete(key));
            this.#pagesUnderWay.set(key, page);
        }
        return this.#pagesUnderWay.get(key);
    }

    async #saveBatch(manager, events, firstChange) {
        const where = { id: In(events.map((event) => event.id)) };
        const before = await manager.find(JournalEntry, { select: { id: true, state: true }, where });
        await this.#outbox.add(manager, events, new Map(before.map((entry) => [entry.id, entry])));
        const entryOf = (event, index) => ({ id: event.id, change: firstChange + index, state: event.state, event });
        await manager.upsert(JournalEntry, events.map(entryOf), ['id']);
    }

    async #readPage(manager, cursor) {
        const { lastChange, prunedThrough, runs } = await loadValue(manager, HEAD);
        const isOurs = runs.some((run) => run.journalId === cursor?.journalId && cursor.change <= run.lastChange);
        const after = isOurs ? cursor.change : 0;
        const query = { where: { change: MoreThan(after) }, order: { change: 'ASC' }, take: EVENTS_PER_PAGE };
        const entries = await manager.find(JournalEntry, query);
        const change = entries.length === EVENTS_PER_PAGE ? entries.at(-1).change : lastChange;
        const mayHaveMissedAnEnd = !isOurs || after < prunedThrough;
        const open = mayHaveMissedAnEnd && (await manager.find(JournalEntry, { select: { id: true }, where: OPEN }));
        return {
            cursor: { journalId: this.#journalId, change },
            events: entries.map((entry) => entry.event),
            openIds: open ? open.map((entry) => entry.id) : null,
            hasMore: change < lastChange,
        };
    }
}
