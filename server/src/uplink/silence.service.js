import { Dependencies, Injectable } from '@nestjs/common';
import { EntityManager, IsNull, Not } from 'typeorm';
import { CLOCK } from '../common/providers.js';
import { RoundsService } from '../common/rounds.service.js';
import { dateAgo, dateNow, MINUTE_MS } from '../common/time.js';
import { Gateway } from '../gateways/gateways.entities.js';
import { PushQueueService } from '../push/push-queue.service.js';

const UNREACHABLE_AFTER_MS = MINUTE_MS;
const CHECK_EVERY_MS = 1000;

/**
 * Pushes once when a gateway falls silent or cannot store its alarms, and once when it is back: neither may look like
 * a quiet night.
 */
@Injectable()
@Dependencies(EntityManager, CLOCK, RoundsService, PushQueueService)
export class SilenceService {
    #heardAt = new Map();
    #watchedSince = new Map();
    #isStorageFailing = new Map();

    constructor(db, clock, rounds, queue) {
        this.db = db;
        this.clock = clock;
        this.rounds = rounds;
        this.queue = queue;
    }

    onModuleInit() {
        this.rounds.repeat('Watching for silent gateways', CHECK_EVERY_MS, () => this.#checkAll());
    }

    noteHeard(gatewayId) {
        this.#heardAt.set(gatewayId, this.clock.now());
    }

    noteStorage(gatewayId, isFailing) {
        this.#isStorageFailing.set(gatewayId, isFailing);
    }

    /** Undefined until the gateway's first heartbeat since the server started. */
    isStorageFailing(gatewayId) {
        return this.#isStorageFailing.get(gatewayId);
    }

    async #checkAll() {
        try {
            const enrolled = { select: { id: true, unreachableSince: true }, where: { tokenHash: Not(IsNull()) } };
            for (const gateway of await this.db.find(Gateway, enrolled)) {
                await this.#check(gateway);
            }
        } catch (error) {
            // No gateway can connect while the database is down, so each gets a new minute once it is back.
            this.#watchedSince.clear();
            throw error;
        }
    }

    async #check({ id, unreachableSince }) {
        if (!this.#watchedSince.has(id)) {
            this.#watchedSince.set(id, this.clock.now());
        }
        const heardAt = this.#heardAt.get(id) ?? -Infinity;
        const silentSince = Math.max(heardAt, this.#watchedSince.get(id));
        const cutOff = this.clock.now() - UNREACHABLE_AFTER_MS;
        const isStorageFailing = this.isStorageFailing(id);
        if (unreachableSince) {
            if (heardAt > cutOff && isStorageFailing === false) {
                await this.#report(id, 'back', null);
            }
        } else if (silentSince <= cutOff) {
            await this.#report(id, 'unreachable', dateAgo(this.clock, UNREACHABLE_AFTER_MS));
        } else if (isStorageFailing) {
            await this.#report(id, 'storageFailing', dateNow(this.clock));
        }
    }

    #report(id, kind, unreachableSince) {
        return this.db.transaction(async (transaction) => {
            await transaction.update(Gateway, { id }, { unreachableSince });
            await this.queue.addForGateway(id, { kind }, transaction);
        });
    }
}
