import { ByteReader } from '../../protocols/shared/ByteReader.js';
import { ByteWriter } from '../../protocols/shared/ByteWriter.js';
import { remoteError } from '../errors.js';

// RFC 6455, 5.2.
export const OPCODES = { continuation: 0x0, text: 0x1, close: 0x8, ping: 0x9, pong: 0xa };
export const MASK_BYTES = 4;

const FINAL = 0x80;
const RESERVED = 0x70;
const OPCODE = 0x0f;
const CONTROL = 0x08;
const MASKED = 0x80;
const LONGEST_SHORT_LENGTH = 125;
const LENGTH_IN_16_BITS = 126;
const LENGTH_IN_64_BITS = 127;
const SHORT_HEADER_BYTES = 2;
const LONG_HEADER_BYTES = { [LENGTH_IN_16_BITS]: 4, [LENGTH_IN_64_BITS]: 10 };

export function badFrame(reason) {
    return remoteError('gatewayBadMessage', { reason });
}

function headerBytesOf(frame) {
    return LONG_HEADER_BYTES[frame[1]] ?? SHORT_HEADER_BYTES;
}

function readPayloadLength(reader) {
    const length = reader.uint8();
    if (length & MASKED) {
        throw badFrame('a server must not mask its frames');
    }
    if (length === LENGTH_IN_64_BITS) {
        return reader.uint32() * 2 ** 32 + reader.uint32();
    }
    return length === LENGTH_IN_16_BITS ? reader.uint16() : length;
}

/** The whole length of the server's frame that `bytes` starts with, or null while its header is incomplete. */
export function frameLength(bytes, maxPayloadBytes) {
    if (bytes.length < headerBytesOf(bytes)) {
        return null;
    }
    const reader = new ByteReader(bytes);
    const flags = reader.uint8();
    const length = readPayloadLength(reader);
    if (flags & RESERVED) {
        throw badFrame('no extension was agreed');
    }
    if (flags & CONTROL && (length > LONGEST_SHORT_LENGTH || !(flags & FINAL))) {
        throw badFrame('a control frame must be short and whole');
    }
    if (length > maxPayloadBytes) {
        throw badFrame('the frame is too long');
    }
    return reader.offset + length;
}

export function decodeFrame(frame) {
    return {
        isFinal: Boolean(frame[0] & FINAL),
        opcode: frame[0] & OPCODE,
        payload: frame.subarray(headerBytesOf(frame)),
    };
}

/** A whole message as one masked frame. */
export function encodeFrame(opcode, payload, mask) {
    const writer = new ByteWriter().uint8(FINAL | opcode);
    if (payload.length <= LONGEST_SHORT_LENGTH) {
        writer.uint8(MASKED | payload.length);
    } else if (payload.length <= 0xffff) {
        writer.uint8(MASKED | LENGTH_IN_16_BITS).uint16(payload.length);
    } else {
        writer.uint8(MASKED | LENGTH_IN_64_BITS);
        writer.uint32(0).uint32(payload.length);
    }
    const masked = payload.map((byte, index) => byte ^ mask[index % MASK_BYTES]);
    return writer.bytes(mask).bytes(masked).toBytes();
}
