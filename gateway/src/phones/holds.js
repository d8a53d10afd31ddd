import { HOLD_TIMEOUT_MS } from '@lineside/core/remote/timing.js';

const SILENT = 'The phone went silent.';

/** The buttons that one phone holds. `onEnd(hold, reason)` comes once for each, with no reason if it was let go. */
export class Holds {
    #clock;
    #onEnd;
    #holds = new Set();

    constructor(clock, onEnd) {
        this.#clock = clock;
        this.#onEnd = onEnd;
    }

    begin(buttonId) {
        const hold = { buttonId, wasPressed: false, isOver: false, timer: null };
        this.#holds.add(hold);
        this.#prolong(hold);
        return hold;
    }

    /** Takes a ping. One that was long on its way says nothing of where the finger is now, and prolongs no hold. */
    keepAlive(buttonIds, ageMs) {
        for (const hold of this.#holds) {
            if (!buttonIds.includes(hold.buttonId)) {
                this.#end(hold, null);
            } else if (ageMs < HOLD_TIMEOUT_MS) {
                this.#prolong(hold);
            }
        }
    }

    endAll(reason) {
        this.#holds.forEach((hold) => this.#end(hold, reason));
    }

    /** For a press that was refused, and so has nothing to release. */
    forget(hold) {
        this.#clock.clearTimeout(hold.timer);
        this.#holds.delete(hold);
        hold.isOver = true;
    }

    #prolong(hold) {
        this.#clock.clearTimeout(hold.timer);
        hold.timer = this.#clock.setTimeout(() => this.#end(hold, SILENT), HOLD_TIMEOUT_MS);
    }

    #end(hold, reason) {
        this.forget(hold);
        this.#onEnd(hold, reason);
    }
}
