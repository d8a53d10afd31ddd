import { Dependencies, Injectable } from '@nestjs/common';
import { Any, EntityManager, IsNull, LessThan, LessThanOrEqual, MoreThan } from 'typeorm';
import { groupBy } from '../common/group-by.js';
import { CLOCK } from '../common/providers.js';
import { QUICK_ROUND_MS, RoundsService } from '../common/rounds.service.js';
import { dateAgo, dateIn, dateNow, DAY_MS, HOUR_MS, MINUTE_MS } from '../common/time.js';
import { Gateway } from '../gateways/gateways.entities.js';
import { FLOOD_WINDOW_MS, isDue, summarise } from './folding.js';
import { PushQueueService } from './push-queue.service.js';
import { AlarmNotice } from './push.entities.js';

const REMIND_EVERY_MS = 5 * MINUTE_MS;
// The extra minute lets the reminder that is due on the hour go out.
const REMIND_FOR_MS = HOUR_MS + MINUTE_MS;
const KEPT_AFTER_ACKNOWLEDGEMENT_MS = 30 * DAY_MS;

/** Stores what gateways tell of their alarms, and decides on the pushes and their repeats. */
@Injectable()
@Dependencies(EntityManager, CLOCK, RoundsService, PushQueueService)
export class NoticesService {
    constructor(db, clock, rounds, queue) {
        this.db = db;
        this.clock = clock;
        this.rounds = rounds;
        this.queue = queue;
    }

    onModuleInit() {
        this.rounds.repeat('Announcing alarms', QUICK_ROUND_MS, () => this.#announce());
        this.rounds.repeat('Repeating critical alarms', QUICK_ROUND_MS, () => this.#remind());
        this.rounds.repeat('Forgetting old alarms', HOUR_MS, () => this.#forget());
    }

    async store(gatewayId, notices) {
        const pushable = notices.filter(({ severity }) => severity !== 'info');
        if (pushable.length === 0) {
            return;
        }
        const { pushesAlarmTexts } = await this.db.findOneByOrFail(Gateway, { id: gatewayId });
        const receivedAt = dateNow(this.clock);
        const rows = pushable.map(({ alarmId, severity, text }) => ({
            gatewayId,
            alarmId,
            severity,
            // PostgreSQL refuses a NUL, and the gateway would then send this notice for ever.
            text: pushesAlarmTexts ? text.replaceAll('\0', '') : '',
            receivedAt,
        }));
        const acknowledgedIds = pushable.filter((notice) => notice.isAcknowledged).map((notice) => notice.alarmId);
        await this.db
            .createQueryBuilder()
            .insert()
            .into(AlarmNotice)
            .values(rows)
            .orIgnore()
            .updateEntity(false)
            .execute();
        await this.db.update(AlarmNotice, { gatewayId, alarmId: Any(acknowledgedIds) }, { acknowledgedAt: receivedAt });
    }

    /** What a repeat would say now, or null if nothing is left to repeat. */
    async summariseUnacknowledged(gatewayId) {
        const notices = await this.#list({ ...this.#beingRepeated(), gatewayId });
        return notices.length > 0 ? summarise(notices) : null;
    }

    async #announce() {
        const unpushed = await this.#list({ pushedAt: IsNull() });
        for (const [gatewayId, waiting] of groupBy(unpushed, (notice) => notice.gatewayId)) {
            const recent = await this.#list({ gatewayId, pushedAt: MoreThan(dateAgo(this.clock, FLOOD_WINDOW_MS)) });
            if (isDue({ waiting, recent, now: dateNow(this.clock) })) {
                await this.#push({
                    notices: { gatewayId, pushedAt: IsNull(), id: LessThanOrEqual(waiting.at(-1).id) },
                    changes: { pushedAt: dateNow(this.clock) },
                    push: { kind: 'alarms', ...summarise(waiting) },
                });
            }
        }
    }

    // One repeat speaks for all of a gateway's unacknowledged criticals.
    async #remind() {
        const due = await this.#list({ ...this.#beingRepeated(), remindAt: LessThanOrEqual(dateNow(this.clock)) });
        for (const gatewayId of new Set(due.map((notice) => notice.gatewayId))) {
            await this.#push({ notices: { ...this.#beingRepeated(), gatewayId }, push: { kind: 'repeat' } });
        }
    }

    #push({ notices, changes, push }) {
        const remindAt = dateIn(this.clock, REMIND_EVERY_MS);
        return this.db.transaction(async (transaction) => {
            await transaction.update(AlarmNotice, notices, { ...changes, remindAt });
            await this.queue.addForGateway(notices.gatewayId, push, transaction);
        });
    }

    #forget() {
        const acknowledgedAt = LessThan(dateAgo(this.clock, KEPT_AFTER_ACKNOWLEDGEMENT_MS));
        return this.db.delete(AlarmNotice, { acknowledgedAt });
    }

    #beingRepeated() {
        return {
            severity: 'critical',
            acknowledgedAt: IsNull(),
            pushedAt: MoreThan(dateAgo(this.clock, REMIND_FOR_MS)),
        };
    }

    #list(where) {
        return this.db.find(AlarmNotice, { where, order: { id: 'ASC' } });
    }
}
