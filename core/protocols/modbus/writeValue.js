import { failBeforeWrite, wireError } from '../shared/errors.js';
import {
    checkEcho,
    dataOfRead,
    encodeMaskWrite,
    encodeRead,
    encodeWriteCoil,
    encodeWriteRegister,
    encodeWriteRegisters,
} from './codec.js';
import { EXCEPTIONS } from './exceptions.js';
import { encodeRegisters } from './values.js';

const LOW_BYTE = 0x00ff;
const ALL_BITS = 0xffff;

/** Most exceptions refuse a write. Three leave open whether it took effect, and must not be reported as refusals. */
async function sendWrite(ask, request) {
    const { pdu, error } = await ask(request);
    if (!error) {
        checkEcho(request, pdu);
        return;
    }
    switch (error.details.exception) {
        case EXCEPTIONS.acknowledge:
            return;
        case EXCEPTIONS.noReplyFromUnit:
        case EXCEPTIONS.deviceFailure:
            throw wireError('writeUncertain');
        default:
            throw error;
    }
}

function writeRegisters(bytes, { ask, location, alwaysWriteMultiple }) {
    const encode = bytes.length > 2 || alwaysWriteMultiple ? encodeWriteRegisters : encodeWriteRegister;
    return sendWrite(ask, encode(location.offset, bytes));
}

/** Without function 22 the whole register is written, but only if its high byte holds nothing that would be lost. */
async function writeLowByte(raw, target) {
    const { ask, location } = target;
    try {
        await sendWrite(ask, encodeMaskWrite(location.offset, { mask: LOW_BYTE, bits: raw }));
    } catch (error) {
        if (error.code !== 'modbusMaskWriteUnsupported') {
            throw error;
        }
        const { pdu } = await ask(encodeRead(location)).catch(failBeforeWrite);
        const highByte = pdu && dataOfRead(location, pdu)?.getUint8(0);
        if (highByte !== 0) {
            throw error;
        }
        await writeRegisters(Uint8Array.of(0, raw & LOW_BYTE), target);
    }
}

/**
 * Writes a raw value to `{ location, dataType, wordOrder, alwaysWriteMultiple, ask }`, where `ask(request)` sends one
 * request to the unit and resolves with its reply.
 */
export function writeValue(raw, target) {
    const { ask, location, dataType, wordOrder } = target;
    if (location.area === 'coil') {
        return sendWrite(ask, encodeWriteCoil(location.offset, raw));
    }
    if (location.bit !== null) {
        return sendWrite(ask, encodeMaskWrite(location.offset, { mask: 1 << location.bit, bits: raw ? ALL_BITS : 0 }));
    }
    if (dataType === 'int8' || dataType === 'uint8') {
        return writeLowByte(raw, target);
    }
    return writeRegisters(encodeRegisters(raw, { dataType, count: location.count, wordOrder }), target);
}
