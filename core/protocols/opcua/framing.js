import { badReply } from '../shared/errors.js';
import { UaReader, UaWriter } from './binary.js';

// The connection protocol of OPC 10000-6, 7.1.2.
export const PROTOCOL_VERSION = 0;
export const HEADER_BYTES = 8;
export const MAX_MESSAGE_BYTES = 16 * 1024 * 1024;
export const MAX_CHUNKS = 4096;

const MAX_FRAME_BYTES = 65536;
const SMALLEST_BUFFER_BYTES = 1024;

// A message's three letters, then F for its final chunk, C for an earlier one, or A if the sender gave it up.
const SERVER_FRAME_TYPES = ['ACKF', 'ERRF', 'OPNF', 'OPNC', 'MSGF', 'MSGC', 'MSGA'];

export function frameType(frame) {
    return String.fromCharCode(frame[0], frame[1], frame[2], frame[3]);
}

export function frameLength(bytes) {
    if (bytes.length < HEADER_BYTES) {
        return null;
    }
    if (!SERVER_FRAME_TYPES.includes(frameType(bytes))) {
        throw badReply('this is not an OPC UA frame');
    }
    const length = new UaReader(bytes.subarray(4)).uint32();
    if (length < HEADER_BYTES || length > MAX_FRAME_BYTES) {
        throw badReply('the length of a frame is out of bounds');
    }
    return length;
}

export function startFrame(type, bodyBytes) {
    const letters = Uint8Array.from(type, (letter) => letter.charCodeAt(0));
    return new UaWriter().bytes(letters).uint32(HEADER_BYTES + bodyBytes);
}

export function bodyReader(frame) {
    return new UaReader(frame.subarray(HEADER_BYTES));
}

export function encodeHello(url) {
    const body = new UaWriter()
        .uint32(PROTOCOL_VERSION)
        .uint32(MAX_FRAME_BYTES) // receiveBufferSize
        .uint32(MAX_FRAME_BYTES) // sendBufferSize
        .uint32(MAX_MESSAGE_BYTES)
        .uint32(MAX_CHUNKS)
        .string(url)
        .toBytes();
    return startFrame('HELF', body.length).bytes(body).toBytes();
}

/** What the server takes from us. It writes 0 for no limit. */
export function decodeAcknowledge(frame) {
    const reader = bodyReader(frame);
    reader.uint32(); // protocolVersion
    const receiveBufferBytes = reader.uint32();
    reader.uint32(); // sendBufferSize
    if (receiveBufferBytes < SMALLEST_BUFFER_BYTES) {
        throw badReply('the buffer of the server is smaller than the standard allows');
    }
    return {
        frameBytes: Math.min(receiveBufferBytes, MAX_FRAME_BYTES),
        messageBytes: reader.uint32() || Infinity,
        chunks: reader.uint32() || Infinity,
    };
}
