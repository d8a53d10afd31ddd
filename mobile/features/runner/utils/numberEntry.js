import { formatNumber } from '@lineside/core/project/formatting.js';
import { rangeError, rawOfValue, valueOfRaw } from '@lineside/core/project/scaling.js';

// What has been typed is kept as text, with "-" and "." whatever the language.

const MAX_DIGITS = 15;

export function withDigit(typed, digit) {
    if (typed.replace(/\D/g, '').length >= MAX_DIGITS) {
        return typed;
    }
    return typed.replace(/^(-?)0$/, '$1') + digit;
}

export function withPoint(typed) {
    if (typed.includes('.')) {
        return typed;
    }
    return /\d/.test(typed) ? `${typed}.` : `${typed}0.`;
}

export function withOtherSign(typed) {
    return typed.startsWith('-') ? typed.slice(1) : `-${typed}`;
}

export function decimalMarkOf(locale) {
    return formatNumber(0.5, '0.0', locale)[1];
}

/** Either the `value` that the device would hold for what was typed, after rounding, or the `error` that refuses it. */
export function readEntry(element, tag, typed) {
    const number = /\d/.test(typed) ? Number(typed) : NaN;
    const typedError = rangeError(element, number);
    if (typedError) {
        return { error: typedError };
    }
    try {
        const value = valueOfRaw(tag, rawOfValue(tag, number));
        const error = rangeError(element, value);
        return error ? { error } : { value };
    } catch (error) {
        return { error };
    }
}

/** A number and its unit in the element's format, with more decimals where that format would round it. */
export function exactText({ element, tag, locale }, value) {
    const [whole, fraction = ''] = (element.format || '0').split('.');
    let decimals = fraction.length;
    while (decimals < MAX_DIGITS && Number(value.toFixed(decimals)) !== value) {
        decimals += 1;
    }
    return `${formatNumber(value, `${whole}.${'0'.repeat(decimals)}`, locale)} ${tag.unit}`.trim();
}
