import { ByteReader } from '../shared/ByteReader.js';
import { ByteWriter } from '../shared/ByteWriter.js';
import { badReply } from '../shared/errors.js';

// ISO-on-TCP. A frame is a TPKT header (RFC 1006, 6) and one TPDU of ISO 8073 class 0 (RFC 905, 13).
const TPKT_VERSION = 3;
const TPKT_HEADER_BYTES = 4;
const DATA_HEADER_BYTES = 3;

export const TPDU = { connectionRequest: 0xe0, connectionConfirm: 0xd0, data: 0xf0 };
const TPDU_TYPE_MASK = 0xf0;
const LAST_FRAGMENT = 0x80;
const CLASS_0 = 0;
const OUR_REFERENCE = 1;

// RFC 905, 13.3.4. The size goes as a power of two.
const PARAMETER = { tpduSize: 0xc0, callingTsap: 0xc1, calledTsap: 0xc2 };
const MIN_TPDU_SIZE_POWER = 7;
const MAX_TPDU_SIZE_POWER = 10;
const MAX_TPDU_BYTES = 2 ** MAX_TPDU_SIZE_POWER;

export function frameLength(bytes) {
    if (bytes[0] !== TPKT_VERSION) {
        throw badReply('the frame is not ISO-on-TCP');
    }
    if (bytes.length < TPKT_HEADER_BYTES) {
        return null;
    }
    const length = (bytes[2] << 8) | bytes[3];
    if (length < TPKT_HEADER_BYTES + DATA_HEADER_BYTES || length > TPKT_HEADER_BYTES + MAX_TPDU_BYTES) {
        throw badReply(`a frame cannot have ${length} bytes`);
    }
    return length;
}

/** `header` is the TPDU's header after its first byte, which gives that header's length. */
function writeFrame(writer, header, payload = []) {
    return writer
        .uint8(TPKT_VERSION)
        .zeros(1)
        .uint16(TPKT_HEADER_BYTES + 1 + header.length + payload.length)
        .uint8(header.length)
        .bytes(header)
        .bytes(payload);
}

export function encodeConnectionRequest({ localTsap, remoteTsap }) {
    const header = new ByteWriter().uint8(TPDU.connectionRequest).zeros(2).uint16(OUR_REFERENCE).uint8(CLASS_0);
    header.uint8(PARAMETER.tpduSize).uint8(1).uint8(MAX_TPDU_SIZE_POWER);
    header.uint8(PARAMETER.callingTsap).uint8(2).uint16(localTsap);
    header.uint8(PARAMETER.calledTsap).uint8(2).uint16(remoteTsap);
    return writeFrame(new ByteWriter(), header.toBytes()).toBytes();
}

/** The frames that carry one S7 message: several, if it is larger than the agreed TPDU. */
export function encodeMessage(message, tpduBytes) {
    const fragmentBytes = tpduBytes - DATA_HEADER_BYTES;
    const writer = new ByteWriter();
    for (let start = 0; start < message.length; start += fragmentBytes) {
        const end = start + fragmentBytes;
        writeFrame(writer, [TPDU.data, end >= message.length ? LAST_FRAGMENT : 0], message.subarray(start, end));
    }
    return writer.toBytes();
}

function agreedTpduBytes(header) {
    const reader = new ByteReader(header);
    // The type, both references and the class.
    reader.skip(6);
    while (reader.remaining > 0) {
        const parameter = reader.uint8();
        const value = new ByteReader(reader.bytes(reader.uint8()));
        if (parameter === PARAMETER.tpduSize) {
            const power = value.uint8();
            if (power < MIN_TPDU_SIZE_POWER) {
                throw badReply('the TPDU size is below the smallest there is');
            }
            return Math.min(2 ** power, MAX_TPDU_BYTES);
        }
    }
    return MAX_TPDU_BYTES;
}

/** Gives `{ type }`, with `payload` and `isLast` for data, and with `tpduBytes` for a connection confirm. */
export function decodeFrame(frame) {
    const reader = new ByteReader(frame);
    reader.skip(TPKT_HEADER_BYTES);
    const header = reader.bytes(reader.uint8());
    if (header.length < DATA_HEADER_BYTES - 1) {
        throw badReply('the TPDU header is too short');
    }
    const type = header[0] & TPDU_TYPE_MASK;
    if (type === TPDU.data) {
        return { type, isLast: (header[1] & LAST_FRAGMENT) !== 0, payload: reader.rest() };
    }
    return type === TPDU.connectionConfirm ? { type, tpduBytes: agreedTpduBytes(header) } : { type };
}

/** Joins data TPDUs into S7 messages. */
export class FragmentBuffer {
    #unfinished = null;

    /** Returns the message that this fragment completes, or null. */
    push({ payload, isLast }) {
        if (isLast && !this.#unfinished) {
            return payload.length > 0 ? payload : null;
        }
        const joined = (this.#unfinished ?? new ByteWriter()).bytes(payload);
        if (joined.length > MAX_TPDU_BYTES) {
            throw badReply('the fragments add up to more than any PDU');
        }
        this.#unfinished = isLast ? null : joined;
        return isLast ? joined.toBytes() : null;
    }
}
