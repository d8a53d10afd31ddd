import { retryDelayMs } from '../../link/timing.js';
import { REQUEST_TIMEOUT_MS } from '../shared/RequestQueue.js';
import { encodeRead } from './codec.js';
import { modbusError } from './errors.js';

// Short enough that the other units' values stay fresh at the shortest polling interval.
export const KNOCK_HOLD_MS = 100;

/** Whether an error says that a unit did not answer, while its socket may be sound. */
export function isNoAnswer(error) {
    return error.code === 'timeout' || error.code === 'modbusUnitUnreachable';
}

export function explainNoAnswer(unitId, error) {
    return error.code === 'timeout' ? modbusError('modbusUnitSilent', { unitId }) : error;
}

/**
 * The units that stopped answering while others behind the same socket went on. They are left out of the poll, and
 * each is knocked on with one small read, between cycles and with a backoff of its own, until it answers.
 */
export class DeadUnits {
    #clock;
    #units = new Map();
    #holdMs = KNOCK_HOLD_MS;
    #unansweredKnockAt = -Infinity;

    constructor(clock) {
        this.#clock = clock;
    }

    /** Why a unit counts as dead, or null if it does not. */
    errorOf(unitId) {
        return this.#units.get(unitId)?.error ?? null;
    }

    add(unitId, cause) {
        const retryAt = this.#clock.now() + retryDelayMs(0);
        this.#units.set(unitId, { error: explainNoAnswer(unitId, cause), knocks: 0, retryAt });
    }

    revive(unitId) {
        this.#units.delete(unitId);
    }

    isKnockDue(unitId) {
        return this.#units.has(unitId) && this.#units.get(unitId).retryAt <= this.#clock.now();
    }

    /** Some bridges drop what arrives while they wait for a dead unit. After one such loss, knocks are waited out. */
    noteTimeout() {
        const sentAt = this.#clock.now() - REQUEST_TIMEOUT_MS;
        if (sentAt - this.#unansweredKnockAt < REQUEST_TIMEOUT_MS) {
            this.#holdMs = REQUEST_TIMEOUT_MS;
        }
    }

    /** Any reply from the unit itself revives it, a refusal too. Never rejects. */
    knock(session, unitId, location) {
        const unit = this.#units.get(unitId);
        unit.knocks += 1;
        unit.retryAt = this.#clock.now() + retryDelayMs(unit.knocks);
        this.#unansweredKnockAt = this.#clock.now();
        return session.knock(unitId, encodeRead(location), {
            holdMs: this.#holdMs,
            onReply: ({ error }) => {
                if (!error || !isNoAnswer(error)) {
                    this.#unansweredKnockAt = -Infinity;
                    this.revive(unitId);
                }
            },
        });
    }
}
