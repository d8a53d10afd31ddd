import { areaOfReference } from '@lineside/core/protocols/modbus/address.js';
import { NUMBER_TYPES } from '@lineside/core/protocols/shared/numberTypes.js';
import { RowRefusal } from '../../reading/errors.js';

// cell   = number [("." | "," | ":") bit | ("-" | "~" | "..") last number]
// number = digits | "0x" hex digits | hex digits "h"
const CELL = /^((?:0x)?[\da-f]+h?)(?:[.,:](\d{1,2})|\s*(?:[-–~]|\.{2,3})\s*((?:0x)?[\da-f]+h?))?$/i;
const THOUSANDS = /^([1-9]\d{0,2})[.,'\s](\d{3})$/;
const HEX_MARK = /^0x|h$/i;

function partsOf(text) {
    if (/^\d+$/.test(text)) {
        return { first: text };
    }
    const [, first, bit, last] = (/\d/.test(text) && CELL.exec(text.replace(THOUSANDS, '$1$2'))) || [];
    return { first, bit, last };
}

export function looksLikeAddress(text) {
    return partsOf(text).first !== undefined;
}

/** 000A with no mark. Its neighbour 0010 may then be ten or sixteen. */
export function isUnmarkedHex(text) {
    return /^\d*[a-f][\da-f]*$/i.test(partsOf(text).first ?? '');
}

function numberOf(digits, isHexColumn) {
    const isHex = isHexColumn || HEX_MARK.test(digits);
    if (!isHex && /\D/.test(digits)) {
        throw new RowRefusal(
            `${digits} is not a decimal address. Correct it, or say that the addresses are hexadecimal.`,
        );
    }
    return Number.parseInt(digits, isHex ? 16 : 10);
}

function bitOf(record, writtenBit, dataType) {
    // Some tools write every whole number as 100.0.
    if (writtenBit === '0' && dataType !== 'bool') {
        return undefined;
    }
    if (writtenBit === '1' && record.numeric.includes('address')) {
        throw new RowRefusal(
            `The workbook holds ${record.address} as a number, so this is bit 1 or bit 10. Enter it as text.`,
        );
    }
    return writtenBit ?? (record.bit || undefined);
}

function referencePlace(digits, { area, dataType }) {
    // A spreadsheet drops a coil's leading zeros.
    const isShortCoil = /^\d{1,4}$/.test(digits) && dataType === 'bool' && (area ?? 'coil') === 'coil';
    const areaOfDigits = isShortCoil ? 'coil' : areaOfReference(digits);
    if (!areaOfDigits) {
        throw new RowRefusal(
            `${digits} is not a reference such as 40001. Check whether the map gives offsets or register numbers.`,
        );
    }
    return { address: digits.padStart(5, '0'), area: area ?? areaOfDigits };
}

/** A row's `{ address, area }`. `area` is the one known for the row, which a reference does not need. */
export function placeOfRow(record, { area, dataType }, { addresses, digits }) {
    const { first, bit: writtenBit, last } = partsOf(record.address);
    const isHexColumn = digits === 'hexadecimal';
    const number = numberOf(first, isHexColumn);
    const registers = Math.ceil((NUMBER_TYPES[dataType]?.bytes ?? 1) / 2);
    if (last && dataType !== 'string' && numberOf(last, isHexColumn) !== number + registers - 1) {
        throw new RowRefusal(`${record.address} is not the size of one ${dataType}. Give each value a row of its own.`);
    }
    const bit = bitOf(record, writtenBit, dataType);
    const ending = bit === undefined ? '' : `.${bit}`;

    if (addresses === 'references') {
        const place = referencePlace(isHexColumn || HEX_MARK.test(first) ? String(number) : first, { area, dataType });
        return { ...place, address: place.address + ending };
    }
    if (addresses === 'numbers' && number === 0) {
        throw new RowRefusal('Register numbers start at 1. Check whether the map gives offsets.');
    }
    return { address: `@${addresses === 'numbers' ? number - 1 : number}${ending}`, area };
}

export function namesBit(record) {
    return record.bit !== '' || partsOf(record.address).bit !== undefined;
}
