import { badReply } from '../shared/errors.js';
import { joinBytes, NO_BYTES, UaReader } from './binary.js';
import { bodyReader, frameType, HEADER_BYTES, MAX_CHUNKS, MAX_MESSAGE_BYTES, startFrame } from './framing.js';

// OPC 10000-6, 6.7.2:
//
//   frame header | channel id | security header | sequence number, request id | body | padding | signature
//                                               |<----------------------- encrypted ----------------------->|

const CHANNEL_ID_BYTES = 4;
const SEQUENCE_HEADER_BYTES = 8;
const LARGEST_BLOCK_WITH_ONE_SIZE_BYTE = 256;
const WRAPS_AFTER = 0xffffffff - 1024;
const WRAPS_TO_BELOW = 1024;

/** Room for all but the body, in a chunk under a token. */
export const CHUNK_OVERHEAD_BYTES = 80;

function sizeBytesOf(cipher) {
    return cipher.blockBytes > LARGEST_BLOCK_WITH_ONE_SIZE_BYTE ? 2 : 1;
}

/** Every byte holds the low byte of the padding's size. Under a long RSA key, one more holds the high byte. */
function paddingFor(unpaddedBytes, cipher) {
    const sizeBytes = sizeBytesOf(cipher);
    const size = cipher.plainBlockBytes - ((unpaddedBytes + sizeBytes) % cipher.plainBlockBytes);
    const padding = new Uint8Array(size + sizeBytes).fill(size & 0xff);
    if (sizeBytes === 2) {
        padding[size + 1] = size >> 8;
    }
    return padding;
}

function withoutPadding(bytes, cipher) {
    const sizeBytes = sizeBytesOf(cipher);
    const reader = new UaReader(bytes.subarray(-sizeBytes));
    const size = sizeBytes === 2 ? reader.uint16() : reader.uint8();
    return new UaReader(bytes).bytes(bytes.length - size - sizeBytes);
}

export function encodeChunk({ type, channelId, sequenceNumber, requestId, body }, { header, guard }) {
    const { signatureBytes, sign, cipher } = guard.sending;
    const unpaddedBytes = SEQUENCE_HEADER_BYTES + body.length + signatureBytes;
    const padding = cipher ? paddingFor(unpaddedBytes, cipher) : NO_BYTES;
    const plainBytes = unpaddedBytes + padding.length;
    const sealedBytes = cipher ? (plainBytes / cipher.plainBlockBytes) * cipher.blockBytes : plainBytes;

    const start = startFrame(type, CHANNEL_ID_BYTES + header.length + sealedBytes)
        .uint32(channelId)
        .bytes(header);
    const clearBytes = start.length;
    start.uint32(sequenceNumber).uint32(requestId);
    const chunk = joinBytes(start.toBytes(), body, padding, new Uint8Array(signatureBytes));
    const signatureAt = chunk.length - signatureBytes;
    chunk.set(sign(chunk.subarray(0, signatureAt)), signatureAt);
    return cipher ? joinBytes(chunk.subarray(0, clearBytes), cipher.run(chunk.subarray(clearBytes))) : chunk;
}

// One reason for both faults, so that a forger learns nothing from which one it met.
function notAuthentic() {
    return badReply('a chunk cannot be decrypted, or its signature is wrong');
}

function decrypt(cipher, bytes) {
    try {
        return cipher.run(bytes);
    } catch {
        throw notAuthentic();
    }
}

/** Null for a chunk that brings a token. Its header needs no check, as only the pinned key can sign it. */
function readTokenId(type, reader) {
    if (type.startsWith('MSG')) {
        return reader.uint32();
    }
    reader.byteString(); // securityPolicyUri
    reader.byteString(); // senderCertificate
    reader.byteString(); // receiverCertificateThumbprint
    return null;
}

/** Decrypts and verifies a frame with `guardOf({ channelId, tokenId })`. */
export function decodeChunk(frame, guardOf) {
    const type = frameType(frame);
    const clear = bodyReader(frame);
    const channelId = clear.uint32();
    const tokenId = readTokenId(type, clear);
    const clearBytes = HEADER_BYTES + clear.offset;
    const { signatureBytes, verify, cipher } = guardOf({ channelId, tokenId }).receiving;

    const chunk = cipher ? joinBytes(frame.subarray(0, clearBytes), decrypt(cipher, clear.rest())) : frame;
    const signatureAt = chunk.length - signatureBytes;
    if (signatureAt < clearBytes || !verify(chunk.subarray(0, signatureAt), chunk.subarray(signatureAt))) {
        throw notAuthentic();
    }
    const content = chunk.subarray(clearBytes, signatureAt);
    const reader = new UaReader(cipher ? withoutPadding(content, cipher) : content);
    return { type, sequenceNumber: reader.uint32(), requestId: reader.uint32(), body: reader.rest() };
}

export function nextSequenceNumber(last) {
    return last > WRAPS_AFTER ? 1 : last + 1;
}

/** Joins the server's chunks into messages, and sees that none is missing or repeated. */
export class MessageAssembler {
    #lastSequenceNumber = null;
    #unfinished = new Map();
    #unfinishedBytes = 0;

    /** Returns the message's body once it is whole, and null until then. Of an aborted one, that is the reason. */
    add({ type, sequenceNumber, requestId, body }) {
        this.#checkSequence(type, sequenceNumber);
        const parts = this.#unfinished.get(requestId) ?? [];
        if (type.endsWith('C')) {
            this.#unfinishedBytes += CHUNK_OVERHEAD_BYTES + body.length;
            if (this.#unfinishedBytes > MAX_MESSAGE_BYTES || parts.length >= MAX_CHUNKS) {
                throw badReply('a message is larger than was agreed');
            }
            parts.push(body);
            this.#unfinished.set(requestId, parts);
            return null;
        }
        this.#unfinished.delete(requestId);
        for (const part of parts) {
            this.#unfinishedBytes -= CHUNK_OVERHEAD_BYTES + part.length;
        }
        return type.endsWith('A') || parts.length === 0 ? body : joinBytes(...parts, body);
    }

    #checkSequence(type, number) {
        const last = this.#lastSequenceNumber;
        const isNext = number === last + 1 || (last >= WRAPS_AFTER && number < WRAPS_TO_BELOW);
        // Some servers count afresh with each token. Such a chunk cannot be replayed, since it must answer our request.
        if (!isNext && !type.startsWith('OPN')) {
            throw badReply('a chunk is missing or repeated');
        }
        this.#lastSequenceNumber = number;
    }
}
