import { keyOf } from '../../reading/table.js';

const AREA_WORDS = Object.entries({
    holdingRegister: /holding|^(hr|4x+)$/,
    inputRegister: /inputreg|^(ir|3x+)$/,
    discreteInput: /discreteinput|inputstatus|^(discrete|di|1x+)$/,
    coil: /^coil|coils?$|^0x+$/,
});

// Modbus Application Protocol 1.1b3, 5.1.
const AREA_OF_FUNCTION = new Map([
    [1, 'coil'],
    [2, 'discreteInput'],
    [3, 'holdingRegister'],
    [4, 'inputRegister'],
    [5, 'coil'],
    [6, 'holdingRegister'],
    [15, 'coil'],
    [16, 'holdingRegister'],
]);

// The area and no more, but for a section number and brackets. A note that only mentions an area is no heading.
const HEADING = /^[\d.\s]*((?:holding|input) ?registers?|discrete inputs?|coils)\s*(\(.*\))?:?$/i;

/**
 * The area that a cell names, or undefined. A bare 3 is a holding register as a function and an input register as a
 * table, so it counts only in a column of function codes. Of several functions, the first counts.
 */
export function areaNamed(text, { holdsFunctions = false, isBit = false } = {}) {
    const [, prefix, code] = /^(fc\s*)?(0x[\da-f]{1,2}|\d{1,2})h?\b/i.exec(text) ?? [];
    if (code && (prefix || holdsFunctions)) {
        return AREA_OF_FUNCTION.get(Number(code));
    }
    const key = keyOf(text);
    if (key === 'input') {
        return isBit ? 'discreteInput' : 'inputRegister';
    }
    return AREA_WORDS.find(([, pattern]) => pattern.test(key))?.[0];
}

/** The area that a heading between the rows names, such as "Input registers (read only)". */
export function areaOfHeading(text) {
    const [, words] = HEADING.exec(text) ?? [];
    return words && areaNamed(words);
}

export function isFunctionTitle(title) {
    return /function|funktion|^fc/.test(keyOf(title));
}
