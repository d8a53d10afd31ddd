import { createStore } from 'zustand';

const NOTE_EVERY_MS = 30000;
const SHORTEST_GAP_MS = 5000;

/**
 * Knows when each direct connection's alarms last went unwatched: the app was closed or in the background, or the link
 * was down. A gateway watches by itself. `store` holds `{ from, to }` on the wall clock, or null, by connection id.
 *
 * An app that is killed cannot note the time, so the time is also noted while all is well.
 */
export class WatchLog {
    store = createStore(() => ({}));
    #database;
    #clock;
    #watchedUntil = new Map();
    #timers = new Map();

    constructor({ database, links, connections, clock }) {
        this.#database = database;
        this.#clock = clock;
        links.on('status', ({ state }, connectionId) => {
            if (connections.get(connectionId).mode === 'direct') {
                this.#handleState(connectionId, state);
            }
        });
    }

    async load() {
        for (const { connectionId, watchedUntil, lastGap } of await this.#database.all('SELECT * FROM watchTimes')) {
            this.#watchedUntil.set(connectionId, watchedUntil);
            this.store.setState({ [connectionId]: JSON.parse(lastGap) });
        }
    }

    #handleState(connectionId, state) {
        const wasWatching = this.#timers.has(connectionId);
        if (state === 'online' && !wasWatching) {
            this.#note(connectionId, SHORTEST_GAP_MS);
            this.#keepNoting(connectionId);
        } else if (state !== 'online' && wasWatching) {
            this.#note(connectionId, NOTE_EVERY_MS + SHORTEST_GAP_MS);
            this.#clock.clearTimeout(this.#timers.get(connectionId));
            this.#timers.delete(connectionId);
        }
    }

    #keepNoting(connectionId) {
        const timer = this.#clock.setTimeout(() => {
            this.#note(connectionId, NOTE_EVERY_MS + SHORTEST_GAP_MS);
            this.#keepNoting(connectionId);
        }, NOTE_EVERY_MS);
        this.#timers.set(connectionId, timer);
    }

    /** Notes that the alarms are watched now. If the last note is `gapAfterMs` old, they were not in between. */
    #note(connectionId, gapAfterMs) {
        const now = this.#clock.wallNow();
        const lastNoted = this.#watchedUntil.get(connectionId) ?? now;
        if (now - lastNoted >= gapAfterMs) {
            this.store.setState({ [connectionId]: { from: lastNoted, to: now } });
        }
        this.#watchedUntil.set(connectionId, now);

        const row = [connectionId, now, JSON.stringify(this.store.getState()[connectionId] ?? null)];
        // A note that is lost only makes the next gap look longer than it was.
        Promise.allSettled([this.#database.run('INSERT OR REPLACE INTO watchTimes VALUES (?, ?, ?)', row)]);
    }
}
