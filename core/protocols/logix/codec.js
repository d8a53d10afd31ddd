import { ByteReader, viewOf } from '../shared/ByteReader.js';
import { ByteWriter } from '../shared/ByteWriter.js';
import { badReply } from '../shared/errors.js';
import { decodeLatin1 } from '../shared/latin1.js';
import { LITTLE_ENDIAN } from './framing.js';
import { IDENTITY, MESSAGE_ROUTER } from './paths.js';

// The tag services are those of Logix 5000 Controllers Data Access, 1756-PM020.
export const SERVICES = {
    getAttributesAll: 0x01,
    multiple: 0x0a,
    readTag: 0x4c,
    writeTag: 0x4d,
    readModifyWrite: 0x4e,
    readFragment: 0x52,
};
const IS_REPLY = 0x80;

export const REPLY_HEADER_BYTES = 4;
export const READ_BYTES_BESIDE_PATH = 4;
/** What a Multiple Service Packet adds to the services in it. */
export const MULTIPLE_OVERHEAD = { requestBytes: 8, replyBytes: 6, bytesEach: 2 };

/** A writer that holds a request's service and path, and is ready for its data. */
export function startRequest(service, path) {
    const pathWords = path.length / 2;
    return new ByteWriter(LITTLE_ENDIAN).uint8(service).uint8(pathWords).bytes(path);
}

export function encodeReadTag({ path, count }) {
    return startRequest(SERVICES.readTag, path).uint16(count).toBytes();
}

export function encodeReadFragment({ path, count, byteOffset }) {
    return startRequest(SERVICES.readFragment, path).uint16(count).uint32(byteOffset).toBytes();
}

export function encodeWriteTag({ path, type, value }) {
    return startRequest(SERVICES.writeTag, path).bytes(type.header).uint16(1).bytes(value).toBytes();
}

export function encodeWriteBit({ path, wordBytes, bit, isOn }) {
    const orMask = new Uint8Array(wordBytes);
    const andMask = new Uint8Array(wordBytes).fill(0xff);
    const changedMask = isOn ? orMask : andMask;
    changedMask[Math.floor(bit / 8)] ^= 1 << (bit % 8);
    return startRequest(SERVICES.readModifyWrite, path).uint16(wordBytes).bytes(orMask).bytes(andMask).toBytes();
}

export function encodeMultiple(requests) {
    const writer = startRequest(SERVICES.multiple, MESSAGE_ROUTER).uint16(requests.length);
    let offset = 2 + 2 * requests.length;
    for (const request of requests) {
        writer.uint16(offset);
        offset += request.length;
    }
    requests.forEach((request) => writer.bytes(request));
    return writer.toBytes();
}

export function encodeReadIdentity() {
    return startRequest(SERVICES.getAttributesAll, IDENTITY).toBytes();
}

export function dataOf({ view, start, end }) {
    return new Uint8Array(view.buffer, view.byteOffset + start, end - start);
}

function decodeReplyAt(view, at, end, service) {
    if (at + REPLY_HEADER_BYTES > end || end > view.byteLength) {
        throw badReply('a reply lies outside its message');
    }
    if (view.getUint8(at) !== (service | IS_REPLY)) {
        throw badReply('the reply is for another service');
    }
    const statusWords = view.getUint8(at + 3);
    const start = at + REPLY_HEADER_BYTES + 2 * statusWords;
    if (start > end) {
        throw badReply('the status runs past the end of the reply');
    }
    const extendedStatus = statusWords > 0 ? view.getUint16(at + REPLY_HEADER_BYTES, true) : null;
    return { status: view.getUint8(at + 2), extendedStatus, view, start, end };
}

/**
 * A reply is `{ status, extendedStatus, view, start, end }`, with its data in `view` from `start` to `end`. The
 * hundreds of replies in one packet share a view, since making one each is slow on a phone.
 */
export function decodeReply(message, service) {
    return decodeReplyAt(viewOf(message), 0, message.length, service);
}

/** The replies to the `count` reads in a Multiple Service Packet. */
export function decodeMultiple({ view, start, end }, count) {
    const offsetsEnd = start + 2 + 2 * count;
    if (offsetsEnd > end || view.getUint16(start, true) !== count) {
        throw badReply('the number of replies is not the number of requests');
    }
    let at = start + view.getUint16(start + 2, true);
    if (at < offsetsEnd) {
        throw badReply('a reply starts inside the list of offsets');
    }
    const replies = [];
    for (let next = 1; next <= count; next += 1) {
        const nextAt = next < count ? start + view.getUint16(start + 2 + 2 * next, true) : end;
        replies.push(decodeReplyAt(view, at, nextAt, SERVICES.readTag));
        at = nextAt;
    }
    return replies;
}

// CIP Volume 1, the Identity object.
export function decodeIdentity(data) {
    const reader = new ByteReader(data, LITTLE_ENDIAN);
    reader.skip(2); // vendor
    const deviceType = reader.uint16();
    reader.skip(10); // product code, revision, status and serial number
    return { deviceType, productName: decodeLatin1(reader.bytes(reader.uint8())) };
}
