import { wait } from '../clock.js';
import { linkError } from '../link/errors.js';

const RETRY_MS = 1000;

/**
 * Keeps the phone's copy of a gateway's alarm journal. It asks for the changes after its cursor, stores them together
 * with the new cursor, announces them, and only then asks again, so a slow or full disk loses nothing.
 */
export class AlarmMirror {
    #clock;
    #store;
    #onStored;
    #onStatus;
    #following = Promise.resolve();

    constructor({ clock, store, onStored, onStatus }) {
        this.#clock = clock;
        this.#store = store;
        this.#onStored = onStored;
        this.#onStatus = onStatus;
    }

    /** Follows the journal until the channel ends. What an earlier channel brought is stored first. */
    follow(channel) {
        this.#following = this.#following.then(() => this.#follow(channel));
    }

    async #follow(channel) {
        let hasCaughtUp = false;
        while (channel.isOpen) {
            let storageError = null;
            try {
                hasCaughtUp = await this.#copyNextChanges(channel, hasCaughtUp);
            } catch (cause) {
                hasCaughtUp = false;
                storageError = Object.assign(linkError('storageFailed'), { cause });
            }
            // A request fails only with its channel, and that is the connection's to report.
            if (!channel.isOpen) {
                return;
            }
            this.#onStatus({ hasCaughtUp, storageError });
            if (storageError) {
                await wait(this.#clock, RETRY_MS);
            }
        }
    }

    /** Resolves with whether these were the newest. */
    async #copyNextChanges(channel, hasCaughtUp) {
        const cursor = await this.#store.loadAlarmCursor();
        const page = await channel.request({ type: 'alarm', cursor, wait: hasCaughtUp });
        const events = [...(await this.#closeForgotten(page)), ...page.events];
        await this.#store.saveAlarms(events, page.cursor);
        if (events.length > 0) {
            // In a turn of its own, so that a listener that throws is not taken for a full disk.
            queueMicrotask(() => this.#onStored(events));
        }
        return !page.hasMore;
    }

    /** An event that the gateway no longer has would otherwise stay open here for ever. */
    async #closeForgotten({ openIds, events }) {
        if (!openIds) {
            return [];
        }
        const known = new Set([...openIds, ...events.map((event) => event.id)]);
        const open = await this.#store.loadOpenAlarms();
        return open.filter((event) => !known.has(event.id)).map((event) => ({ ...event, state: 'closed' }));
    }
}
