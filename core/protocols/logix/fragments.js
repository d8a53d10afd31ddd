import { viewOf } from '../shared/ByteReader.js';
import { ByteWriter } from '../shared/ByteWriter.js';
import { badReply } from '../shared/errors.js';
import { dataOf, encodeReadFragment } from './codec.js';
import { encodeTagPath } from './paths.js';
import { isCutShort, STATUS } from './statuses.js';
import { decodeTypedData } from './types.js';

// Twice the largest connection, and far more than the longest text that a tag can have.
const MAX_VALUE_BYTES = 8192;
const MAX_FRAGMENTS = 32;

/**
 * Follows a reply that was cut short with Read Tag Fragmented, and returns the reply as if it had come whole. What
 * it returns is still cut short if the value is too large, and is a refusal if a fragment was refused.
 */
export async function readRest(session, { segments, count }, firstReply, options) {
    const path = encodeTagPath(segments);
    const whole = new ByteWriter();
    let firstPart = null;
    let byteOffset = 0;

    function append(data) {
        const part = decodeTypedData(data);
        if (firstPart && (part.code !== firstPart.code || part.handle !== firstPart.handle)) {
            throw badReply('the type changed between fragments');
        }
        whole.bytes(firstPart ? part.values : data);
        firstPart ??= part;
        byteOffset += part.values.length;
    }

    let reply = firstReply;
    for (let fragments = 0; isCutShort(reply); fragments += 1) {
        // A read for which a Multiple Service Packet had no room left comes with no data at all.
        if (reply.status === STATUS.partialTransfer && reply.end > reply.start) {
            append(dataOf(reply));
        }
        if (fragments === MAX_FRAGMENTS || byteOffset > MAX_VALUE_BYTES) {
            return reply;
        }
        reply = await session.request(encodeReadFragment({ path, count, byteOffset }), options);
    }
    if (reply.status !== STATUS.ok) {
        return reply;
    }
    append(dataOf(reply));
    return { ...reply, view: viewOf(whole.toBytes()), start: 0, end: whole.length };
}
