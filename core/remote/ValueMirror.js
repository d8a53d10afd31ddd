import { staleAfterMs } from '../link/timing.js';
import { Trends } from '../link/Trends.js';
import { stampOf, ValueTable } from '../link/ValueTable.js';
import { errorSchema } from './messages.js';

function resultOf(entry) {
    return entry.length > 2 ? { error: errorSchema.parse(entry[2]) } : { raw: entry[1] };
}

/** Subscribes to the tags that are watched, and turns the gateway's frames into tag values and trends. */
export class ValueMirror {
    #project;
    #clock;
    #tags;
    #watchCounts = new Map();
    #isSubscribeDue = false;
    #channel = null;
    // For each device, the newest result of every tag that its poll frames have named since the subscription began.
    #polled = new Map();

    constructor({ project, clock, pollMs, onChange }) {
        this.#project = project;
        this.#clock = clock;
        this.#tags = new Map(project.tags.map((tag) => [tag.id, tag]));
        this.table = new ValueTable({ clock, staleAfterMs: staleAfterMs(pollMs), onChange });
        this.trends = new Trends({ project, clock });
    }

    tagOf(tagId) {
        return this.#tags.get(tagId);
    }

    watch(tagIds) {
        const watched = [...tagIds];
        this.#count(watched, 1);
        return () => this.#count(watched.splice(0), -1);
    }

    /** Under another project an id may stand for another address or scale, so then no value is taken at all. */
    follow(channel) {
        const { project, devices } = channel.hello;
        if (project?.checksum !== this.#project.checksum) {
            this.unfollow();
            return;
        }
        if (this.#channel !== channel) {
            this.#channel = channel;
            this.#subscribeSoon();
        }
        const lostIds = new Set(devices.filter(({ state }) => state !== 'online').map(({ id }) => id));
        this.#lose(this.#project.tags.filter((tag) => lostIds.has(tag.deviceId)));
    }

    unfollow() {
        if (this.#channel) {
            this.#channel = null;
            this.#polled.clear();
            this.#lose(this.#project.tags);
        }
    }

    handleMessage(message) {
        if (!this.#channel) {
            return;
        }
        if (message.type === 'subscribe') {
            this.#polled.clear();
        } else if (message.type === 'trend') {
            this.#takeTrend(message);
        } else if (message.polledDeviceId) {
            this.#takePoll(message);
        } else {
            this.#takeReadings(message);
        }
    }

    /** These speak for no other tag. What the gateway calls stale only fills in for a tag that has no value yet. */
    #takeReadings({ ts, isStale, values }) {
        const tags = values.map(([tagId]) => this.#tags.get(tagId));
        const stamp = this.#stampOf(ts);
        this.table.apply(tags, values.map(resultOf), isStale ? { ...stamp, at: -Infinity } : stamp);
    }

    /** A poll frame names what changed, and vouches for the rest. */
    #takePoll({ polledDeviceId, ts, values }) {
        const polled = this.#polled.get(polledDeviceId) ?? { places: new Map(), results: [], tags: [], trended: [] };
        this.#polled.set(polledDeviceId, polled);
        const { places, results } = polled;
        for (const entry of values) {
            const place = places.get(entry[0]) ?? results.length;
            if (place === results.length) {
                places.set(entry[0], place);
            }
            results[place] = resultOf(entry);
        }
        // The table is quickest with the same list of tags each time.
        if (polled.tags.length < results.length) {
            polled.tags = [...places.keys()].map((tagId) => this.#tags.get(tagId));
            polled.trended = polled.tags.filter(({ id }) => this.trends.has(id));
        }
        const stamp = this.#stampOf(ts);
        this.table.apply(polled.tags, results, stamp);
        polled.trended.forEach(({ id }) => this.trends.record(id, stamp.wallAt, this.table.get(id).value));
    }

    /** The gateway's history takes the place of ours from its first sample on. */
    #takeTrend({ tagId, now, samples }) {
        const { wallAt } = this.#stampOf(now);
        samples.forEach(([ageMs, value]) => this.trends.record(tagId, wallAt - ageMs, value));
    }

    #stampOf(gatewayTime) {
        return stampOf(this.#clock, this.#channel.gatewayClock.toLocal(gatewayTime));
    }

    #lose(tags) {
        const wallNow = this.#clock.wallNow();
        tags.forEach((tag) => this.trends.record(tag.id, wallNow, null));
        this.table.markStale(tags);
    }

    #count(tagIds, step) {
        const sizeBefore = this.#watchCounts.size;
        for (const tagId of tagIds) {
            const count = (this.#watchCounts.get(tagId) ?? 0) + step;
            if (count > 0) {
                this.#watchCounts.set(tagId, count);
            } else {
                this.#watchCounts.delete(tagId);
            }
        }
        if (this.#watchCounts.size !== sizeBefore) {
            this.#subscribeSoon();
        }
    }

    /** All that a change of screen watches and unwatches makes one message. */
    #subscribeSoon() {
        if (this.#isSubscribeDue) {
            return;
        }
        this.#isSubscribeDue = true;
        queueMicrotask(() => {
            this.#isSubscribeDue = false;
            const tags = [...this.#watchCounts.keys()];
            this.#channel?.send({ type: 'subscribe', checksum: this.#project.checksum, tags });
        });
    }
}
