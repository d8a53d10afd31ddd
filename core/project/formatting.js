const FREE_FORMAT = { maximumSignificantDigits: 7 };
const WHOLE_FORMAT = { maximumFractionDigits: 0 };
const FIRST_WITH_SEVEN_DIGITS = 1e6;

const formatters = new Map();

function digitsOf(format) {
    const [whole, fraction = ''] = format.split('.');
    return {
        minimumIntegerDigits: whole.length,
        minimumFractionDigits: fraction.length,
        maximumFractionDigits: fraction.length,
    };
}

function formatterFor(locale, digits) {
    const key = locale + JSON.stringify(digits);
    if (!formatters.has(key)) {
        formatters.set(key, new Intl.NumberFormat(locale, { ...digits, useGrouping: false }));
    }
    return formatters.get(key);
}

/**
 * Writes a number in an element's format, such as "0.0". An empty format shows up to seven digits, and every digit
 * before the point. Digits are never grouped, as 1.234 reads two ways.
 */
export function formatNumber(value, format, locale) {
    const freeDigits = Math.abs(value) < FIRST_WITH_SEVEN_DIGITS ? FREE_FORMAT : WHOLE_FORMAT;
    const formatter = formatterFor(locale, format ? digitsOf(format) : freeDigits);
    const text = formatter.format(value);
    return value <= 0 && text === formatter.format(-0) ? formatter.format(0) : text;
}
