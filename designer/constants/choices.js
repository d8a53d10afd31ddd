import { DATA_TYPES } from '@lineside/core/project/dataTypes.js';
import { PROTOCOLS } from '@lineside/core/protocols/protocols.js';

/** `{ value: 'Label' }` as the options of a Select. */
export function choicesOf(labels) {
    return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

export const PROTOCOL_CHOICES = Object.entries(PROTOCOLS).map(([value, { name }]) => ({ value, label: name }));

export const DATA_TYPE_CHOICES = DATA_TYPES.map((value) => ({ value, label: value }));

export const AREA_CHOICES = choicesOf({
    coil: 'Coil',
    discreteInput: 'Discrete input',
    inputRegister: 'Input register',
    holdingRegister: 'Holding register',
});

export const WORD_ORDER_CHOICES = choicesOf({
    ABCD: 'ABCD: high word first',
    CDAB: 'CDAB: low word first',
    BADC: 'BADC: high word first, bytes swapped',
    DCBA: 'DCBA: low word first, bytes swapped',
});
