import { Dependencies, Injectable, Logger } from '@nestjs/common';
import PgBoss from 'pg-boss';
import { EntityManager } from 'typeorm';
import { SETTINGS } from '../common/providers.js';
import { POOL_TIMEOUTS } from '../database/options.js';
import { PushRegistration } from './push.entities.js';

const QUEUE = 'pushes';
const JOBS_PER_TAKE = 2000;

// A job that a crash left taken is free again after about this long. One round takes jobs, and it finishes them
// before it takes more, so a job that expires while it is being sent is still sent once.
const RECOVERY_SECONDS = 3;

// The delivery round paces the retries, and only the week's retention ends them.
const QUEUE_OPTIONS = {
    retryLimit: 1000000,
    retryDelay: 0,
    retentionMinutes: 7 * 24 * 60,
    expireInSeconds: RECOVERY_SECONDS,
};

/** Pushes on their way. A job's data is `{ registrationId, membershipId, push, refusals }`. */
@Injectable()
@Dependencies(EntityManager, SETTINGS)
export class PushQueueService {
    #logger = new Logger('PushQueue');
    #boss;

    constructor(db, settings) {
        this.db = db;
        this.settings = settings;
    }

    async onModuleInit() {
        this.#boss = new PgBoss({
            connectionString: this.settings.databaseUrl,
            ...POOL_TIMEOUTS,
            max: 2,
            schedule: false,
            maintenanceIntervalSeconds: RECOVERY_SECONDS,
        });
        this.#boss.on('error', (error) => this.#logger.warn(error.message));
        await this.#boss.start();
        await this.#boss.createQueue(QUEUE, QUEUE_OPTIONS);
    }

    onApplicationShutdown() {
        return this.#boss.stop();
    }

    /** Queues a push to every phone registered for the gateway, as part of the transaction that decided on it. */
    async addForGateway(gatewayId, push, transaction) {
        if (this.settings.push) {
            await this.add(
                await transaction.findBy(PushRegistration, { membership: { gatewayId } }),
                push,
                transaction,
            );
        }
    }

    add(registrations, push, db = this.db) {
        const jobs = registrations.map(({ id, membershipId }) => ({
            name: QUEUE,
            data: { registrationId: id, membershipId, push, refusals: 0 },
        }));
        const executeSql = async (text, values) => ({ rows: await db.query(text, values) });
        return this.#boss.insert(jobs, { db: { executeSql } });
    }

    addLater(data, delayMs) {
        return this.#boss.send(QUEUE, data, { startAfter: delayMs / 1000 });
    }

    /** Oldest first. Each must be finished or given back. */
    async take() {
        const jobs = await this.#boss.fetch(QUEUE, { batchSize: JOBS_PER_TAKE, includeMetadata: true });
        return jobs.toSorted((a, b) => a.createdOn - b.createdOn);
    }

    finish(jobIds) {
        return this.#boss.deleteJob(QUEUE, jobIds);
    }

    /** Passes over the jobs that are finished. */
    giveBack(jobIds) {
        return this.#boss.fail(QUEUE, jobIds);
    }
}
