import { ByteReader } from '../shared/ByteReader.js';
import { ByteWriter } from '../shared/ByteWriter.js';
import { badReply } from '../shared/errors.js';

// Siemens does not publish S7 communication. Fields and codes are those of Wireshark's packet-s7comm.c and of Snap7.
const PROTOCOL_ID = 0x32;
const MESSAGE = { job: 1, ack: 2, ackWithData: 3, userData: 7 };
const FUNCTION = { read: 0x04, write: 0x05, setUp: 0xf0 };

// An item starts: variable specification, 10 bytes follow, in the S7ANY syntax.
const ITEM_PREFIX = [0x12, 0x0a, 0x10];
const ITEM_TYPE = { bit: 1, byte: 2 };
const TRANSPORT = { bit: 3, bytes: 4, integer: 5 };

export const ITEM_OK = 0xff;

// What a PDU holds beside values. The overheads are the header, the function and the item count.
const JOB_OVERHEAD_BYTES = 12;
const REPLY_OVERHEAD_BYTES = 14;
const ITEM_ADDRESS_BYTES = 12;
const ITEM_HEADER_BYTES = 4;

// Below this, a 64-bit value could not be written.
const MIN_PDU_BYTES = JOB_OVERHEAD_BYTES + ITEM_ADDRESS_BYTES + ITEM_HEADER_BYTES + 8;

/** What fits a PDU: the items of a read, the room for them in its reply, and the largest value read or written. */
export function limitsOf(pduBytes) {
    const replyBytes = pduBytes - (pduBytes % 2) - REPLY_OVERHEAD_BYTES;
    return {
        items: Math.floor((pduBytes - JOB_OVERHEAD_BYTES) / ITEM_ADDRESS_BYTES),
        replyBytes,
        readBytes: replyBytes - ITEM_HEADER_BYTES,
        writeBytes: pduBytes - JOB_OVERHEAD_BYTES - ITEM_ADDRESS_BYTES - ITEM_HEADER_BYTES,
    };
}

/** The room that an item takes in a reply, which pads it to an even length. */
export function replyBytesOf(byteCount) {
    return ITEM_HEADER_BYTES + byteCount + (byteCount % 2);
}

/** A whole message, from one of the jobs below. The reply repeats `reference`. */
export function encodeJob(reference, { parameters, data = [] }) {
    return new ByteWriter()
        .uint8(PROTOCOL_ID)
        .uint8(MESSAGE.job)
        .zeros(2)
        .uint16(reference)
        .uint16(parameters.length)
        .uint16(data.length)
        .bytes(parameters)
        .bytes(data)
        .toBytes();
}

export function setUpJob({ maxJobs, pduBytes }) {
    const writer = new ByteWriter().uint8(FUNCTION.setUp).zeros(1);
    return { parameters: writer.uint16(maxJobs).uint16(maxJobs).uint16(pduBytes).toBytes() };
}

function encodeItems(functionCode, items) {
    const writer = new ByteWriter().uint8(functionCode).uint8(items.length);
    for (const { area, dbNumber, start, byteCount, bit = null } of items) {
        const bitAddress = start * 8 + (bit ?? 0);
        writer
            .bytes(ITEM_PREFIX)
            .uint8(bit === null ? ITEM_TYPE.byte : ITEM_TYPE.bit)
            .uint16(byteCount)
            .uint16(dbNumber)
            .uint8(area)
            .uint8(bitAddress >> 16)
            .uint16(bitAddress & 0xffff);
    }
    return writer.toBytes();
}

/** Each item is `{ area, dbNumber, start, byteCount }`. */
export function readJob(items) {
    return { parameters: encodeItems(FUNCTION.read, items) };
}

/** With a `bit`, `bytes` is one 0 or 1, and the PLC changes that bit alone. */
export function writeJob({ area, dbNumber, start, bit }, bytes) {
    const isBit = bit !== null;
    return {
        parameters: encodeItems(FUNCTION.write, [{ area, dbNumber, start, bit, byteCount: bytes.length }]),
        data: new ByteWriter()
            .zeros(1)
            .uint8(isBit ? TRANSPORT.bit : TRANSPORT.bytes)
            .uint16(isBit ? 1 : bytes.length * 8)
            .bytes(bytes)
            .toBytes(),
    };
}

/**
 * Gives `{ reference, errorCode, parameters, data }`, where `errorCode` is 0 unless the whole job was refused. Gives
 * null for a notice that the PLC sent unasked.
 */
export function decodeReply(message) {
    const reader = new ByteReader(message);
    if (reader.uint8() !== PROTOCOL_ID) {
        throw badReply('the message is not S7 communication');
    }
    const type = reader.uint8();
    if (type === MESSAGE.userData) {
        return null;
    }
    if (type !== MESSAGE.ack && type !== MESSAGE.ackWithData) {
        throw badReply(`message type ${type} is not a reply`);
    }
    reader.skip(2);
    const reference = reader.uint16();
    const parameterBytes = reader.uint16();
    const dataBytes = reader.uint16();
    const errorCode = reader.uint16();
    if (parameterBytes + dataBytes !== reader.remaining) {
        throw badReply('the lengths in the header are not those of the message');
    }
    return { reference, errorCode, parameters: reader.bytes(parameterBytes), data: reader.rest() };
}

function parametersOf(reply, functionCode) {
    const reader = new ByteReader(reply.parameters);
    if (reader.uint8() !== functionCode) {
        throw badReply('the reply is for another function');
    }
    return reader;
}

/** What the PLC grants: `{ maxJobs, pduBytes }`. */
export function decodeSetUpReply(reply) {
    const reader = parametersOf(reply, FUNCTION.setUp);
    reader.skip(1);
    const callingJobs = reader.uint16();
    const calledJobs = reader.uint16();
    const pduBytes = reader.uint16();
    if (pduBytes < MIN_PDU_BYTES) {
        throw badReply(`a PDU of ${pduBytes} bytes is too small`);
    }
    return { maxJobs: Math.max(1, Math.min(callingJobs, calledJobs)), pduBytes };
}

/**
 * Gives `{ returnCode, offset }` for each answered item, where `offset` is the place of its bytes in `reply.data`.
 * A PLC may answer only the first of the `items`.
 */
export function decodeReadReply(reply, items) {
    const itemCount = parametersOf(reply, FUNCTION.read).uint8();
    if (itemCount === 0 || itemCount > items.length) {
        throw badReply(`${itemCount} items answer a read of ${items.length}`);
    }
    const reader = new ByteReader(reply.data);
    const answers = [];
    for (let index = 0; index < itemCount; index++) {
        reader.skip(reader.offset % 2);
        const returnCode = reader.uint8();
        const transport = reader.uint8();
        const length = reader.uint16();
        answers.push({ returnCode, offset: reader.offset });
        // A refused item has no bytes, whatever its length says.
        if (returnCode === ITEM_OK) {
            const countsBits = transport === TRANSPORT.bytes || transport === TRANSPORT.integer;
            const byteCount = countsBits ? length / 8 : length;
            if (byteCount !== items[index].byteCount) {
                throw badReply(`${byteCount} bytes answer a read of ${items[index].byteCount}`);
            }
            reader.skip(byteCount);
        }
    }
    // Some servers pad the last item too.
    if (reader.remaining > reader.offset % 2) {
        throw badReply('bytes follow the last item');
    }
    return answers;
}

/** The return code of the one item that was written. */
export function decodeWriteReply(reply) {
    if (parametersOf(reply, FUNCTION.write).uint8() !== 1) {
        throw badReply('the reply is not for one written item');
    }
    return new ByteReader(reply.data).uint8();
}
