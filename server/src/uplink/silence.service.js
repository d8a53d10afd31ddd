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
    #silentSince = new Map();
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
        this.#silentSince.set(gatewayId, this.clock.now());
    }

    noteStorage(gatewayId, isFailing) {
        this.#isStorageFailing.set(gatewayId, isFailing);
    }

    /** As its last heartbeat said. Undefined if none has come since the server started or the gateway fell silent. */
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
            this.#silentSince.clear();
            throw error;
        }
    }

    async #check({ id, unreachableSince }) {
        if (!this.#silentSince.has(id)) {
            this.#silentSince.set(id, this.clock.now());
        }
        if (unreachableSince) {
            if (this.isStorageFailing(id) === false) {
                await this.#report(id, 'back', null);
            }
        } else if (this.clock.now() - this.#silentSince.get(id) >= UNREACHABLE_AFTER_MS) {
            this.#isStorageFailing.delete(id);
            await this.#report(id, 'unreachable', dateAgo(this.clock, UNREACHABLE_AFTER_MS));
        } else if (this.isStorageFailing(id)) {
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
