import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from '../http/refusal.js';

const WINDOW_SECONDS = 15 * 60;

export class TooManyTries extends Refusal {
    constructor() {
        super('tooManyTries');
    }
}

/** Allows each key so many attempts in 15 minutes. */
export class AttemptLimit {
    #limiter;

    constructor(attempts) {
        this.#limiter = new RateLimiterMemory({ points: attempts, duration: WINDOW_SECONDS });
    }

    /** Count an attempt before making it, so that many at once cannot slip through. */
    async count(key) {
        try {
            await this.#limiter.consume(key);
        } catch {
            throw new TooManyTries();
        }
    }

    /** Takes back an attempt that succeeded, so that a whole plant can sign in from its one address. */
    forgive(key) {
        return this.#limiter.reward(key);
    }
}
