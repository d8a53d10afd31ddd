import { linkError } from '../link/errors.js';
import { History } from '../link/History.js';
import { thinSamples } from '../link/thinSamples.js';
import { newEvent, noConnectionFields, noConnectionId, tagAlarmFields } from './alarmEvents.js';
import { acknowledged, cleared, isActive, isUnacknowledged, raisedAgain } from './alarmStates.js';
import { AlarmWriter } from './AlarmWriter.js';
import { conditionHolds } from './conditions.js';

export const LEAD_UP_MS = 60000;
const LEAD_UP_SAMPLES = 120;
const NO_CONNECTION_AFTER_MS = 10000;

// A definition that was moved to another tag is another alarm.
function keyOf({ definitionId, tagId }) {
    return `${definitionId} ${tagId}`;
}

/** Turns readings and acknowledgements into alarm events. An alarm has at most one event that is not closed. */
export class AlarmEngine {
    #clock;
    #crypto;
    #store;
    #writer;
    #watchedTags = new Map();
    #openEvents = new Map();
    #unreachableTimers = new Map();

    constructor({ project, platform: { clock, crypto }, store, onStored, onStorageError }) {
        this.#clock = clock;
        this.#crypto = crypto;
        this.#store = store;
        this.#writer = new AlarmWriter({ clock, store, onStored, onStorageError });
        const tags = new Map(project.tags.map((tag) => [tag.id, tag]));
        for (const definition of project.alarms) {
            if (!this.#watchedTags.has(definition.tagId)) {
                this.#watchedTags.set(definition.tagId, { history: new History(LEAD_UP_MS), alarms: [] });
            }
            const fields = tagAlarmFields(definition, tags.get(definition.tagId));
            const alarm = { key: keyOf(fields), definition, fields, holdsSince: null };
            this.#watchedTags.get(definition.tagId).alarms.push(alarm);
        }
    }

    watches(tagId) {
        return this.#watchedTags.has(tagId);
    }

    /** Takes up the events that an earlier run left open. One whose definition or device is gone clears. */
    async restore(deviceIds) {
        const known = new Set([
            ...[...this.#watchedTags.values()].flatMap(({ alarms }) => alarms.map((alarm) => alarm.key)),
            ...deviceIds.map((deviceId) => keyOf({ definitionId: noConnectionId(deviceId), tagId: null })),
        ]);
        for (const event of await this.#store.loadOpenAlarms()) {
            this.#openEvents.set(keyOf(event), event);
            if (!known.has(keyOf(event))) {
                this.#clear(keyOf(event));
            }
        }
    }

    /** Takes one poll's `{ tagId, value }` readings, made at wall time `t`. A null value neither raises nor clears. */
    evaluate(readings, t) {
        const now = this.#clock.now();
        for (const { tagId, value } of readings) {
            const watched = this.#watchedTags.get(tagId);
            if (!watched) {
                continue;
            }
            const number = value === null || Number.isNaN(value) ? null : Number(value);
            watched.history.record(t, number);
            if (number !== null) {
                for (const alarm of watched.alarms) {
                    this.#evaluateAlarm(alarm, number, watched.history, now);
                }
            }
        }
    }

    /** Only time spent trying counts towards "No connection": an offline link is not trying. */
    noteLinkState(device, state) {
        const fields = noConnectionFields(device);
        if (state === 'online' || state === 'offline') {
            this.#clock.clearTimeout(this.#unreachableTimers.get(device.id));
            this.#unreachableTimers.delete(device.id);
        } else if (!this.#unreachableTimers.has(device.id)) {
            const timer = this.#clock.setTimeout(() => this.#raise(fields), NO_CONNECTION_AFTER_MS);
            this.#unreachableTimers.set(device.id, timer);
            // A start after a stop takes up the changes that could not be stored by then.
            this.#writer.flush();
        }
        if (state === 'online') {
            this.#clear(keyOf(fields));
        }
    }

    async acknowledge(eventIds, ackedBy) {
        const wanted = new Set(eventIds);
        const events = [...this.#openEvents.values()]
            .filter((event) => wanted.has(event.id) && isUnacknowledged(event))
            .map((event) => acknowledged(event, this.#clock.wallNow(), ackedBy));
        events.forEach((event) => this.#change(event));
        if (!(await this.#writer.flush())) {
            throw linkError('storageFailed');
        }
        return events;
    }

    stop() {
        return this.#writer.stop();
    }

    #evaluateAlarm(alarm, value, history, now) {
        const event = this.#openEvents.get(alarm.key);
        const isRaised = event !== undefined && isActive(event);
        if (!conditionHolds(alarm.definition, value, isRaised)) {
            alarm.holdsSince = null;
            if (isRaised) {
                this.#clear(alarm.key);
            }
            return;
        }
        // Only a reading outside the condition restarts the delay, so a link that keeps dropping hides no alarm.
        alarm.holdsSince ??= now;
        if (!isRaised && now - alarm.holdsSince >= alarm.definition.delayMs) {
            this.#raise(alarm.fields, () => ({
                valueAtTrigger: value,
                leadUp: thinSamples(history.samplesUntil(this.#clock.wallNow()), LEAD_UP_SAMPLES),
            }));
        }
    }

    #raise(fields, describeTrigger) {
        const event = this.#openEvents.get(keyOf(fields));
        if (!event) {
            const id = this.#crypto.randomUuid();
            this.#change(newEvent({ ...fields, ...describeTrigger?.(), id, raisedAt: this.#clock.wallNow() }));
        } else if (!isActive(event)) {
            // A project update may have made it critical since, and then it must sound and be pushed.
            const { severity, text, advice } = fields;
            this.#change({ ...raisedAgain(event), severity, text, advice });
        }
    }

    #clear(key) {
        const event = this.#openEvents.get(key);
        if (event && isActive(event)) {
            this.#change(cleared(event, this.#clock.wallNow()));
        }
    }

    #change(event) {
        if (event.state === 'closed') {
            this.#openEvents.delete(keyOf(event));
        } else {
            this.#openEvents.set(keyOf(event), event);
        }
        this.#writer.add(event);
    }
}
