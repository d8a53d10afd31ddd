import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { In, LessThan, LessThanOrEqual, Not } from 'typeorm';
import { batchesOf } from '../database/batches.js';
import { DatabaseService } from '../database/database.service.js';
import { PLATFORM } from '../tokens.js';
import { AuditEntry } from './audit-entry.entity.js';

export const ENTRIES_KEPT = 200000;
export const REFUSALS_KEPT = 20000;
const ENTRIES_BETWEEN_PRUNES = 1000;
const NEWEST_FIRST = { number: 'DESC' };

async function keepNewest(manager, where, count) {
    const query = { select: { number: true }, where, order: NEWEST_FIRST, skip: count, take: 1 };
    const [newestToGo] = await manager.find(AuditEntry, query);
    if (newestToGo) {
        await manager.delete(AuditEntry, { ...where, number: LessThanOrEqual(newestToGo.number) });
    }
}

/** Refusals have a limit of their own, so that a stream of them cannot push real writes out of the log. */
async function prune(manager) {
    await keepNewest(manager, { outcome: 'refused' }, REFUSALS_KEPT);
    await keepNewest(manager, { outcome: Not(In(['refused', 'pending'])) }, ENTRIES_KEPT);
}

/** The audit log. A command is entered before it is carried out, so that a crash can lose only its outcome. */
@Injectable()
@Dependencies(PLATFORM, DatabaseService)
export class AuditService {
    #logger = new Logger('Audit');
    #clock;
    #database;
    #entriesSincePrune = 0;

    constructor(platform, database) {
        this.#clock = platform.clock;
        this.#database = database;
    }

    onModuleInit() {
        const unknown = { outcome: 'unknown', reason: 'The gateway stopped before it knew the outcome.' };
        return this.#database.transaction(async (manager) => {
            await manager.update(AuditEntry, { outcome: 'pending' }, unknown);
            await prune(manager);
        });
    }

    /** Resolves with the entries' numbers once they are on the disk. If it rejects, the command must not go ahead. */
    async begin(entries) {
        try {
            return await this.#add(entries.map((entry) => ({ ...entry, outcome: 'pending' })));
        } catch (error) {
            this.#logger.error(`A command was refused, as its entry could not be stored: ${error.message}`);
            throw error;
        }
    }

    finish(numbers, { outcome, error }) {
        const fields = { outcome, reason: error?.message ?? null };
        return this.#database
            .transaction((manager) => manager.update(AuditEntry, { number: In(numbers) }, fields))
            .catch((cause) => this.#logger.error(`An outcome could not be stored: ${cause.message}`));
    }

    /** Enters what has happened already, and that a full disk must not hold up. */
    note(entry) {
        return this.#add([entry]).catch((cause) => this.#logger.error(`An entry was not stored: ${cause.message}`));
    }

    /** The Manager page has no accounts, so it cannot name a person. */
    noteFromManager(entry) {
        return this.note({ ...entry, person: 'Manager page', outcome: 'done' });
    }

    /** Up to `count` entries, newest first, from below the number `before` if that is given. */
    page({ before, count }) {
        const query = { where: before ? { number: LessThan(before) } : {}, order: NEWEST_FIRST, take: count };
        return this.#database.transaction((manager) => manager.find(AuditEntry, query));
    }

    #add(entries) {
        const at = this.#clock.wallNow();
        return this.#database.transaction(async (manager) => {
            const last = (await manager.maximum(AuditEntry, 'number')) ?? 0;
            const rows = entries.map((entry, index) => ({ ...entry, at, number: last + 1 + index }));
            if (this.#entriesSincePrune >= ENTRIES_BETWEEN_PRUNES) {
                this.#entriesSincePrune = 0;
                await prune(manager);
            }
            this.#entriesSincePrune += rows.length;
            for (const batch of batchesOf(rows)) {
                await manager.insert(AuditEntry, batch);
            }
            return rows.map((row) => row.number);
        });
    }
}
