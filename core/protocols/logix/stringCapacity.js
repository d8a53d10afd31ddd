import { viewOf } from '../shared/ByteReader.js';
import { encodeReadTag } from './codec.js';
import { encodeTagPath } from './paths.js';
import { STATUS } from './statuses.js';
import { holdsValues, LEN_BYTES, SINT } from './types.js';

// A structure is padded to a multiple of four bytes.
const MAX_PAD_BYTES = 3;
const MIN_TELLING_LENGTH = 2;

function isPrintable(byte) {
    return byte >= 0x20 && byte <= 0x7e;
}

function holdsOnlyText(value) {
    const length = viewOf(value).getUint32(0, true);
    const characters = value.subarray(LEN_BYTES);
    const isLengthTelling = length >= MIN_TELLING_LENGTH && length <= characters.length;
    return isLengthTelling && characters.every((byte, at) => (at < length ? isPrintable(byte) : byte === 0));
}

/**
 * How many characters the structure at `segments` holds, or null if it is no string. Its handle does not say, and an
 * idle TIMER has the bytes of an empty string, so the controller is asked for the last element of its DATA.
 */
export async function stringCapacityOf(session, { segments, value }, options) {
    const room = value.length - LEN_BYTES;
    if (room <= 0) {
        return null;
    }
    for (let capacity = room; capacity >= Math.max(1, room - MAX_PAD_BYTES); capacity -= 1) {
        const path = encodeTagPath([...segments, 'DATA', capacity - 1]);
        const reply = await session.request(encodeReadTag({ path, count: 1 }), options);
        if (reply.status === STATUS.ok && holdsValues(reply, { type: SINT, count: 1 })) {
            return capacity;
        }
    }
    // A server that only imitates a controller may not serve a string's members.
    return holdsOnlyText(value) ? room : null;
}
