import { readJob, replyBytesOf } from './codec.js';

// A read is bounded twice: by the items that its request holds, and by the bytes that its reply holds. Reading the gap
// between two items trades bytes for an item, so a request that runs out of items reads its narrowest gaps.

function byPlace(a, b) {
    return a.area - b.area || a.dbNumber - b.dbNumber || a.start - b.start;
}

/** An item covers the sorted entries `first` to `last`. */
function itemOf({ area, dbNumber, start, byteCount, isolated, avoidsGaps }, position) {
    return { area, dbNumber, start, byteCount, isolated, avoidsGaps, first: position, last: position };
}

function joinedByteCount(left, right) {
    return Math.max(left.byteCount, right.start + right.byteCount - left.start);
}

function join(left, right) {
    return { ...left, byteCount: joinedByteCount(left, right), avoidsGaps: right.avoidsGaps, last: right.last };
}

function canJoin(left, right) {
    const areNeighbours = left.last + 1 === right.first && left.area === right.area && left.dbNumber === right.dbNumber;
    const hasGap = left.start + left.byteCount < right.start;
    return areNeighbours && !left.isolated && !right.isolated && !(hasGap && left.avoidsGaps && right.avoidsGaps);
}

/** The bytes that a reply grows by when two items become one. */
function joinCost(left, right) {
    if (!canJoin(left, right)) {
        return Infinity;
    }
    return replyBytesOf(joinedByteCount(left, right)) - replyBytesOf(left.byteCount) - replyBytesOf(right.byteCount);
}

/** The items of one request, as it fills. */
class RequestDraft {
    #limits;
    #replyBytes;
    // The cost of joining each item with the next.
    #joinCosts = [];

    constructor(firstItem, limits) {
        this.items = [firstItem];
        this.#limits = limits;
        this.#replyBytes = replyBytesOf(firstItem.byteCount);
    }

    /** Adds the item if it can be made to fit, and says whether it did. */
    tryAdd(item) {
        const costToLast = joinCost(this.items.at(-1), item);
        const cheapest = Math.min(costToLast, ...this.#joinCosts);
        const joins = cheapest <= 0 || this.items.length === this.#limits.items;
        const replyBytes = this.#replyBytes + replyBytesOf(item.byteCount) + (joins ? cheapest : 0);
        if (replyBytes > this.#limits.replyBytes) {
            return false;
        }
        this.#replyBytes = replyBytes;
        this.items.push(item);
        this.#joinCosts.push(costToLast);
        if (joins) {
            this.#joinAt(this.#joinCosts.indexOf(cheapest));
        }
        return true;
    }

    hasRoomFor(item) {
        const replyBytes = this.#replyBytes + replyBytesOf(item.byteCount);
        return this.items.length < this.#limits.items && replyBytes <= this.#limits.replyBytes;
    }

    #joinAt(index) {
        const { items } = this;
        items.splice(index, 2, join(items[index], items[index + 1]));
        this.#joinCosts.splice(index, 1);
        for (const left of [index - 1, index]) {
            if (left >= 0 && left < this.#joinCosts.length) {
                this.#joinCosts[left] = joinCost(items[left], items[left + 1]);
            }
        }
    }
}

/**
 * Returns a function that gives the first of `drafts` with room for an item, if any. Drafts only fill up, so the search
 * for each size goes on from where it last stopped.
 */
function roomFinder(drafts) {
    const indexByByteCount = new Map();
    return (item) => {
        let index = indexByByteCount.get(item.byteCount) ?? 0;
        while (index < drafts.length && !drafts[index].hasRoomFor(item)) {
            index += 1;
        }
        indexByByteCount.set(item.byteCount, index);
        return drafts[index];
    };
}

/**
 * Packs entries into requests that keep within `limits`. An entry is a location, which is an item of its own if it is
 * `isolated`. No gap is read between two that have `avoidsGaps`.
 *
 * A request is `{ job, items }`, and each item has the `entries` that lie in it.
 */
export function planReads(entries, limits) {
    const sorted = [...entries].sort(byPlace);
    const drafts = [];
    const firstWithRoomFor = roomFinder(drafts);
    let draft = null;
    for (const item of sorted.map(itemOf)) {
        if (draft?.tryAdd(item)) {
            continue;
        }
        // An earlier request has room left if a long string ended it.
        draft = firstWithRoomFor(item);
        if (!draft?.tryAdd(item)) {
            draft = new RequestDraft(item, limits);
            drafts.push(draft);
        }
    }
    return drafts.map(({ items }) => ({
        job: readJob(items),
        items: items.map((item) => ({ ...item, entries: sorted.slice(item.first, item.last + 1) })),
    }));
}
