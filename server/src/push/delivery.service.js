import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { Any, EntityManager } from 'typeorm';
import { groupBy } from '../common/group-by.js';
import { SETTINGS } from '../common/providers.js';
import { QUICK_ROUND_MS, RoundsService } from '../common/rounds.service.js';
import { HOUR_MS, MINUTE_MS } from '../common/time.js';
import { foldSummaries } from './folding.js';
import { isTokenGone, MAX_NOTIFICATIONS_PER_POST, postToForwarder } from './gorush.js';
import { NoticesService } from './notices.service.js';
import { PushQueueService } from './push-queue.service.js';
import { PushRegistration } from './push.entities.js';
import { messageOf } from './wording.js';

// For a push that the forwarder took but did not report as sent. The list ends, since each try may ring a phone.
const RETRY_DELAYS_MS = [
    2000,
    20000,
    2 * MINUTE_MS,
    10 * MINUTE_MS,
    30 * MINUTE_MS,
    HOUR_MS,
    4 * HOUR_MS,
    18 * HOUR_MS,
];

/** What piled up for a phone during an outage arrives as one push of each kind. */
function foldIntoDeliveries(jobs) {
    const groups = groupBy(jobs, ({ data }) => `${data.registrationId} ${data.membershipId} ${data.push.kind}`);
    return [...groups.values()].map((group) => {
        const pushes = group.map(({ data }) => data.push);
        const { kind } = pushes[0];
        return {
            jobIds: group.map(({ id }) => id),
            data: {
                ...group[0].data,
                push: kind === 'alarms' ? { kind, ...foldSummaries(pushes) } : { kind },
                refusals: Math.min(...group.map(({ data }) => data.refusals)),
            },
        };
    });
}

/** Takes pushes from the queue to the forwarder. Each is checked and worded as it leaves, not as it was queued. */
@Injectable()
@Dependencies(EntityManager, SETTINGS, RoundsService, PushQueueService, NoticesService)
export class DeliveryService {
    #logger = new Logger('Pushes');

    constructor(db, settings, rounds, queue, notices) {
        this.db = db;
        this.settings = settings;
        this.rounds = rounds;
        this.queue = queue;
        this.notices = notices;
    }

    onModuleInit() {
        if (this.settings.push) {
            this.rounds.repeat('Delivering pushes', QUICK_ROUND_MS, () => this.#deliverQueued());
        }
    }

    async #deliverQueued() {
        const jobs = await this.queue.take();
        const deliveries = foldIntoDeliveries(jobs);
        try {
            while (deliveries.length > 0 && !this.rounds.isStopping) {
                await this.#deliver(deliveries.splice(0, MAX_NOTIFICATIONS_PER_POST));
            }
        } catch (error) {
            await this.queue.giveBack(jobs.map(({ id }) => id));
            throw error;
        }
    }

    async #deliver(deliveries) {
        const notifications = await this.#compose(deliveries);
        if (notifications.length > 0) {
            const reasons = await postToForwarder(this.settings.push, notifications);
            for (const refused of notifications.filter(({ id }) => reasons.has(id))) {
                await this.#handleRefusal(refused, reasons.get(refused.id));
            }
        }
        await this.queue.finish(deliveries.flatMap(({ jobIds }) => jobIds));
    }

    async #compose(deliveries) {
        const registrations = await this.db.find(PushRegistration, {
            where: { id: Any(deliveries.map(({ data }) => data.registrationId)) },
            relations: { membership: { gateway: true } },
        });
        const notifications = [];
        for (const { jobIds, data: jobData } of deliveries) {
            const registration = registrations.find(({ id }) => id === jobData.registrationId);
            // The registration has ended, or is now for another gateway.
            if (registration?.membershipId !== jobData.membershipId) {
                continue;
            }
            const { platform, token, language, connectionId } = registration;
            const { gateway } = registration.membership;
            const push = await this.#asOfNow(jobData.push, gateway);
            if (push) {
                const message = messageOf(push, { language, pushesAlarmTexts: gateway.pushesAlarmTexts });
                const data = { connectionId, alarmId: push.alarmId };
                notifications.push({ id: jobIds[0], platform, token, title: gateway.name, message, data, jobData });
            }
        }
        return notifications;
    }

    /** Null for a push that is no longer true. */
    async #asOfNow(push, gateway) {
        switch (push.kind) {
            case 'repeat': {
                const summary = await this.notices.summariseUnacknowledged(gateway.id);
                return summary && { ...push, ...summary };
            }
            case 'unreachable':
            case 'projectFailing':
            case 'storageFailing':
                return gateway.reportedFault === push.kind ? push : null;
            case 'back':
                return gateway.reportedFault ? null : push;
            default:
                return push;
        }
    }

    async #handleRefusal({ platform, token, jobData }, reason) {
        if (isTokenGone(reason)) {
            await this.db.delete(PushRegistration, { platform, token });
            return;
        }
        const delayMs = RETRY_DELAYS_MS[jobData.refusals];
        this.#logger.warn(`A push to ${platform} failed, and is ${delayMs ? 'kept' : 'given up'}: ${reason}`);
        if (delayMs) {
            await this.queue.addLater({ ...jobData, refusals: jobData.refusals + 1 }, delayMs);
        }
    }
}
