import { RowRefusal } from './errors.js';

// Excel writes TRUE and FALSE in its own language.
const YES = /^(true|yes|y|1([.,]0)?|x|wahr|ja|vrai|oui|verdadero|vero)$/i;
const NO = /^(false|no|n|0([.,]0)?|falsch|nein|faux|non|falso)$/i;

/** True, false, or undefined for an empty cell. */
export function readFlag(text, title) {
    if (text === '') {
        return undefined;
    }
    if (!YES.test(text) && !NO.test(text)) {
        throw new RowRefusal(`${title} is “${text}”. Write true or false.`);
    }
    return YES.test(text);
}
