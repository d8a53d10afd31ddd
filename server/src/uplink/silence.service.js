import { Dependencies, Injectable } from '@nestjs/common';
import { EntityManager, IsNull, Not } from 'typeorm';
import { CLOCK } from '../common/providers.js';
import { RoundsService } from '../common/rounds.service.js';
import { dateAgo, MINUTE_MS } from '../common/time.js';
import { Gateway } from '../gateways/gateways.entities.js';
import { PushQueueService } from '../push/push-queue.service.js';

const UNREACHABLE_AFTER_MS = MINUTE_MS;
const CHECK_EVERY_MS = 1000;

/** Pushes once when a gateway falls silent and once when it is back: a dead gateway is not a quiet night. */
@Injectable()
@Dependencies(EntityManager, CLOCK, RoundsService, PushQueueService)
export class SilenceService {
    #heardAt = new Map();
    #firstSeenAt = new Map();
    #databaseFailedAt = -Infinity;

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

    async #checkAll() {
        try {
            const enrolled = { select: { id: true, unreachableSince: true }, where: { tokenHash: Not(IsNull()) } };
            for (const gateway of await this.db.find(Gateway, enrolled)) {
                await this.#check(gateway);
            }
        } catch (error) {
            this.#databaseFailedAt = this.clock.now();
            throw error;
        }
    }

    async #check({ id, unreachableSince }) {
        if (!this.#firstSeenAt.has(id)) {
            this.#firstSeenAt.set(id, this.clock.now());
        }
        const heardAt = this.#heardAt.get(id);
        // No gateway can connect while the server or its database is down, so that time is not held against it.
        const silentSince = Math.max(heardAt ?? this.#firstSeenAt.get(id), this.#databaseFailedAt);
        const cutOff = this.clock.now() - UNREACHABLE_AFTER_MS;
        if (!unreachableSince && silentSince <= cutOff) {
            await this.#report(id, 'unreachable', dateAgo(this.clock, UNREACHABLE_AFTER_MS));
        } else if (unreachableSince && heardAt !== undefined && heardAt > cutOff) {
            await this.#report(id, 'back', null);
        }
    }

    #report(id, kind, unreachableSince) {
        return this.db.transaction(async (transaction) => {
            await transaction.update(Gateway, { id }, { unreachableSince });
            await this.queue.addForGateway(id, { kind }, transaction);
        });
    }
}
