import { EventEmitter } from 'eventemitter3';
import { Device } from './Device.js';
import { Reconnector } from './Reconnector.js';

// A slow cycle's time is rounded up to this, so that its jitter is not a new status at every poll.
const SLOW_CYCLE_STEP_MS = 50;

/**
 * Keeps one device connected and polled. Events: `status`, `open` (a session began) and `poll` (a cycle was
 * answered, with its stamp).
 */
export class DeviceLink extends EventEmitter {
    #clock;
    #values;
    #allTags;
    #pollMs;
    #reconnector;
    #watchCounts = new Map();
    #polledTags = null;
    #attempt = null;
    #slowCycleMs = null;

    constructor({ tags, pollMs, ...deviceOptions }) {
        super();
        this.definition = deviceOptions.device;
        this.device = new Device({ ...deviceOptions, onBroken: (error) => this.#fail(this.#attempt, error) });
        this.#clock = deviceOptions.platform.clock;
        this.#values = deviceOptions.values;
        this.#allTags = tags;
        this.#pollMs = pollMs;
        this.#reconnector = new Reconnector({
            clock: this.#clock,
            connect: () => this.#connect(),
            onStatus: () => this.#publishStatus(),
        });
        this.#publishStatus();
    }

    start() {
        this.#reconnector.start();
    }

    retryNow() {
        this.#reconnector.retryNow();
    }

    async stop() {
        const closing = this.device.close();
        this.#endAttempt();
        this.#reconnector.stop();
        await closing;
    }

    setPollMs(pollMs) {
        this.#pollMs = pollMs;
        this.#pollSoon();
    }

    watch(tag) {
        const count = this.#watchCounts.get(tag) ?? 0;
        this.#watchCounts.set(tag, count + 1);
        if (count === 0) {
            this.#polledTags = null;
            this.#pollSoon();
        }
    }

    unwatch(tag) {
        const count = this.#watchCounts.get(tag) - 1;
        if (count > 0) {
            this.#watchCounts.set(tag, count);
        } else {
            this.#watchCounts.delete(tag);
            this.#polledTags = null;
        }
    }

    async #connect() {
        this.#endAttempt();
        const attempt = { pollTimer: null, isPollDue: false };
        this.#attempt = attempt;
        try {
            await this.device.open();
        } catch (error) {
            this.#fail(attempt, error);
        }
        if (attempt === this.#attempt) {
            this.emit('open');
            this.#poll(attempt);
        }
    }

    async #poll(attempt) {
        attempt.pollTimer = null;
        attempt.isPollDue = false;
        // With nothing watched, one tag is still read, so that "online" stays true.
        this.#polledTags ??= this.#watchCounts.size > 0 ? [...this.#watchCounts.keys()] : this.#allTags.slice(0, 1);
        const stamp = await this.device.read(this.#polledTags).catch((error) => this.#fail(attempt, error));
        if (attempt !== this.#attempt) {
            return;
        }
        const cycleMs = this.#clock.now() - stamp.at;
        this.#schedulePoll(attempt, attempt.isPollDue ? 0 : this.#pollMs - cycleMs);
        this.#noteCycle(cycleMs);
        this.#reconnector.succeed();
        this.emit('poll', stamp);
    }

    #schedulePoll(attempt, delayMs) {
        this.#clock.clearTimeout(attempt.pollTimer);
        attempt.pollTimer = this.#clock.setTimeout(() => this.#poll(attempt), delayMs);
    }

    /** Cycles never overlap: one that is under way is followed at once by the next. */
    #pollSoon() {
        const attempt = this.#attempt;
        if (attempt && !attempt.isPollDue) {
            attempt.isPollDue = true;
            if (attempt.pollTimer !== null) {
                this.#schedulePoll(attempt, 0);
            }
        }
    }

    #noteCycle(cycleMs) {
        const roundedMs = Math.ceil(cycleMs / SLOW_CYCLE_STEP_MS) * SLOW_CYCLE_STEP_MS;
        const slowCycleMs = cycleMs > this.#pollMs ? roundedMs : null;
        if (slowCycleMs !== this.#slowCycleMs) {
            this.#slowCycleMs = slowCycleMs;
            this.#publishStatus();
        }
    }

    #fail(attempt, error) {
        if (attempt && attempt === this.#attempt) {
            this.device.reset();
            this.#endAttempt();
            this.#reconnector.fail(error);
        }
    }

    #endAttempt() {
        this.#clock.clearTimeout(this.#attempt?.pollTimer);
        this.#attempt = null;
        this.#slowCycleMs = null;
        this.#values.markStale(this.#allTags);
    }

    #publishStatus() {
        this.status = { ...this.#reconnector.status, slowCycleMs: this.#slowCycleMs };
        this.emit('status', this.status);
    }
}
