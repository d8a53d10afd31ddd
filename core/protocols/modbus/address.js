import { NUMBER_TYPES } from '../shared/numberTypes.js';
import { holdsBits, MAX_REGISTERS_PER_READ, MAX_REGISTERS_PER_WRITE } from './codec.js';
import { modbusError } from './errors.js';

// address   = (reference | "@" offset) ["." bit]
// reference = the area's digit, then a number of four or five digits counted from 1. A coil may drop its zeros.
// offset    = the number on the wire, counted from 0
const ADDRESS = /^(@?)(\d{1,6})(?:\.(\d{1,2}))?$/;

const AREA_DIGITS = { coil: '0', discreteInput: '1', inputRegister: '3', holdingRegister: '4' };
const SHORT_REFERENCE_DIGITS = 5;
const OFFSETS_PER_AREA = 65536;
const BITS_PER_REGISTER = 16;

/** The area that a reference of five or six digits names, or null for any other text. */
export function areaOfReference(address) {
    const digit = /^(\d)\d{4,5}(\.\d+)?$/.exec(address.trim())?.[1];
    return Object.keys(AREA_DIGITS).find((area) => AREA_DIGITS[area] === digit) ?? null;
}

function referenceTo(area, number) {
    return AREA_DIGITS[area] + String(number).padStart(SHORT_REFERENCE_DIGITS - 1, '0');
}

function offsetOfReference(digits, area) {
    const namesArea = digits.length >= SHORT_REFERENCE_DIGITS;
    if (namesArea && digits[0] !== AREA_DIGITS[area]) {
        throw modbusError('modbusAreaDiffers', { reference: referenceTo(area, 1), number: Number(digits) });
    }
    const number = Number(namesArea ? digits.slice(1) : digits);
    if (number === 0) {
        throw modbusError('modbusReferenceZero', { reference: referenceTo(area, 1) });
    }
    if (!namesArea && area !== 'coil') {
        throw modbusError('modbusAddressAmbiguous', { reference: referenceTo(area, number), number });
    }
    return number - 1;
}

function registersOfText({ length, writable, area }) {
    if (!length) {
        throw modbusError('modbusLengthMissing');
    }
    const limit = 2 * (writable && area === 'holdingRegister' ? MAX_REGISTERS_PER_WRITE : MAX_REGISTERS_PER_READ);
    if (length > limit) {
        throw modbusError('modbusTextTooLong', { limit });
    }
    return Math.ceil(length / 2);
}

function countOf(tag, bit) {
    if (holdsBits(tag.area)) {
        if (tag.dataType !== 'bool' || bit !== null) {
            throw modbusError('modbusAreaHoldsBits');
        }
        return 1;
    }
    if (tag.dataType === 'bool') {
        if (bit === null || bit >= BITS_PER_REGISTER) {
            throw modbusError('modbusBitMissing');
        }
        return 1;
    }
    if (bit !== null) {
        throw modbusError('modbusBitNeedsBool');
    }
    return tag.dataType === 'string' ? registersOfText(tag) : Math.ceil(NUMBER_TYPES[tag.dataType].bytes / 2);
}

/**
 * Where a tag lies, as `{ area, offset, count, bit }`: `count` registers or coils from the wire's `offset`. `bit` is
 * null unless the tag is one bit of a register, where 0 is the least significant.
 */
export function parseAddress(tag) {
    const match = ADDRESS.exec(tag.address.trim());
    if (!match) {
        throw modbusError('modbusAddressInvalid');
    }
    if (!(tag.area in AREA_DIGITS)) {
        throw modbusError('modbusAreaMissing');
    }
    const [, atSign, digits, bitDigits] = match;
    const offset = atSign ? Number(digits) : offsetOfReference(digits, tag.area);
    const bit = bitDigits === undefined ? null : Number(bitDigits);
    const count = countOf(tag, bit);
    if (offset + count > OFFSETS_PER_AREA) {
        throw modbusError('modbusAddressTooHigh');
    }
    return { area: tag.area, offset, count, bit };
}
