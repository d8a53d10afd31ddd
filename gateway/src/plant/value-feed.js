function entryOf({ tagId, raw, error }) {
    return error ? [tagId, null, error] : [tagId, raw];
}

/**
 * Turns a plant's polls into `value` frames. A changed value is serialised once, however many phones watch it, and
 * each phone's frame is joined from those pieces.
 */
export class ValueFeed {
    #plant;
    #clock;
    #slots;
    #watchersByDevice;

    constructor(plant, clock) {
        const { tags, devices } = plant.project;
        const slotOf = (tag) => ({ tag, refreshedFor: null, tagValue: null, entryText: '' });
        this.#plant = plant;
        this.#clock = clock;
        this.#slots = new Map(tags.map((tag) => [tag.id, slotOf(tag)]));
        this.#watchersByDevice = new Map(devices.map((device) => [device.id, new Set()]));
        plant.on('poll', (stamp, deviceId) => this.#sendPoll(stamp, deviceId));
    }

    has(tagId) {
        return this.#slots.has(tagId);
    }

    /** Calls `sendText` with a frame for each answered poll of these tags' devices, until the result is called. */
    subscribe(tagIds, sendText) {
        const watchers = new Map();
        for (const slot of tagIds.map((tagId) => this.#slots.get(tagId))) {
            const watcher = watchers.get(slot.tag.deviceId) ?? { slots: [], sent: [], sendText };
            watchers.set(slot.tag.deviceId, watcher);
            watcher.slots.push(slot);
            watcher.sent.push(null);
        }
        watchers.forEach((watcher, deviceId) => this.#watchersByDevice.get(deviceId).add(watcher));
        const unwatch = this.#plant.watch(tagIds);
        return () => {
            watchers.forEach((watcher, deviceId) => this.#watchersByDevice.get(deviceId).delete(watcher));
            unwatch();
        };
    }

    /** `value` messages with what is known of these tags now. Each has the time of the read that it comes from. */
    readingsOf(tagIds) {
        const messages = new Map();
        for (const tagValue of tagIds.map((tagId) => this.#plant.tagValueOf(tagId))) {
            if (tagValue.timestamp !== null) {
                const ts = this.#plant.readAtOf(tagValue.tagId);
                const isStale = tagValue.quality === 'stale';
                const key = `${ts} ${isStale}`;
                const message = messages.get(key) ?? { type: 'value', ts, isStale, values: [] };
                messages.set(key, message);
                message.values.push(entryOf(tagValue));
            }
        }
        return [...messages.values()];
    }

    #sendPoll(stamp, deviceId) {
        const fields = { type: 'value', now: this.#clock.now(), ts: stamp.at, polledDeviceId: deviceId };
        const opening = `${JSON.stringify(fields).slice(0, -1)},"values":[`;
        for (const watcher of this.#watchersByDevice.get(deviceId)) {
            watcher.sendText(`${opening}${this.#changesFor(watcher, stamp).join(',')}]}`);
        }
    }

    #changesFor({ slots, sent }, stamp) {
        const changes = [];
        for (let index = 0; index < slots.length; index++) {
            const slot = slots[index];
            if (slot.refreshedFor !== stamp) {
                this.#refresh(slot, stamp);
            }
            if (slot.tagValue && slot.tagValue !== sent[index]) {
                sent[index] = slot.tagValue;
                changes.push(slot.entryText);
            }
        }
        return changes;
    }

    /** A poll that was under way when a tag was first watched has not read it, and must not speak for it. */
    #refresh(slot, stamp) {
        const tagId = slot.tag.id;
        const tagValue = this.#plant.readAtOf(tagId) >= stamp.at ? this.#plant.tagValueOf(tagId) : null;
        if (tagValue && tagValue !== slot.tagValue) {
            slot.entryText = JSON.stringify(entryOf(tagValue));
        }
        slot.tagValue = tagValue;
        slot.refreshedFor = stamp;
    }
}
