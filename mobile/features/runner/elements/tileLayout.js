import { clamp, LINE_HEIGHT, MIN_FONT_SIZE } from './textFit';

const BORDER = 1;
const MIN_INNER_SIZE = 10;
const MIN_VALUE_HEIGHT = 16;
const LONG_AND_LOW = { aspect: 5.6, maxLines: 4.2 };

// Room for several digits at this size, so that a number does not change size as it goes from 9 to 10.
const NUMBER_SIZE_PER_WIDTH = 0.23;

/** The padding, corner and type sizes of a card, and the room inside it. */
export function cardOf({ width, height, scale }) {
    const paddingVertical = clamp(Math.min(width, height) * 0.13 - 1, 1, 15 * scale);
    const paddingHorizontal = clamp(Math.min(width * 0.085, height * 0.3), 3, 17 * scale);
    const labelSize = clamp(Math.min(height * 0.22, width * 0.115), MIN_FONT_SIZE, 13 * scale);
    return {
        frame: { width, height, paddingVertical, paddingHorizontal, borderRadius: Math.min(18, width / 4, height / 4) },
        innerWidth: Math.max(MIN_INNER_SIZE, width - 2 * (paddingHorizontal + BORDER)),
        innerHeight: Math.max(MIN_INNER_SIZE, height - 2 * (paddingVertical + BORDER)),
        labelSize,
        labelHeight: Math.ceil(labelSize * LINE_HEIGHT),
        numberSize: clamp(width * NUMBER_SIZE_PER_WIDTH, 16, 52 * scale),
        noteSize: Math.max(MIN_FONT_SIZE, labelSize * 0.86),
        gap: clamp(width * 0.04, 2, 12),
    };
}

/** Whether the label goes beside the value, as there is no room above it or the card is long and low. */
export function isInline(card, headHeight) {
    const isLong = card.innerWidth >= headHeight * LONG_AND_LOW.aspect;
    const isLow = headHeight < card.labelHeight * LONG_AND_LOW.maxLines;
    return headHeight < card.labelHeight + MIN_VALUE_HEIGHT || (isLong && isLow);
}
