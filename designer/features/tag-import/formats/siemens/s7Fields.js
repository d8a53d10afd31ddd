import { DATA_TYPES } from '@lineside/core/project/dataTypes.js';
import { s7Error } from '@lineside/core/protocols/s7/errors.js';
import { RowRefusal } from '../../reading/errors.js';

const TYPES = new Map([
    ...DATA_TYPES.map((dataType) => [dataType, dataType]),
    ['byte', 'uint8'],
    ['char', 'uint8'],
    ['sint', 'int8'],
    ['usint', 'uint8'],
    ['int', 'int16'],
    ['uint', 'uint16'],
    ['word', 'uint16'],
    ['dint', 'int32'],
    ['udint', 'uint32'],
    ['dword', 'uint32'],
    // A Time is a signed count of milliseconds.
    ['time', 'int32'],
    ['lint', 'int64'],
    ['real', 'float32'],
    ['lreal', 'float64'],
]);

const SIZED_STRING = /^string\s*\[\s*(\d+)\s*\]$/i;
const TIMER_OR_COUNTER = /^[TCZ]\d+$/;
const FIRST_BIT = /^(DB\d+\.DB|[MIEQA])X?(\d+)\.0$/;
const WIDER_THAN_DOUBLE_WORD = ['int64', 'float64', 'string'];

/** A tag's `{ address, dataType, length }`, from the two as TIA Portal writes them. */
export function s7Fields(addressText, typeText) {
    const address = addressText.replace(/^P#|[%\s]/gi, '').toUpperCase();
    if (address === 'CONSTANT') {
        throw new RowRefusal('This is a constant, not a tag. There is nothing to do.');
    }
    if (!/\d/.test(address)) {
        throw new RowRefusal(
            'This row has no absolute address. Give the tag one in TIA Portal, outside any optimised block.',
        );
    }
    if (TIMER_OR_COUNTER.test(address)) {
        throw new RowRefusal(s7Error('s7AreaUnsupported').message);
    }
    const length = SIZED_STRING.exec(typeText)?.[1];
    const dataType = length ? 'string' : TYPES.get(typeText.toLowerCase());
    if (!dataType) {
        throw new RowRefusal(
            typeText
                ? `The type ${typeText} cannot be shown. List its parts as tags of their own, or copy it to a Bool, number or String in the PLC.`
                : 'This row has no type. Give it one, such as Bool, Int or Real.',
        );
    }
    return {
        // TIA Portal names a wide value by its first bit, and we name it by its first byte.
        address: WIDER_THAN_DOUBLE_WORD.includes(dataType) ? address.replace(FIRST_BIT, '$1B$2') : address,
        dataType,
        length: length && Number(length),
    };
}

/** Tools allow writes to inputs too, but the PLC overwrites those in each cycle. So there, a yes counts for nothing. */
export function s7Writable(address, isAllowed) {
    return isAllowed && /^[IE]/.test(address) ? undefined : isAllowed;
}
