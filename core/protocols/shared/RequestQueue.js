import { wireError } from './errors.js';

export const REQUEST_TIMEOUT_MS = 1000;

/** Decides what goes on the wire next, and matches replies to requests by id. */
export class RequestQueue {
    #clock;
    #urgent = [];
    #waiting = [];
    #inFlight = new Map();
    #isPlaceKept = false;
    #failure = null;

    /** A session raises this once it knows how many requests the device takes at a time. */
    maxInFlight = 1;

    constructor(clock) {
        this.#clock = clock;
    }

    /**
     * Resolves with the reply. When the request's turn comes, `beforeSend()` may throw to withdraw it, and then
     * `send()` puts it on the wire and returns its id. An `urgent` request goes ahead of those that wait. One with a
     * `deadline` is part of a write: it is urgent, is never sent after the deadline, and waits for its reply until then.
     */
    request(send, { urgent = false, deadline = null, timeoutMs = REQUEST_TIMEOUT_MS, beforeSend } = {}) {
        return new Promise((resolve, reject) => {
            const job = { send, beforeSend, deadline, timeoutMs, resolve, reject, timer: null };
            if (this.#failure) {
                this.#rejectUnsent(job, this.#failure);
                return;
            }
            if (deadline !== null) {
                job.timer = this.#clock.setTimeout(() => this.#dropLate(job), deadline - this.#clock.now());
            }
            (urgent || deadline !== null ? this.#urgent : this.#waiting).push(job);
            this.#sendWhatFits();
        });
    }

    /** A reply that nobody waits for any more is dropped. */
    answer(id, reply) {
        this.#finish(id)?.resolve(reply);
    }

    /** Fails every request, now and from now on. */
    fail(error) {
        this.#failure = error;
        for (const job of [...this.#urgent.splice(0), ...this.#waiting.splice(0)]) {
            this.#rejectUnsent(job, error);
        }
        for (const id of this.#inFlight.keys()) {
            this.#finish(id).reject(error);
        }
    }

    #sendWhatFits() {
        while (this.#inFlight.size < this.maxInFlight) {
            const job = this.#takeNext();
            if (!job) {
                return;
            }
            this.#send(job);
        }
    }

    #takeNext() {
        if (this.#urgent.length > 0) {
            this.#isPlaceKept = false;
            return this.#urgent.shift();
        }
        const isLastPlace = this.#inFlight.size === this.maxInFlight - 1;
        return isLastPlace && this.#isPlaceKept ? null : this.#waiting.shift();
    }

    #send(job) {
        this.#clock.clearTimeout(job.timer);
        const timeoutMs = job.deadline === null ? job.timeoutMs : job.deadline - this.#clock.now();
        if (timeoutMs <= 0) {
            job.reject(wireError('writeNotSent'));
            return;
        }
        try {
            job.beforeSend?.();
            const id = job.send();
            this.#inFlight.set(id, job);
            job.timer = this.#clock.setTimeout(() => this.#timeOut(id), timeoutMs);
        } catch (error) {
            job.reject(error);
        }
    }

    #timeOut(id) {
        this.#inFlight.get(id).reject(wireError('timeout'));
        this.#inFlight.delete(id);
        this.#sendAfterCallerReacts();
    }

    #finish(id) {
        const job = this.#inFlight.get(id);
        if (!job) {
            return null;
        }
        this.#inFlight.delete(id);
        if (job.deadline === null) {
            this.#sendWhatFits();
        } else {
            this.#sendAfterCallerReacts();
        }
        this.#clock.clearTimeout(job.timer);
        return job;
    }

    // The free place is kept for one turn, so that a write's confirming read takes it ahead of the poll, and so
    // that the caller of a request that timed out can withdraw the ones behind it.
    #sendAfterCallerReacts() {
        if (this.#urgent.length > 0 || this.#waiting.length > 0) {
            this.#isPlaceKept = true;
            this.#clock.setTimeout(() => {
                this.#isPlaceKept = false;
                this.#sendWhatFits();
            }, 0);
        }
    }

    #dropLate(job) {
        this.#urgent.splice(this.#urgent.indexOf(job), 1);
        job.reject(wireError('writeNotSent'));
    }

    #rejectUnsent(job, error) {
        this.#clock.clearTimeout(job.timer);
        job.reject(job.deadline === null ? error : wireError('writeNotSent'));
    }
}
