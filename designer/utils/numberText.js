const NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const THOUSANDS_OR_DECIMALS = /^[+-]?[1-9]\d{0,2},\d{3}$/;

/** 1,500 is one and a half in Berlin, and fifteen hundred in Boston. */
export function readsTwoWays(text) {
    return typeof text === 'string' && THOUSANDS_OR_DECIMALS.test(text.trim());
}

/**
 * The number that was typed, with a point or a comma, or undefined for none. Anything else stays the text that it is,
 * so that it is kept, and listed as a problem.
 */
export function readNumber(text) {
    const typed = text.trim();
    if (typed === '') {
        return undefined;
    }
    const number = Number(typed.replace(',', '.'));
    return NUMBER.test(typed) && !readsTwoWays(typed) && Number.isFinite(number) ? number : text;
}
