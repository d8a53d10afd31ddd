// Two quartz clocks part by less than this share of the time that passes.
const MAX_DRIFT = 0.0002;

/**
 * What one socket has shown of the gateway's monotonic clock. Both of its answers err on the safe side: a value never
 * looks younger than it is, and a deadline is never later than it was meant.
 */
export class GatewayClock {
    #clock;
    #aheadByAtMostMs = Infinity;
    #learntAt = 0;
    #newestArrivedAt = null;

    /** The gateway's time on the newest frame. */
    newestFrameTime = null;

    constructor(clock) {
        this.#clock = clock;
    }

    get sinceNewestFrameMs() {
        return this.#clock.now() - this.#newestArrivedAt;
    }

    /** How long ago the gateway sent the newest frame. */
    get lagMs() {
        return this.#clock.now() - this.toLocal(this.newestFrameTime);
    }

    get #aheadByAtLeastMs() {
        return this.newestFrameTime - this.#newestArrivedAt;
    }

    noteFrame(gatewayTime) {
        this.newestFrameTime = gatewayTime;
        this.#newestArrivedAt = this.#clock.now();
    }

    /** The newest frame answered a ping, so it was stamped no earlier than `sentAt`. The quickest ping tells most. */
    notePingSentAt(sentAt) {
        const known = this.#aheadByAtMostMs + (sentAt - this.#learntAt) * MAX_DRIFT;
        const measured = this.newestFrameTime - sentAt;
        // A phone's clock stands still while it sleeps, and then what was known no longer holds.
        this.#aheadByAtMostMs = known < this.#aheadByAtLeastMs ? measured : Math.min(known, measured);
        this.#learntAt = sentAt;
    }

    /** The earliest moment on our clock that a time of the gateway can stand for. */
    toLocal(gatewayTime) {
        return gatewayTime - Math.max(this.#aheadByAtMostMs, this.#aheadByAtLeastMs);
    }

    /** A time on the gateway's clock that comes no later than `delayMs` from now. */
    deadlineIn(delayMs) {
        return this.newestFrameTime + this.sinceNewestFrameMs + delayMs;
    }
}
