import { EventEmitter } from 'eventemitter3';
import { projectThrough } from '../project/directProject.js';
import { linkError } from './errors.js';
import { Plant } from './Plant.js';
import { writeScaled } from './writeScaled.js';

const PANEL = 'Panel';

/**
 * Panel mode's connection. Screens know only this interface, which the gateway's connection has too.
 *
 * `status` is `{ state, error, retryAt, slowCycleMs, pollMs, owedReleases, storageError, readOnlyReason }`. It is
 * replaced, never changed. Events: `status`, `values` (the tag values that changed) and `alarms` (the events that
 * changed, once they are stored).
 */
export class DirectConnection extends EventEmitter {
    #plant;

    constructor({ connection, project, ...plantOptions }) {
        super();
        this.project = project;
        this.#plant = new Plant({ project: projectThrough(connection, project), ...plantOptions });
        this.status = {
            ...this.#plant.statusOf(project.devices[0].id),
            pollMs: this.#plant.pollMs,
            owedReleases: [],
            storageError: null,
            readOnlyReason: null,
        };
        this.#plant.on('status', (status) => this.#updateStatus(status));
        this.#plant.on('owedReleases', (owedReleases) => this.#updateStatus({ owedReleases }));
        this.#plant.on('storageError', (storageError) => this.#updateStatus({ storageError }));
        this.#plant.on('values', (changed) => this.emit('values', changed));
        this.#plant.on('alarms', (events) => this.emit('alarms', events));
    }

    /** Opens a new socket at once. Values are stale until they are read. */
    async start() {
        // The plant reads its store first, and "offline" would ask a person to reconnect meanwhile.
        this.#updateStatus({ state: 'connecting', error: null, retryAt: null });
        try {
            await this.#plant.start();
        } catch {
            this.#updateStatus({ state: 'error', error: linkError('storageUnreadable') });
        }
    }

    /** Releases every button, then goes offline. It can be started again. */
    stop() {
        return this.#plant.stop();
    }

    /** Cuts a backoff short. */
    retryNow() {
        this.#plant.retryNow();
    }

    setPollMs(pollMs) {
        this.#plant.setPollMs(pollMs);
        this.#updateStatus({ pollMs });
    }

    /** Keeps these tags live until the returned function is called. */
    watch(tagIds) {
        return this.#plant.watch(tagIds);
    }

    tagValueOf(tagId) {
        return this.#plant.tagValueOf(tagId);
    }

    /** The last ten minutes as `{ t, value }`, with `t` on the wall clock and a null value for a gap. */
    trendOf(tagId) {
        return this.#plant.trendOf(tagId);
    }

    /** Writes a scaled value. Resolves with `{ outcome, error }` within two seconds, and never rejects. */
    write(tagId, value) {
        const tag = this.project.tags.find(({ id }) => id === tagId);
        return writeScaled(tag, value, (raw) => this.#plant.writeRaw(tagId, raw));
    }

    /** Presses a push button. Resolves like `write`. */
    press(elementId) {
        return this.#plant.press(elementId);
    }

    /** Lets go of a `hold` button. */
    release(elementId) {
        this.#plant.release(elementId);
    }

    releaseAll() {
        return this.#plant.releaseAll();
    }

    /** Rejects with the reason if the events could not be acknowledged. */
    async acknowledge(eventIds) {
        if (this.status.state !== 'online') {
            throw linkError('offline');
        }
        await this.#plant.acknowledge(eventIds, PANEL);
    }

    #updateStatus(changes) {
        this.status = { ...this.status, ...changes };
        this.emit('status', this.status);
    }
}
