import { isUnacknowledged } from '@lineside/core/alarms/alarmStates.js';
import { createStore } from 'zustand';
import { keyOf, mostUrgentFirst } from '../utils/alarmLists';

// Without this pause, a value that swings around its limit could not be silenced.
const QUIET_AFTER_DISMISSAL_MS = 60000;

function isCritical(event) {
    return event.severity === 'critical';
}

/**
 * Decides which alarms are news, and sounds the horn while a critical one is. An alarm is news until it is dismissed
 * or acknowledged, and again if it returns later. A dismissal is not stored, so a critical sounds again at a launch.
 *
 * `store` holds `{ news, isSounding }`, with the most urgent event first.
 */
export class Annunciator {
    store = createStore(() => ({ news: [], isSounding: false }));
    #alarms;
    #horn;
    #clock;
    /** `{ at, count }` by event key: when it was dismissed, and how often it had been raised when last seen. */
    #dismissals = new Map();
    #unsubscribe = null;

    constructor({ alarms, horn, clock }) {
        this.#alarms = alarms.store;
        this.#horn = horn;
        this.#clock = clock;
    }

    /** Call it once the stored alarms are loaded. Of those, only the critical ones are news. */
    start() {
        const lesser = this.#unacknowledged().filter((event) => !isCritical(event));
        this.#dismissAt(-Infinity, lesser);
        this.#unsubscribe = this.#alarms.subscribe(() => this.#review());
    }

    /** Takes these events off the banner, which silences them. It acknowledges nothing. */
    dismiss(events) {
        this.#dismissAt(this.#clock.now(), events);
    }

    stop() {
        this.#unsubscribe?.();
        this.#horn.stop();
    }

    #dismissAt(at, events) {
        events.forEach((event) => this.#dismissals.set(keyOf(event), { at, count: event.count }));
        this.#review();
    }

    #unacknowledged() {
        return Object.values(this.#alarms.getState()).flatMap((events) => events.filter(isUnacknowledged));
    }

    #review() {
        const news = [];
        const dismissals = new Map();
        for (const event of this.#unacknowledged()) {
            const dismissal = this.#dismissals.get(keyOf(event));
            if (!dismissal || this.#hasReturned(event, dismissal)) {
                news.push(event);
            } else {
                dismissals.set(keyOf(event), { at: dismissal.at, count: event.count });
            }
        }
        this.#dismissals = dismissals;

        const isSounding = news.some(isCritical);
        if (isSounding) {
            this.#horn.start();
        } else {
            this.#horn.stop();
        }
        this.store.setState({ news: news.sort(mostUrgentFirst), isSounding });
    }

    #hasReturned(event, dismissal) {
        return event.count > dismissal.count && this.#clock.now() - dismissal.at >= QUIET_AFTER_DISMISSAL_MS;
    }
}
