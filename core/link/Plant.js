import { EventEmitter } from 'eventemitter3';
import { AlarmEngine } from '../alarms/AlarmEngine.js';
import { DeviceLink } from './DeviceLink.js';
import { linkError } from './errors.js';
import { refused } from './outcomes.js';
import { PushButtons } from './PushButtons.js';
import { DEFAULT_POLL_MS, staleAfterMs, WRITE_DEADLINE_MS } from './timing.js';
import { Trends } from './Trends.js';
import { ValueTable } from './ValueTable.js';

/**
 * Runs a project against its devices: polling, writes, buttons, trends and alarms. The phone runs one in panel mode,
 * and the gateway runs one for all its phones.
 *
 * `store` keeps what must outlive a restart: `loadOpenAlarms()`, `saveAlarms(events)` (one transaction),
 * `loadOwedReleases()` and `saveOwedReleases(list)`. `loadCredentials(device)` gives an OPC UA device's login.
 *
 * Events:
 * - `status` (status, deviceId)
 * - `values` (the tag values that changed)
 * - `poll` (stamp, deviceId), after the `values` of each answered cycle
 * - `alarms` (the events that changed, once they are stored)
 * - `owedReleases` (the button releases that are overdue)
 * - `storageError` (the error while alarm changes cannot be stored, then null)
 */
export class Plant extends EventEmitter {
    #clock;
    #tags;
    #elements;
    #links = new Map();
    #values;
    #trends;
    #alarms;
    #buttons;
    #restored = null;
    #run = null;

    constructor({ project, platform, store, pollMs = DEFAULT_POLL_MS, loadCredentials, createAdapter }) {
        super();
        const { clock } = platform;
        this.project = project;
        this.pollMs = pollMs;
        this.#clock = clock;
        this.#tags = new Map(project.tags.map((tag) => [tag.id, tag]));
        this.#elements = new Map(project.screens.flatMap((screen) => screen.elements.map((item) => [item.id, item])));
        this.#trends = new Trends({ project, clock });
        this.#values = new ValueTable({
            clock,
            staleAfterMs: staleAfterMs(pollMs),
            onChange: (changed) => this.#announce('values', changed),
        });
        this.#buttons = new PushButtons({ clock, store, onOverdue: (list) => this.#announce('owedReleases', list) });
        this.#alarms = new AlarmEngine({
            project,
            platform,
            store,
            onStored: (events) => this.#announce('alarms', events),
            onStorageError: (error) => this.#announce('storageError', error),
        });
        for (const device of project.devices) {
            this.#addLink({ device, platform, createAdapter, loadCredentials: () => loadCredentials(device) });
        }
    }

    get owedReleases() {
        return this.#buttons.overdue;
    }

    /** `{ state, error, retryAt, slowCycleMs }`, or null for a device without tags, which is never connected. */
    statusOf(deviceId) {
        return this.#links.get(deviceId)?.status ?? null;
    }

    tagValueOf(tagId) {
        return this.#values.get(tagId);
    }

    readAtOf(tagId) {
        return this.#values.readAt(tagId);
    }

    trendOf(tagId) {
        return this.#trends.samplesOf(tagId);
    }

    /** Opens a new socket to every device. Values are stale until read. Rejects if the store cannot be read. */
    async start() {
        const run = {};
        this.#run = run;
        this.#values.markStale(this.project.tags);
        this.#restored ??= this.#restore();
        await this.#restored;
        if (run === this.#run) {
            this.#links.forEach((link) => link.start());
        }
    }

    /** Releases every button, then closes. It can be started again. */
    async stop() {
        this.#run = null;
        for (const link of this.#links.values()) {
            // A phone may be suspended before this write's deadline could reset its socket. Releases get a new one.
            if (link.device.hasUnansweredWrite) {
                link.start();
            }
        }
        await this.#buttons.releaseAll();
        // A start may overtake this stop at either wait.
        if (this.#run === null) {
            await Promise.all([...this.#links.values()].map((link) => link.stop()));
        }
        if (this.#run === null) {
            await this.#alarms.stop();
        }
    }

    /** Cuts every backoff short. */
    retryNow() {
        this.#links.forEach((link) => link.retryNow());
    }

    /** Connects one device afresh, as after a person gave it a new password or trusted its certificate. */
    reconnect(deviceId) {
        if (this.#run) {
            this.#links.get(deviceId)?.start();
        }
    }

    setPollMs(pollMs) {
        this.pollMs = pollMs;
        this.#values.setStaleAfterMs(staleAfterMs(pollMs));
        this.#links.forEach((link) => link.setPollMs(pollMs));
    }

    /** Polls these tags until the returned function is called. */
    watch(tagIds) {
        const tags = tagIds.map((tagId) => this.#tags.get(tagId));
        tags.forEach((tag) => this.#links.get(tag.deviceId).watch(tag));
        return () => tags.splice(0).forEach((tag) => this.#links.get(tag.deviceId).unwatch(tag));
    }

    /** Resolves with `{ outcome, error }`. A `deadline`, on the monotonic clock, can only shorten the usual one. */
    async writeRaw(tagId, raw, { deadline } = {}) {
        const tag = this.#tags.get(tagId);
        const refusal = this.#run ? this.#buttons.refusalOf(tag) : linkError('offline');
        if (refusal) {
            return refused(refusal);
        }
        return this.#links.get(tag.deviceId).device.write(tag, raw, this.#noLaterThan(deadline));
    }

    /** Resolves with the outcome of the "on". Only the same `holder` can release a hold. */
    async press(elementId, { holder, deadline } = {}) {
        if (!this.#run) {
            return refused(linkError('offline'));
        }
        const element = this.#elements.get(elementId);
        const tag = this.#tags.get(element.tagId);
        const link = this.#links.get(tag.deviceId);
        return this.#buttons.press({ element, tag, link, holder, deadline: this.#noLaterThan(deadline) });
    }

    release(elementId, { holder } = {}) {
        this.#buttons.release({ element: this.#elements.get(elementId), holder });
    }

    releaseAll() {
        return this.#buttons.releaseAll();
    }

    /** Resolves, once they are stored, with the events that this call acknowledged. */
    acknowledge(eventIds, ackedBy) {
        return this.#alarms.acknowledge(eventIds, ackedBy);
    }

    /** A listener's fault is thrown in a turn of its own, where it cannot cut short a poll, a release or a save. */
    #announce(event, ...args) {
        try {
            this.emit(event, ...args);
        } catch (error) {
            this.#clock.setTimeout(() => {
                throw error;
            }, 0);
        }
    }

    #noLaterThan(deadline = Infinity) {
        return Math.min(deadline, this.#clock.now() + WRITE_DEADLINE_MS);
    }

    async #restore() {
        try {
            await this.#alarms.restore([...this.#links.keys()]);
            await this.#buttons.restore([...this.#links.values()]);
        } catch (error) {
            this.#restored = null;
            throw error;
        }
    }

    #addLink(deviceOptions) {
        const { device } = deviceOptions;
        const tags = this.project.tags.filter((tag) => tag.deviceId === device.id);
        if (tags.length === 0) {
            return;
        }
        const link = new DeviceLink({ ...deviceOptions, tags, values: this.#values, pollMs: this.pollMs });
        const recorded = tags.filter((tag) => this.#alarms.watches(tag.id) || this.#trends.has(tag.id));
        recorded.forEach((tag) => link.watch(tag));
        link.on('open', () => this.#buttons.releaseOn(link.device));
        link.on('status', () => this.#handleStatus(link, recorded));
        link.on('poll', (stamp) => {
            // What a slow cycle brings is too old to show as live, but it is a true reading, and may be an alarm.
            this.#record(recorded, stamp.wallAt, (tag) => this.#values.get(tag.id).value);
            this.#announce('poll', stamp, device.id);
        });
        this.#links.set(device.id, link);
    }

    #handleStatus({ definition, device, status }, recorded) {
        if (status.state !== 'online') {
            this.#record(recorded, this.#clock.wallNow(), () => null);
        }
        if (status.error) {
            this.#buttons.releaseOn(device);
        }
        this.#alarms.noteLinkState(definition, status.state);
        this.#announce('status', status, definition.id);
    }

    #record(tags, t, readingOf) {
        const readings = tags.map((tag) => ({ tagId: tag.id, value: readingOf(tag) }));
        readings.forEach(({ tagId, value }) => this.#trends.record(tagId, t, value));
        this.#alarms.evaluate(readings, t);
    }
}
