import { Dependencies, Injectable } from '@nestjs/common';
import { EntityManager, IsNull, Not } from 'typeorm';
import { CLOCK } from '../common/providers.js';
import { RoundsService } from '../common/rounds.service.js';
import { dateAgo, MINUTE_MS } from '../common/time.js';
import { Gateway } from '../gateways/gateways.entities.js';
import { PushQueueService } from '../push/push-queue.service.js';

const UNREACHABLE_AFTER_MS = MINUTE_MS;
const CHECK_EVERY_MS = 1000;

function faultIn({ isProjectFailing, isStorageFailing }) {
    if (isProjectFailing) {
        return 'projectFailing';
    }
    return isStorageFailing ? 'storageFailing' : null;
}

/**
 * Pushes once for each fault that keeps a gateway's alarms from its members, and once when it is back: none may look
 * like a quiet night. A fault is `unreachable`, `projectFailing` or `storageFailing`, which is also its push's kind.
 */
@Injectable()
@Dependencies(EntityManager, CLOCK, RoundsService, PushQueueService)
export class SilenceService {
    #silentSince = new Map();
    #faults = new Map();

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

    noteHeartbeat(gatewayId, heartbeat) {
        this.#faults.set(gatewayId, faultIn(heartbeat));
    }

    /** Null if it has none. After a restart of the server, the reported one stands until more is known. */
    faultOf({ id, reportedFault }) {
        return this.#faults.has(id) ? this.#faults.get(id) : reportedFault;
    }

    async #checkAll() {
        try {
            const enrolled = { select: { id: true, reportedFault: true }, where: { tokenHash: Not(IsNull()) } };
            for (const gateway of await this.db.find(Gateway, enrolled)) {
                await this.#check(gateway);
            }
        } catch (error) {
            // No gateway can connect while the database is down, so each gets a new minute once it is back.
            this.#silentSince.clear();
            throw error;
        }
    }

    async #check(gateway) {
        const { id, reportedFault } = gateway;
        if (!this.#silentSince.has(id)) {
            this.#silentSince.set(id, this.clock.now());
        }
        if (this.clock.now() - this.#silentSince.get(id) >= UNREACHABLE_AFTER_MS) {
            this.#faults.set(id, 'unreachable');
        }
        const fault = this.faultOf(gateway);
        if (fault !== reportedFault) {
            await this.#report(id, fault);
        }
    }

    #report(id, fault) {
        const unreachableSince = fault === 'unreachable' ? dateAgo(this.clock, UNREACHABLE_AFTER_MS) : null;
        return this.db.transaction(async (transaction) => {
            await transaction.update(Gateway, { id }, { reportedFault: fault, unreachableSince });
            await this.queue.addForGateway(id, { kind: fault ?? 'back' }, transaction);
        });
    }
}
