import { ByteReader } from '../shared/ByteReader.js';
import { ByteWriter } from '../shared/ByteWriter.js';
import { badReply } from '../shared/errors.js';

// The encapsulation of CIP Volume 2, chapter 2.
export const COMMANDS = {
    nop: 0x00,
    registerSession: 0x65,
    unregisterSession: 0x66,
    sendRRData: 0x6f,
    sendUnitData: 0x70,
};
const KNOWN_COMMANDS = new Set(Object.values(COMMANDS));
const ITEMS = { nullAddress: 0x00, connectedAddress: 0xa1, connectedData: 0xb1, unconnectedData: 0xb2 };

export const SEQUENCE_BYTES = 2;
const HEADER_BYTES = 24;
const CONTEXT_AND_OPTIONS_BYTES = 12;
const INTERFACE_AND_TIMEOUT_BYTES = 6;
const PROTOCOL_VERSION = 1;
// The largest connection's data, and the items around it.
const MAX_DATA_BYTES = 4096;

export const LITTLE_ENDIAN = { littleEndian: true };

export function frameLength(bytes) {
    if (bytes.length < 4) {
        return null;
    }
    const header = new ByteReader(bytes, LITTLE_ENDIAN);
    if (!KNOWN_COMMANDS.has(header.uint16())) {
        throw badReply('the frame is not EtherNet/IP');
    }
    const dataBytes = header.uint16();
    if (dataBytes > MAX_DATA_BYTES) {
        throw badReply('the frame is larger than any connection');
    }
    return HEADER_BYTES + dataBytes;
}

function encodeFrame(command, sessionHandle, data) {
    return new ByteWriter(LITTLE_ENDIAN)
        .uint16(command)
        .uint16(data.length)
        .uint32(sessionHandle)
        .uint32(0)
        .zeros(CONTEXT_AND_OPTIONS_BYTES)
        .bytes(data)
        .toBytes();
}

function startItems(count) {
    return new ByteWriter(LITTLE_ENDIAN).zeros(INTERFACE_AND_TIMEOUT_BYTES).uint16(count);
}

export function encodeRegisterSession() {
    const data = new ByteWriter(LITTLE_ENDIAN).uint16(PROTOCOL_VERSION).uint16(0);
    return encodeFrame(COMMANDS.registerSession, 0, data.toBytes());
}

export function encodeUnregisterSession(sessionHandle) {
    return encodeFrame(COMMANDS.unregisterSession, sessionHandle, []);
}

export function encodeUnconnected({ sessionHandle, message }) {
    const items = startItems(2);
    items.uint16(ITEMS.nullAddress).uint16(0);
    items.uint16(ITEMS.unconnectedData).uint16(message.length).bytes(message);
    return encodeFrame(COMMANDS.sendRRData, sessionHandle, items.toBytes());
}

export function encodeConnected({ sessionHandle, connectionId, sequence, message }) {
    const dataBytes = SEQUENCE_BYTES + message.length;
    const items = startItems(2);
    items.uint16(ITEMS.connectedAddress).uint16(4).uint32(connectionId);
    items.uint16(ITEMS.connectedData).uint16(dataBytes).uint16(sequence).bytes(message);
    return encodeFrame(COMMANDS.sendUnitData, sessionHandle, items.toBytes());
}

function readItem(reader, wantedType) {
    const items = new Map();
    reader.skip(INTERFACE_AND_TIMEOUT_BYTES);
    for (let left = reader.uint16(); left > 0; left -= 1) {
        items.set(reader.uint16(), reader.bytes(reader.uint16()));
    }
    if (!items.has(wantedType) || reader.remaining > 0) {
        throw badReply('the frame’s items are not the expected ones');
    }
    return items.get(wantedType);
}

/** A frame's header, with the CIP `message` that it carries, and the `sequence` count of a connected one. */
export function decodeFrame(frame) {
    const reader = new ByteReader(frame, LITTLE_ENDIAN);
    const command = reader.uint16();
    reader.skip(2);
    const header = { command, sessionHandle: reader.uint32(), status: reader.uint32() };
    reader.skip(CONTEXT_AND_OPTIONS_BYTES);
    if (header.status === 0 && command === COMMANDS.sendRRData) {
        return { ...header, message: readItem(reader, ITEMS.unconnectedData) };
    }
    if (header.status === 0 && command === COMMANDS.sendUnitData) {
        const data = new ByteReader(readItem(reader, ITEMS.connectedData), LITTLE_ENDIAN);
        return { ...header, sequence: data.uint16(), message: data.rest() };
    }
    return header;
}
