import { NUMBER_TYPES } from '../shared/numberTypes.js';
import { s7Error } from './errors.js';
import { MAX_STRING_LENGTH, STRING_HEADER_BYTES } from './strings.js';

// address = ["%"] area (["X"] byte "." bit | ("B" | "W" | "D") byte)
// area    = "DB" number ".DB" | "M" | "I" | "E" | "Q" | "A" | "V"
const ADDRESS = /^%?(DB(\d+)\.DB|[MIEQAV])(?:X?(\d+)\.(\d+)|([BWD])(\d+))$/;
const TIMER_COUNTER_OR_PERIPHERAL = /^%?([TCZ]\d+|P[IEQA][BWD]\d+|.+:P)$/;

const AREA_CODES = { I: 0x81, E: 0x81, Q: 0x82, A: 0x82, M: 0x83 };
const DATA_BLOCK_AREA = 0x84;
const V_MEMORY_DB_NUMBER = 1;
const MAX_DB_NUMBER = 65535;
const MAX_AREA_BYTES = 65536;
const LAST_BIT = 7;

// What is wider than a double word is addressed by its first byte.
const WIDTH_LETTERS = { bool: 'X', int16: 'W', uint16: 'W', int32: 'D', uint32: 'D', float32: 'D' };

function widthLetterOf(dataType) {
    return WIDTH_LETTERS[dataType] ?? 'B';
}

function suitableAddress(areaName, start, dataType) {
    if (dataType !== 'bool') {
        return `${areaName}${widthLetterOf(dataType)}${start}`;
    }
    return areaName.startsWith('DB') ? `${areaName}X${start}.0` : `${areaName}${start}.0`;
}

function areaOf(areaName, dbDigits) {
    if (areaName in AREA_CODES) {
        return { area: AREA_CODES[areaName], dbNumber: 0 };
    }
    const dbNumber = areaName === 'V' ? V_MEMORY_DB_NUMBER : Number(dbDigits);
    if (dbNumber < 1 || dbNumber > MAX_DB_NUMBER) {
        throw s7Error('s7BlockNumberInvalid');
    }
    return { area: DATA_BLOCK_AREA, dbNumber };
}

function byteCountOf({ dataType, length = MAX_STRING_LENGTH }) {
    if (dataType !== 'string') {
        return dataType === 'bool' ? 1 : NUMBER_TYPES[dataType].bytes;
    }
    if (length > MAX_STRING_LENGTH) {
        throw s7Error('s7StringLengthInvalid');
    }
    return STRING_HEADER_BYTES + length;
}

/**
 * Where a tag lies: `{ area, dbNumber, start, byteCount, bit }`. `area` is the code on the wire, `dbNumber` is 0
 * outside data blocks, and `bit` is null for all but a bool.
 */
export function parseAddress(tag) {
    const text = tag.address.replace(/\s/g, '').toUpperCase();
    const match = ADDRESS.exec(text);
    if (!match) {
        throw s7Error(TIMER_COUNTER_OR_PERIPHERAL.test(text) ? 's7AreaUnsupported' : 's7AddressInvalid');
    }
    const [, areaName, dbDigits, byteOfBitDigits, bitDigits, widthLetter = 'X', byteDigits] = match;
    const start = Number(byteDigits ?? byteOfBitDigits);
    const bit = bitDigits === undefined ? null : Number(bitDigits);
    const byteCount = byteCountOf(tag);
    if (bit > LAST_BIT) {
        throw s7Error('s7BitNumberInvalid');
    }
    if (start + byteCount > MAX_AREA_BYTES) {
        throw s7Error('s7OffsetTooLarge');
    }
    if (widthLetter !== widthLetterOf(tag.dataType)) {
        const suggestion = suitableAddress(areaName, start, tag.dataType);
        throw s7Error('s7AddressUnsuited', { dataType: tag.dataType, suggestion });
    }
    return { ...areaOf(areaName, dbDigits), start, byteCount, bit };
}
