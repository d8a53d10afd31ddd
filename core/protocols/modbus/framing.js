import { badReply } from '../shared/errors.js';

// The MBAP header of Modbus Messaging on TCP/IP 1.0b, 3.1.3: transaction (2 bytes), protocol (2, always 0),
// length of what follows (2), unit (1).
const HEADER_BYTES = 7;
const UNIT_ID_AT = 6;

// Modbus Application Protocol 1.1b3, 4.1. The shortest reply is an exception.
const MAX_PDU_BYTES = 253;
const MIN_PDU_BYTES = 2;

function uint16At(bytes, at) {
    return (bytes[at] << 8) | bytes[at + 1];
}

export function frameLength(bytes) {
    if (bytes.length < UNIT_ID_AT) {
        return null;
    }
    if (uint16At(bytes, 2) !== 0) {
        throw badReply('the header is not that of Modbus TCP');
    }
    const pduBytes = uint16At(bytes, 4) - 1;
    if (pduBytes < MIN_PDU_BYTES || pduBytes > MAX_PDU_BYTES) {
        throw badReply(`the header announces a message of ${pduBytes} bytes`);
    }
    return HEADER_BYTES + pduBytes;
}

export function encodeFrame({ transactionId, unitId, pdu }) {
    const frame = new Uint8Array(HEADER_BYTES + pdu.length);
    frame.set([transactionId >> 8, transactionId & 0xff, 0, 0, 0, pdu.length + 1, unitId]);
    frame.set(pdu, HEADER_BYTES);
    return frame;
}

export function decodeFrame(frame) {
    return { transactionId: uint16At(frame, 0), unitId: frame[UNIT_ID_AT], pdu: frame.subarray(HEADER_BYTES) };
}
