import { explained } from './errors.js';
import { retryDelayMs } from './timing.js';

/**
 * A link's status and its backoff, for a device and for a gateway alike. It calls `connect()` whenever a new attempt
 * is due, and is told how that went.
 *
 * The status is `{ state, error, retryAt }`, where `retryAt` is on the monotonic clock.
 */
export class Reconnector {
    #clock;
    #connect;
    #onStatus;
    #timer = null;
    #failures = 0;
    #hasBeenOnline = false;
    status = { state: 'offline', error: null, retryAt: null };

    constructor({ clock, connect, onStatus }) {
        this.#clock = clock;
        this.#connect = connect;
        this.#onStatus = onStatus;
    }

    /** Connects afresh, whatever the state. */
    start() {
        this.#attempt('connecting', null);
    }

    /** Cuts a backoff short. A link that waits for a person goes on waiting. */
    retryNow() {
        if (this.status.retryAt !== null) {
            this.#attempt(this.status.state, this.status.error);
        }
    }

    stop() {
        this.#setStatus('offline');
    }

    /** A real read was answered. */
    succeed() {
        this.#failures = 0;
        this.#hasBeenOnline = true;
        if (this.status.state !== 'online') {
            this.#setStatus('online');
        }
    }

    fail(cause) {
        const error = explained(cause);
        if (error.needsPerson) {
            this.#setStatus('error', error);
            return;
        }
        const delayMs = retryDelayMs(this.#failures);
        this.#failures += 1;
        this.#setStatus(this.#hasBeenOnline ? 'connecting' : 'error', error, this.#clock.now() + delayMs);
    }

    #attempt(state, error) {
        this.#setStatus(state, error);
        this.#connect();
    }

    #setStatus(state, error = null, retryAt = null) {
        this.#clock.clearTimeout(this.#timer);
        if (retryAt !== null) {
            this.#timer = this.#clock.setTimeout(() => this.retryNow(), retryAt - this.#clock.now());
        }
        this.status = { state, error, retryAt };
        this.#onStatus(this.status);
    }
}
