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
    const runs = [];
    for (const slot of read.slots) {
        const run = runs.at(-1);
        if (run && canShareRead(read.symbol, run.at(-1).element, slot.element, gapBytes)) {
            run.push(slot);
        } else {
            runs.push([slot]);
        }
    }
    return runs.length === 1 ? [read] : runs.map((slots) => createRead(read.symbol, slots));
}

/** Takes the first `slotCount` slots of `reads[at]` as a read, and leaves the rest in its place. */
function takeSlots(reads, at, slotCount) {
    const { symbol, slots } = reads[at];
    if (slotCount === slots.length) {
        return reads.splice(at, 1)[0];
    }
    reads[at] = createRead(symbol, slots.slice(slotCount));
    return createRead(symbol, slots.slice(0, slotCount));
}

function countWhile(slots, isWanted) {
    const firstUnwanted = slots.findIndex((slot) => !isWanted(slot));
    return firstUnwanted === -1 ? slots.length : firstUnwanted;
}

function takeWhatFits(reads, at, room) {
    const { type, first, slots, requestBytes } = reads[at];
    const slotCount = countWhile(slots, ({ element }) => replyBytesOf(type, element - first + 1) <= room.replyBytes);
    return slotCount > 0 && requestBytes <= room.requestBytes ? takeSlots(reads, at, slotCount) : null;
}

/** A value larger than the connection goes alone, and the rest of it is fetched in fragments. */
function takeOversized(reads) {
    const { first, slots } = reads[0];
    const slotCount = countWhile(slots, ({ element }) => element === first);
    return takeSlots(reads, 0, slotCount);
}

/**
 * `reads` runs from those that mostly fill the reply to those that mostly fill the request. Taking from the end that
 * suits the emptier side fills both.
 */
function takePacket(reads, { messageBytes, canBatch }) {
    const overhead = canBatch ? MULTIPLE_OVERHEAD : NO_OVERHEAD;
    const room = {
        requestBytes: messageBytes - overhead.requestBytes - overhead.bytesEach,
        replyBytes: messageBytes - overhead.replyBytes - overhead.bytesEach,
    };
    const packet = [];
    do {
        const last = reads.length - 1;
        const [best, other] = room.replyBytes >= room.requestBytes ? [0, last] : [last, 0];
        const read = takeWhatFits(reads, best, room) ?? takeWhatFits(reads, other, room);
        if (!read) {
            break;
        }
        packet.push(read);
        room.requestBytes -= read.requestBytes + overhead.bytesEach;
        room.replyBytes -= read.replyBytes + overhead.bytesEach;
    } while (canBatch && reads.length > 0);
    return packet.length > 0 ? packet : [takeOversized(reads)];
}

function pack(reads, limits) {
    const replySurplus = (read) => read.replyBytes - read.requestBytes;
    const left = [...reads].sort((a, b) => replySurplus(b) - replySurplus(a));
    const packets = [];
    while (left.length > 0) {
        packets.push(takePacket(left, limits));
    }
    return packets;
}

function packInFewest(wholeReads, limits) {
    let fewest = null;
    for (const gapBytes of GAP_LIMITS_BYTES) {
        const reads = wholeReads.flatMap((read) => splitAtGaps(read, gapBytes));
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

function encodePacket(reads) {
    const requests = reads.map(({ segments, count }) => encodeReadTag({ path: encodeTagPath(segments), count }));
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
