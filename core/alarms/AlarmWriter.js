import { linkError } from '../link/errors.js';

const RETRY_MS = 1000;

/** Stores alarm changes in order, and only then announces them. What cannot be stored is kept and tried again. */
export class AlarmWriter {
    #clock;
    #store;
    #onStored;
    #onStorageError;
    #unsaved = new Map();
    #saving = Promise.resolve(true);
    #retryTimer = null;
    #isFailing = false;

    constructor({ clock, store, onStored, onStorageError }) {
        this.#clock = clock;
        this.#store = store;
        this.#onStored = onStored;
        this.#onStorageError = onStorageError;
    }

    /** Changes added in one turn share a transaction. */
    add(event) {
        if (this.#unsaved.size === 0) {
            this.flush();
        }
        this.#unsaved.set(event.id, event);
    }

    /** Resolves with whether everything added so far is stored. */
    flush() {
        this.#saving = this.#saving.then(() => this.#save());
        return this.#saving;
    }

    async stop() {
        await this.flush();
        this.#clock.clearTimeout(this.#retryTimer);
    }

    async #save() {
        this.#clock.clearTimeout(this.#retryTimer);
        const events = [...this.#unsaved.values()];
        if (events.length === 0) {
            return true;
        }
        this.#unsaved.clear();
        try {
            await this.#store.saveAlarms(events);
        } catch (cause) {
            this.#unsaved = new Map([...events.map((event) => [event.id, event]), ...this.#unsaved]);
            this.#retryTimer = this.#clock.setTimeout(() => this.flush(), RETRY_MS);
            this.#reportFailure(Object.assign(linkError('storageFailed'), { cause }));
            return false;
        }
        this.#reportFailure(null);
        this.#onStored(events);
        return true;
    }

    #reportFailure(error) {
        if (this.#isFailing !== (error !== null)) {
            this.#isFailing = error !== null;
            this.#onStorageError(error);
        }
    }
}
