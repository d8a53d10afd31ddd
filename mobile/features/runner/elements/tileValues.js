import { formatNumber } from '@lineside/core/project/formatting.js';
import { COLORS } from '../../../constants/colors';
import { isOnAt, stateText } from './elementState';

const STATE_COLORS = new Map([
    [true, COLORS.running],
    [false, COLORS.text],
    [null, COLORS.warning],
]);

/** A tile's value for a number, or null while there is none. */
export function numberValue({ element, tag, value, locale }) {
    return value === null ? null : { number: formatNumber(value, element.format, locale), unit: tag?.unit ?? '' };
}

/** A tile's value for a switch or a lamp, or null while there is none. */
export function stateValue(view) {
    const { element, tag, value } = view;
    if (value === null) {
        return null;
    }
    return { words: stateText(view, value), color: STATE_COLORS.get(isOnAt(element, tag, value)) };
}
