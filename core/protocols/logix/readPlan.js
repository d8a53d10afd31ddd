import { WeakCache } from '../shared/WeakCache.js';
import {
    encodeMultiple,
    encodeReadTag,
    MULTIPLE_OVERHEAD,
    READ_BYTES_BESIDE_PATH,
    REPLY_HEADER_BYTES,
} from './codec.js';
import { encodeTagPath, tagPathBytes } from './paths.js';
import { decoderOf, placeIn, segmentsTo } from './values.js';

// Reading across a gap in an array shortens the request and lengthens the reply. Which of these limits gives the
// fewest packets depends on the other tags, so each is tried.
const GAP_LIMITS_BYTES = [8, 24, 64, Infinity];
// Each packet that takes a part of a read copies the rest of its slots, so a long array starts out as several reads.
const MAX_SLOTS_PER_READ = 1000;
const NO_OVERHEAD = { requestBytes: 0, replyBytes: 0, bytesEach: 0 };

/** One Read Tag service, for `slots` of one symbol in the order of their elements. */
function createRead(symbol, slots) {
    const { type } = symbol;
    const first = slots[0].element;
    const count = first === null ? 1 : slots.at(-1).element - first + 1;
    const segments = segmentsTo(symbol.segments, first);
    const requestBytes = READ_BYTES_BESIDE_PATH + tagPathBytes(segments);
    return { symbol, type, segments, first, count, slots, requestBytes, replyBytes: replyBytesOf(type, count) };
}

function replyBytesOf(type, count) {
    const bytes = REPLY_HEADER_BYTES + type.header.length + count * type.bytes;
    return bytes + (bytes % 2);
}

function slotsBySymbol(items) {
    const groups = new Map();
    for (const item of items) {
        const { symbol, location } = item;
        const place = placeIn(symbol.type, location);
        if (!groups.has(symbol)) {
            groups.set(symbol, []);
        }
        groups.get(symbol).push({ item, element: place.element, decode: decoderOf(symbol.type, place) });
    }
    groups.forEach((slots) => slots.sort((a, b) => a.element - b.element));
    return groups;
}

function canShareRead({ type, suspects }, element, next, gapBytes) {
    if (element === next) {
        return true;
    }
    const isNear = (next - element - 1) * type.bytes <= gapBytes;
    return isNear && !type.isVariable && !suspects.has(element) && !suspects.has(next);
}

function splitAtGaps(read, gapBytes) {
    if (read.count === 1) {
        return [read];
    }
    const runs = [];
    for (const slot of read.slots) {
        const run = runs.at(-1);
        if (run?.length < MAX_SLOTS_PER_READ && canShareRead(read.symbol, run.at(-1).element, slot.element, gapBytes)) {
            run.push(slot);
        } else {
            runs.push([slot]);
        }
    }
    return runs.length === 1 ? [read] : runs.map((slots) => createRead(read.symbol, slots));
}

/**
 * Takes the first `slotCount` slots of the read `at` one end of `left`, and leaves the rest in its place. What is left
 * to pack is `left.reads` from index `front` to `back`.
 */
function takeSlots(left, at, slotCount) {
    const read = left.reads[at];
    if (slotCount < read.slots.length) {
        left.reads[at] = createRead(read.symbol, read.slots.slice(slotCount));
        return createRead(read.symbol, read.slots.slice(0, slotCount));
    }
    if (at === left.front) {
        left.front += 1;
    } else {
        left.back -= 1;
    }
    return read;
}

function countWhile(slots, isWanted) {
    const firstUnwanted = slots.findIndex((slot) => !isWanted(slot));
    return firstUnwanted === -1 ? slots.length : firstUnwanted;
}

function takeWhatFits(left, at, room) {
    const { type, first, slots, requestBytes } = left.reads[at];
    const slotCount = countWhile(slots, ({ element }) => replyBytesOf(type, element - first + 1) <= room.replyBytes);
    return slotCount > 0 && requestBytes <= room.requestBytes ? takeSlots(left, at, slotCount) : null;
}

/** A value larger than the connection goes alone, and the rest of it is fetched in fragments. */
function takeOversized(left) {
    const { first, slots } = left.reads[left.front];
    const slotCount = countWhile(slots, ({ element }) => element === first);
    return takeSlots(left, left.front, slotCount);
}

/**
 * The reads run from those that mostly fill the reply to those that mostly fill the request. Taking from the end that
 * suits the emptier side fills both.
 */
function takePacket(left, { messageBytes, canBatch }) {
    const overhead = canBatch ? MULTIPLE_OVERHEAD : NO_OVERHEAD;
    const room = {
        requestBytes: messageBytes - overhead.requestBytes - overhead.bytesEach,
        replyBytes: messageBytes - overhead.replyBytes - overhead.bytesEach,
    };
    const packet = [];
    do {
        const { front, back } = left;
        const isReplyEmptier = room.replyBytes >= room.requestBytes;
        const read =
            takeWhatFits(left, isReplyEmptier ? front : back, room) ??
            takeWhatFits(left, isReplyEmptier ? back : front, room);
        if (!read) {
            break;
        }
        packet.push(read);
        room.requestBytes -= read.requestBytes + overhead.bytesEach;
        room.replyBytes -= read.replyBytes + overhead.bytesEach;
    } while (canBatch && left.front <= left.back);
    return packet.length > 0 ? packet : [takeOversized(left)];
}

function pack(reads, limits) {
    const replySurplus = (read) => read.replyBytes - read.requestBytes;
    const sorted = [...reads].sort((a, b) => replySurplus(b) - replySurplus(a));
    const left = { reads: sorted, front: 0, back: reads.length - 1 };
    const packets = [];
    while (left.front <= left.back) {
        packets.push(takePacket(left, limits));
    }
    return packets;
}

function packInFewest(wholeReads, limits) {
    let fewest = null;
    let packedCount = null;
    for (const gapBytes of GAP_LIMITS_BYTES) {
        const reads = wholeReads.flatMap((read) => splitAtGaps(read, gapBytes));
        if (reads.length === packedCount) {
            continue;
        }
        packedCount = reads.length;
        const packets = pack(reads, limits);
        if (!fewest || packets.length < fewest.length) {
            fewest = packets;
        }
        if (fewest.length === 1 || reads.length === wholeReads.length) {
            break;
        }
    }
    return fewest;
}

function encodeRead({ segments, count }) {
    return encodeReadTag({ path: encodeTagPath(segments), count });
}

// Each change of screen makes a new plan, in which what is no array is asked for as before.
const wholeSymbolRequests = new WeakCache(({ segments }) => encodeRead({ segments, count: 1 }));

function encodePacket(reads) {
    const requests = reads.map((read) =>
        read.first === null ? wholeSymbolRequests.get(read.symbol) : encodeRead(read),
    );
    return requests.length === 1 ? requests[0] : encodeMultiple(requests);
}

/**
 * The packets `{ request, reads }` that fetch `items`, each `{ symbol, location }` as the symbol table gives them.
 * `limits` are the connection's `messageBytes`, and whether it `canBatch` reads in a Multiple Service Packet.
 */
export function planReads(items, limits) {
    const wholeReads = Array.from(slotsBySymbol(items), ([symbol, slots]) => createRead(symbol, slots));
    return packInFewest(wholeReads, limits).map((reads) => ({ reads, request: encodePacket(reads) }));
}
