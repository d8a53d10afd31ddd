import { isReadOnlyArea } from '@lineside/core/project/binding.js';
import { isNumeric } from '@lineside/core/project/dataTypes.js';
import { holdsBits } from '@lineside/core/protocols/modbus/codec.js';
import { RowRefusal } from '../../reading/errors.js';
import { readFlag } from '../../reading/flags.js';
import { withoutNoise } from '../../reading/numbers.js';
import { fieldsSchema } from '../../reading/statedFields.js';
import { keyOf } from '../../reading/table.js';
import { spansRegisters } from '../../reading/typeChoices.js';
import { looksLikeAddress, namesBit, placeOfRow } from './mapAddresses.js';
import { areaNamed } from './mapAreas.js';
import { sizeCastsDoubt, typeNamed, wordOrderNamed } from './mapTypes.js';

const RESERVED = /^(reserved?|reserviert|notused|unused|spare)\d*$/;
const WRITABLE = /^(rw|wr|w|wo|write|writeonly|read(and)?write|lesenschreiben)$/;
const WRITABLE_TITLE = /^((is)?write?able|write|writeaccess|(be)?schreibbar)$/;
const READ_ONLY = /^(r|ro|read|readonly|lesen|nurlesen)$/;

const SCALE_OF_FACTOR = {
    multiplies: (factor) => factor,
    divides: (factor) => (factor === 0 ? 0 : 1 / factor),
    decimals: (places) => 10 ** -places,
};

function refuseUnlessRegister({ name, address }) {
    if (RESERVED.test(keyOf(name))) {
        throw new RowRefusal('This register is reserved. There is nothing to do.');
    }
    if (address === '') {
        throw new RowRefusal('This row has no address. If it is more than a heading or a note, give it one.');
    }
    if (!looksLikeAddress(address)) {
        throw new RowRefusal(
            `“${address}” is not an address. If this row is more than a heading, write its address as one number.`,
        );
    }
}

function typeOf(record, map, reading) {
    const { type: text, size } = record;
    if (text === '' && holdsBits(areaOf(record, 'bool', map))) {
        return { dataType: 'bool' };
    }
    const type = typeNamed(text);
    if (type && !sizeCastsDoubt(text, type.dataType, size)) {
        return type;
    }
    const name = text.toLowerCase() || '(empty)';
    const unknown = size === '' ? name : `${name}, size ${size}`;
    return reading.typeGivenTo(
        unknown,
        `The type is unknown. Say which type “${unknown}” stands for, or correct the file.`,
    );
}

function areaOf(record, dataType, { holdsFunctions, addresses, area }) {
    if (record.area === '') {
        return addresses === 'references' ? undefined : (record.headingArea ?? area);
    }
    const named = areaNamed(record.area, {
        holdsFunctions,
        isBit: record.type !== '' && dataType === 'bool' && !namesBit(record),
    });
    if (!named) {
        throw new RowRefusal(
            `“${record.area}” is not an area. Write coil, discrete input, input register or holding register.`,
        );
    }
    return named;
}

function lengthOf(record, { textSize }, { textLength }) {
    const size = Number.parseInt(textSize || record.size, 10);
    if (size && !textLength) {
        throw new RowRefusal(
            `This text is ${size} registers or ${size} characters long. Say what the length of a text counts.`,
        );
    }
    return size * (textLength === 'registers' ? 2 : 1) || undefined;
}

function wordOrderOf(record, type) {
    if (record.wordOrder === '') {
        return type.wordOrder;
    }
    const wordOrder = wordOrderNamed(record.wordOrder);
    if (!wordOrder || (type.wordOrder ?? wordOrder) !== wordOrder) {
        throw new RowRefusal(
            `The word order “${record.wordOrder}” is not clear. Write ABCD, CDAB, BADC or DCBA, and only one.`,
        );
    }
    return wordOrder;
}

function writableOf({ access }, area, { accessTitle }) {
    const key = keyOf(access);
    if (isReadOnlyArea(area) || READ_ONLY.test(key)) {
        return false;
    }
    if (WRITABLE.test(key)) {
        return true;
    }
    // Under "Write protected" or "Access level", a yes or a 1 means something else.
    if (access !== '' && !WRITABLE_TITLE.test(keyOf(accessTitle))) {
        throw new RowRefusal(
            `“${access}” under “${accessTitle}” does not say whether to write. Write R or R/W, or match no such column.`,
        );
    }
    return readFlag(access, accessTitle);
}

function scalingOf(record, { numberIn, factor = 'multiplies' }) {
    const number = numberIn(record, 'factor');
    return {
        scale: number === undefined ? undefined : withoutNoise(SCALE_OF_FACTOR[factor](number)),
        offset: numberIn(record, 'offset'),
    };
}

/** Vendors also use this column for prose, and for lists of states such as "0=Off;1=On". */
function unitOf({ unit }) {
    const isUnit = unit !== '' && !unit.includes('=') && fieldsSchema.shape.unit.safeParse(unit).success;
    return isUnit ? unit : undefined;
}

/** What one row states. `map` holds the answers about the whole map. */
export function statedOfRow(record, map, reading) {
    refuseUnlessRegister(record);
    const type = typeOf(record, map, reading);
    const { dataType } = type;
    const { address, area } = placeOfRow(record, { area: areaOf(record, dataType, map), dataType }, map);
    return {
        name: map.nameOf(record),
        address,
        area,
        dataType,
        writable: writableOf(record, area, map),
        unit: unitOf(record),
        length: dataType === 'string' ? lengthOf(record, type, map) : undefined,
        wordOrder: spansRegisters(dataType) ? wordOrderOf(record, type) : undefined,
        unitId: map.numberIn(record, 'unitId'),
        ...(isNumeric(dataType) && scalingOf(record, map)),
    };
}
