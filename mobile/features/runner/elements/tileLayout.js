import { clamp, LINE_HEIGHT, MIN_FONT_SIZE } from './textFit';

const BORDER = 1;
const MIN_VALUE_HEIGHT = 16;
const INLINE_FROM_ASPECT = 5.6;

/** The padding, corner and small type of a card, and the room inside it. */
export function cardOf({ width, height, scale }) {
    const paddingVertical = clamp(Math.min(width, height) * 0.13 - 1, 1, 15 * scale);
    const paddingHorizontal = clamp(Math.min(width * 0.085, height * 0.3), 3, 17 * scale);
    const labelSize = clamp(Math.min(height * 0.22, width * 0.115), MIN_FONT_SIZE, 13 * scale);
    return {
        frame: { width, height, paddingVertical, paddingHorizontal, borderRadius: Math.min(18, width / 4, height / 4) },
        innerWidth: Math.max(1, width - 2 * (paddingHorizontal + BORDER)),
        innerHeight: Math.max(1, height - 2 * (paddingVertical + BORDER)),
        labelSize,
        labelHeight: Math.ceil(labelSize * LINE_HEIGHT),
        noteSize: Math.max(MIN_FONT_SIZE, labelSize * 0.86),
        gap: clamp(width * 0.04, 2, 12),
    };
}

/** Whether the label goes beside the value, as there is no room above it or the card is long and low. */
export function isInline(card, headHeight) {
    return headHeight < card.labelHeight + MIN_VALUE_HEIGHT || card.innerWidth / headHeight >= INLINE_FROM_ASPECT;
}
