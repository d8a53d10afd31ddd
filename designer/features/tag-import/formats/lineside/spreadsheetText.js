/**
 * Text that a spreadsheet would run as a formula, or change as a number: 00001 loses its zeros, and bit 10 in 40001.10
 * becomes bit 1. It is written behind an apostrophe. Apostrophes of its own count too, so that they come back.
 */
export const NEEDS_APOSTROPHE = /^'*(\s*[=+\-@]|[\t\r]|0\d+$|\d+\.\d*0$)/;

export function withoutApostrophe(text) {
    return text.startsWith("'") && NEEDS_APOSTROPHE.test(text) ? text.slice(1) : text;
}
