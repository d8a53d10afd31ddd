import { rawOfValue } from '../project/scaling.js';
import { linkError } from './errors.js';
import { refused } from './outcomes.js';
import { WRITE_DEADLINE_MS } from './timing.js';

export const PULSE_MS = 300;
const RELEASE_RETRY_MS = 1000;

// The PLC may clear the bit before it can be read, so any good read after the acknowledgement confirms an "on".
const anyValue = () => true;

// Several machines can share a host and port: units behind a bridge, and controllers in a rack.
function endpointOf({ host, port, options: { unitId, rack, slot, remoteTsap, path } }) {
    return JSON.stringify({ host, port, unitId, rack, slot, remoteTsap, path });
}

/** The link to the device that is owed a release. Since then it may have got a new id or a new address. */
function linkOwed(owed, links) {
    const candidates = links.filter(({ definition }) => definition.protocol === owed.protocol);
    return (
        candidates.find(({ definition }) => definition.id === owed.tag.deviceId) ??
        candidates.find(({ definition }) => endpointOf(definition) === owed.endpoint)
    );
}

/**
 * Presses buttons, and sees to it that each is released. A release is the one write that is tried until it lands: it
 * is stored as owed before its "on" is sent, so it also outlives a restart.
 */
export class PushButtons {
    #clock;
    #store;
    #onOverdue;
    #pressByTagId = new Map();
    #saving = Promise.resolve();

    constructor({ clock, store, onOverdue }) {
        this.#clock = clock;
        this.#store = store;
        this.#onOverdue = onOverdue;
    }

    /** The releases that should have landed and have not, as `{ tagId, label }`. */
    get overdue() {
        return [...this.#pressByTagId.values()]
            .filter((press) => press.isOverdue)
            .map(({ owed }) => ({ tagId: owed.tag.id, label: owed.label }));
    }

    /** Takes up the releases that an earlier run owed. Each carries its tag, as the project may have changed. */
    async restore(links) {
        for (const owed of await this.#store.loadOwedReleases()) {
            const link = linkOwed(owed, links);
            if (link) {
                this.#track({ owed, device: link.device, isDue: true, isOverdue: true });
            }
        }
        this.#onOverdue(this.overdue);
    }

    async press({ element, tag, link, holder, deadline }) {
        const { device } = link;
        const onRaw = rawOfValue(tag, element.onValue);
        const refusal = device.refusalOf(tag, onRaw) ?? this.refusalOf(tag);
        if (refusal) {
            return refused(refusal);
        }
        const failure =
            element.action === 'set'
                ? await device.send(tag, onRaw, deadline)
                : await this.#sendOwingRelease({ element, tag, link, holder, deadline, onRaw });
        return failure ?? device.confirm(tag, anyValue, deadline);
    }

    /** A tag has one holder at a time, and takes no other write until its release has landed. */
    refusalOf(tag) {
        return this.#pressByTagId.has(tag.id) ? linkError('buttonBusy') : null;
    }

    release({ element, holder }) {
        const press = this.#pressByTagId.get(element.tagId);
        if (element.action === 'hold' && press?.element === element && press.holder === holder) {
            this.#deliver(press);
        }
    }

    /** Releases whatever is pressed on a device, now or as soon as it can be reached. */
    releaseOn(device) {
        for (const press of this.#pressByTagId.values()) {
            if (press.device === device) {
                this.#deliver(press);
            }
        }
    }

    /** Releases everything, and waits until that has landed or a write's deadline has passed. */
    async releaseAll() {
        const presses = [...this.#pressByTagId.values()];
        presses.forEach((press) => this.#deliver(press));
        let timer;
        const deadlinePassed = new Promise((resolve) => {
            timer = this.#clock.setTimeout(resolve, WRITE_DEADLINE_MS);
        });
        await Promise.race([Promise.all(presses.map((press) => press.ended)), deadlinePassed]);
        this.#clock.clearTimeout(timer);
        await this.#saving;
    }

    async #sendOwingRelease({ element, tag, link, holder, deadline, onRaw }) {
        const owed = {
            tag,
            raw: rawOfValue(tag, element.offValue),
            label: element.label || tag.name,
            protocol: link.definition.protocol,
            endpoint: endpointOf(link.definition),
        };
        const press = this.#track({ owed, device: link.device, element, holder, isSending: true });
        const failure = await this.#storeThenSend(press, onRaw, deadline);
        press.isSending = false;
        if (failure?.outcome === 'refused') {
            this.#forget(press);
        } else if (failure || press.isDue) {
            this.#deliver(press);
        } else if (element.action === 'pulse') {
            press.timer = this.#clock.setTimeout(() => this.#deliver(press), PULSE_MS);
        }
        return failure;
    }

    async #storeThenSend(press, onRaw, deadline) {
        if (!(await this.#save())) {
            return refused(linkError('storageFailed'));
        }
        if (press.isDue) {
            return refused(linkError(press.device.isOpen ? 'releasedBeforeSent' : 'offline'));
        }
        return press.device.send(press.owed.tag, onRaw, deadline);
    }

    /** A release waits for the write before it, so that the two cannot change places. */
    async #deliver(press) {
        press.isDue = true;
        if (press.isSending) {
            return;
        }
        this.#clock.clearTimeout(press.timer);
        press.isSending = true;
        const { tag, raw } = press.owed;
        const deadline = this.#clock.now() + WRITE_DEADLINE_MS;
        const failure = await press.device.send(tag, raw, deadline);
        press.isSending = false;
        if (!failure) {
            this.#forget(press);
            // Read back only so that the screen need not wait for the next poll.
            await press.device.confirm(tag, anyValue, deadline);
            return;
        }
        if (press.device.isOpen) {
            press.timer = this.#clock.setTimeout(() => this.#deliver(press), RELEASE_RETRY_MS);
        }
        if (!press.isOverdue) {
            press.isOverdue = true;
            this.#onOverdue(this.overdue);
        }
    }

    #track(fields) {
        const press = { isDue: false, isOverdue: false, isSending: false, timer: null, ...fields };
        press.ended = new Promise((resolve) => {
            press.end = resolve;
        });
        this.#pressByTagId.set(press.owed.tag.id, press);
        return press;
    }

    #forget(press) {
        this.#pressByTagId.delete(press.owed.tag.id);
        // If this fails, the next start sends the release once more.
        this.#save();
        press.end();
        if (press.isOverdue) {
            this.#onOverdue(this.overdue);
        }
    }

    /** Saves run one at a time. Resolves with whether this one succeeded. */
    #save() {
        this.#saving = this.#saving
            .then(() => this.#store.saveOwedReleases([...this.#pressByTagId.values()].map((press) => press.owed)))
            .then(
                () => true,
                () => false,
            );
        return this.#saving;
    }
}
