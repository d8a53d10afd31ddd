import { isInteger, RAW_RANGES } from './dataTypes.js';
import { projectError } from './errors.js';

// A double holds 15 decimal digits exactly. Past them is the noise that would put 3 × 0.1 above a limit of 0.3.
const EXACT_DIGITS = 15;
const MAX_DECIMALS = 100;
const LAST_EXACT_POWER_OF_TEN = 22;

function roundToDecimals(number, decimals) {
    const step = 10 ** decimals;
    const steps = Math.round(number * step);
    return decimals > LAST_EXACT_POWER_OF_TEN ? Number(`${steps}e-${decimals}`) : steps / step;
}

export function addWithoutNoise(a, b) {
    const sum = a + b;
    if (Number.isInteger(sum)) {
        return sum;
    }
    const wholeDigits = Math.floor(Math.log10(Math.max(Math.abs(a), Math.abs(b)))) + 1;
    return roundToDecimals(sum, Math.min(EXACT_DIGITS - wholeDigits, MAX_DECIMALS));
}

/** The decimal that a float32 stands for: 21.3, not 21.299999237060547. */
function decimalOfFloat32(raw) {
    if (Number.isInteger(raw)) {
        return raw;
    }
    const sevenDigits = roundToDecimals(raw, 6 - Math.floor(Math.log10(Math.abs(raw))));
    return Math.fround(sevenDigits) === raw ? sevenDigits : raw;
}

/** value = raw × scale + offset. Booleans and text pass unchanged. */
export function valueOfRaw(tag, raw) {
    if (typeof raw !== 'number') {
        return raw;
    }
    const number = tag.dataType === 'float32' ? decimalOfFloat32(raw) : raw;
    if (tag.scale === 1 && tag.offset === 0) {
        return number;
    }
    return addWithoutNoise(number * tag.scale, tag.offset);
}

/** Why a raw value cannot be written to a tag, or null if it can. */
export function rawError(tag, raw) {
    if (tag.dataType === 'bool') {
        return typeof raw === 'boolean' ? null : projectError('notOnOrOff');
    }
    if (tag.dataType === 'string') {
        if (typeof raw !== 'string') {
            return projectError('notText');
        }
        return raw.length > tag.length ? projectError('textTooLong', { limit: tag.length }) : null;
    }
    if (typeof raw !== 'number' || Number.isNaN(raw)) {
        return projectError('notANumber');
    }
    const range = RAW_RANGES[tag.dataType];
    if (raw >= range.min && raw <= range.max && (Number.isInteger(raw) || !isInteger(tag.dataType))) {
        return null;
    }
    const ends = [valueOfRaw(tag, range.min), valueOfRaw(tag, range.max)];
    return projectError('doesNotFit', {
        value: valueOfRaw(tag, raw),
        dataType: tag.dataType,
        min: Math.min(...ends),
        max: Math.max(...ends),
    });
}

function unscale(tag, value) {
    if (tag.dataType === 'bool') {
        return value === 0 || value === 1 ? value === 1 : value;
    }
    if (typeof value !== 'number') {
        return value;
    }
    const unscaled = tag.scale === 1 && tag.offset === 0;
    const raw = unscaled ? value : addWithoutNoise(addWithoutNoise(value, -tag.offset) / tag.scale, 0);
    // Adding 0 turns the -0 of a small negative number into 0.
    return isInteger(tag.dataType) ? Math.round(raw) + 0 : raw;
}

/** The raw value that the device will hold once `value` is written. Throws if it does not fit the tag. */
export function rawOfValue(tag, value) {
    const raw = unscale(tag, value);
    const error = rawError(tag, raw);
    if (error) {
        throw error;
    }
    return tag.dataType === 'float32' ? Math.fround(raw) : raw;
}

/** Why a numeric input does not take a value, or null if it does. */
export function rangeError({ min, max }, value) {
    if (!Number.isFinite(value)) {
        return projectError('notANumber');
    }
    if (!(value < min || value > max)) {
        return null;
    }
    if (min === undefined) {
        return projectError('aboveMaximum', { max });
    }
    return max === undefined ? projectError('belowMinimum', { min }) : projectError('outOfRange', { min, max });
}
