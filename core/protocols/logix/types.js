import { ByteReader } from '../shared/ByteReader.js';
import { badReply } from '../shared/errors.js';
import { NUMBER_TYPES } from '../shared/numberTypes.js';
import { LITTLE_ENDIAN } from './framing.js';

// A controller's type has:
// - `header`, the bytes that announce it in a read's reply and in a write;
// - `bytes`, the size of one value, or the largest if it `isVariable`;
// - `dataType`, the project's type for it, or null;
// - for text, `lengthBytes` ahead of up to `capacity` characters.

const STRUCTURE = 0xa0;
const HANDLE_BYTES = 2;
const STRING_HANDLE = 0x0fce;
export const LEN_BYTES = 4;

function atomic(code, name, dataType, bytes = NUMBER_TYPES[dataType].bytes) {
    return { code, handle: null, header: Uint8Array.of(code, 0), name, dataType, bytes, isVariable: false };
}

function countedText(code, lengthBytes, capacity) {
    return { ...atomic(code, 'STRING', 'string', lengthBytes + capacity), isVariable: true, lengthBytes, capacity };
}

export function structureType({ handle, bytes }) {
    const header = Uint8Array.of(STRUCTURE, HANDLE_BYTES, handle & 0xff, handle >> 8);
    return { code: STRUCTURE, handle, header, name: 'STRUCT', dataType: null, bytes, isVariable: false };
}

/** A structure of a DINT named LEN and a SINT array named DATA. */
export function stringType({ handle, bytes }, capacity) {
    return {
        ...structureType({ handle, bytes }),
        name: 'STRING',
        dataType: 'string',
        lengthBytes: LEN_BYTES,
        capacity,
    };
}

const STRING = stringType({ handle: STRING_HANDLE, bytes: 88 }, 82);
const SHORT_STRING = countedText(0xda, 1, 255);
export const SINT = atomic(0xc2, 'SINT', 'int8');
const DINT = atomic(0xc4, 'DINT', 'int32');
export const DWORD = atomic(0xd3, 'DWORD', 'uint32');
// Studio 5000 has no DWORD. What a Logix controller sends under that code is 32 elements of a BOOL array.
const BOOL_ARRAY = atomic(DWORD.code, 'BOOL[]', null, DWORD.bytes);

// CIP Volume 1, appendix C-6.1. Of those with one dataType, the usual one is first.
const COMMON_TYPES = [
    atomic(0xc1, 'BOOL', 'bool', 1),
    SINT,
    atomic(0xc3, 'INT', 'int16'),
    DINT,
    atomic(0xc5, 'LINT', 'int64'),
    atomic(0xc6, 'USINT', 'uint8'),
    atomic(0xc7, 'UINT', 'uint16'),
    atomic(0xc8, 'UDINT', 'uint32'),
    atomic(0xc9, 'ULINT', null, 8),
    atomic(0xca, 'REAL', 'float32'),
    atomic(0xcb, 'LREAL', 'float64'),
    atomic(0xd1, 'BYTE', 'uint8'),
    atomic(0xd2, 'WORD', 'uint16'),
    atomic(0xd4, 'LWORD', null, 8),
    countedText(0xd0, 2, 1000),
];
const CODES_WITH_BITS = new Set([0xc2, 0xc3, 0xc4, 0xc5, 0xc6, 0xc7, 0xc8, 0xc9, 0xd1, 0xd2, 0xd3, 0xd4]);

export const LOGIX_TYPES = [STRING, BOOL_ARRAY, ...COMMON_TYPES, SHORT_STRING];
export const MICRO800_TYPES = [SHORT_STRING, ...COMMON_TYPES, DWORD, STRING];

export function hasBits(type) {
    return CODES_WITH_BITS.has(type.code);
}

export function isBoolElement({ dataType, index, bit }) {
    return dataType === 'bool' && index !== null && bit === null;
}

/** The likeliest of `types` for a location that has not been read yet. */
export function guessType(location, types) {
    if (location.bit !== null) {
        return DINT;
    }
    return isBoolElement(location)
        ? types.find((type) => type.code === DWORD.code)
        : types.find((type) => type.dataType === location.dataType);
}

/** A type that no tag can have, such as a date. */
export function foreignType({ code }) {
    return { ...atomic(code, `CIP 0x${code.toString(16)}`, null, 8), isVariable: true };
}

/** Splits the data of a read's reply into its type's `code` and `handle`, and the `values`. */
export function decodeTypedData(data) {
    const reader = new ByteReader(data, LITTLE_ENDIAN);
    const code = reader.uint8();
    // After a BOOL's code comes its place in its byte, which says nothing about its value.
    const detail = reader.uint8();
    if (code === STRUCTURE && detail !== HANDLE_BYTES) {
        throw badReply('the structure has no handle');
    }
    return { code, handle: code === STRUCTURE ? reader.uint16() : null, values: reader.rest() };
}

/** Whether a reply's data is exactly `count` values of `type`, with or without a byte that pads it to a word. */
export function holdsValues({ view, start, end }, { type, count }) {
    const valueBytes = end - start - type.header.length;
    if (valueBytes <= 0 || view.getUint8(start) !== type.code) {
        return false;
    }
    if (type.handle !== null && view.getUint16(start + 2, true) !== type.handle) {
        return false;
    }
    const expectedBytes = count * type.bytes;
    return type.isVariable || valueBytes === expectedBytes || valueBytes === expectedBytes + (expectedBytes % 2);
}
