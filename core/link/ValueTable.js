import { projectError } from '../project/errors.js';
import { valueOfRaw } from '../project/scaling.js';
import { WeakCache } from '../protocols/shared/WeakCache.js';

/** When a read began, on both clocks. A value's age counts from here. */
export function stampOf(clock, at = clock.now()) {
    return { at, wallAt: Math.round(clock.wallNow() - (clock.now() - at)) };
}

function errorInNumber(tag, raw, value) {
    if (typeof raw !== 'number') {
        return null;
    }
    if (!Number.isFinite(value)) {
        return projectError('valueNotFinite');
    }
    return tag.dataType === 'int64' && !Number.isSafeInteger(raw) ? projectError('valueNotExact') : null;
}

/** The tag value after a read: `previous` itself if nothing about it changed. */
function nextTagValue(previous, tag, result, quality, timestamp) {
    const { raw } = result;
    if (raw === previous.raw && quality === 'good' && previous.quality === 'good') {
        return previous;
    }
    const value = valueOfRaw(tag, raw);
    const error = result.error ?? errorInNumber(tag, raw, value);
    if (!error) {
        return { tagId: tag.id, raw, value, quality, error: null, timestamp };
    }
    if (error.message === previous.error?.message) {
        return previous;
    }
    return { tagId: tag.id, raw: null, value: null, quality: 'bad', error, timestamp };
}

/**
 * The latest `{ tagId, raw, value, quality, error, timestamp }` of each tag. A tag value is replaced only when its
 * value or quality changes, and `onChange` gets the replacements. A stale one's timestamp is that of its last read.
 */
export class ValueTable {
    #clock;
    #staleAfterMs;
    #onChange;
    #entries = new Map();
    #entriesByTags = new WeakCache((tags) => tags.map((tag) => this.#entryOf(tag.id)));
    #timer = null;
    #nextExpiry = Infinity;

    constructor({ clock, staleAfterMs, onChange }) {
        this.#clock = clock;
        this.#staleAfterMs = staleAfterMs;
        this.#onChange = onChange;
    }

    get(tagId) {
        return this.#entryOf(tagId).tagValue;
    }

    /** When the tag's last read began, on the monotonic clock. */
    readAt(tagId) {
        return this.#entryOf(tagId).stamp.at;
    }

    /** Asks the clock, since the timer that greys a value can run late. */
    isFresh(tagId) {
        const { tagValue, stamp } = this.#entryOf(tagId);
        return tagValue.quality === 'good' && this.#clock.now() < stamp.at + this.#staleAfterMs;
    }

    /** Takes an adapter's results. A read that began before the one already held is ignored. */
    apply(tags, results, stamp) {
        const expiry = stamp.at + this.#staleAfterMs;
        const quality = this.#clock.now() < expiry ? 'good' : 'stale';
        const entries = this.#entriesByTags.get(tags);
        const changed = [];
        for (let index = 0; index < tags.length; index++) {
            const entry = entries[index];
            if (stamp.at >= entry.stamp.at) {
                entry.stamp = stamp;
                const next = nextTagValue(entry.tagValue, tags[index], results[index], quality, stamp.wallAt);
                if (next !== entry.tagValue) {
                    entry.tagValue = next;
                    changed.push(next);
                }
            }
        }
        this.#expireNoLaterThan(expiry);
        this.#report(changed);
    }

    markStale(tags) {
        this.#turnStale(tags.map((tag) => this.#entries.get(tag.id)).filter(Boolean));
        this.#expire();
    }

    setStaleAfterMs(staleAfterMs) {
        this.#staleAfterMs = staleAfterMs;
        this.#expire();
    }

    #entryOf(tagId) {
        let entry = this.#entries.get(tagId);
        if (!entry) {
            const tagValue = { tagId, raw: null, value: null, quality: 'stale', error: null, timestamp: null };
            entry = { tagValue, stamp: { at: -Infinity, wallAt: null } };
            this.#entries.set(tagId, entry);
        }
        return entry;
    }

    #expireNoLaterThan(expiry) {
        if (expiry < this.#nextExpiry) {
            this.#clock.clearTimeout(this.#timer);
            this.#nextExpiry = expiry;
            this.#timer = this.#clock.setTimeout(() => this.#expire(), expiry - this.#clock.now());
        }
    }

    #expire() {
        this.#clock.clearTimeout(this.#timer);
        this.#nextExpiry = Infinity;
        const tooOld = this.#clock.now() - this.#staleAfterMs;
        const expired = [];
        let oldestFresh = Infinity;
        for (const entry of this.#entries.values()) {
            if (entry.tagValue.quality !== 'good') {
                continue;
            }
            if (entry.stamp.at <= tooOld) {
                expired.push(entry);
            } else {
                oldestFresh = Math.min(oldestFresh, entry.stamp.at);
            }
        }
        this.#expireNoLaterThan(oldestFresh + this.#staleAfterMs);
        this.#turnStale(expired);
    }

    #turnStale(entries) {
        const good = entries.filter((entry) => entry.tagValue.quality === 'good');
        for (const entry of good) {
            entry.tagValue = { ...entry.tagValue, quality: 'stale', timestamp: entry.stamp.wallAt };
        }
        this.#report(good.map((entry) => entry.tagValue));
    }

    #report(changed) {
        if (changed.length > 0) {
            this.#onChange(changed);
        }
    }
}
