export const MIN_FONT_SIZE = 9;
export const LINE_HEIGHT = 1.26;
export const UNIT_GAP_EM = 0.3;

const UNIT_SHARE = 0.45;
const DOES_NOT_FIT = '###';

// Android rounds a font size up to whole pixels, which must not push a digit out of its box.
const PIXEL_ROUNDING = 0.75;

// Widths in Sora SemiBold, rounded up, in ems. Digits are tabular, so a number's width is known before it is drawn.
const GLYPH_WIDTHS = [
    [/[\d−]/, 0.68],
    [/[ .,:]/, 0.27],
    [/[Ifijlrt°²³/()]/, 0.42],
    [/[MWmw%]/, 1],
    [/[a-zäöüß-]/, 0.65],
    [/[A-ZÄÖÜ#]/, 0.78],
];

export function clamp(value, min, max) {
    return Math.max(min, Math.min(max, value));
}

/** How wide a text is at font size 1. */
export function emsOf(text) {
    return [...text].reduce((sum, glyph) => sum + (GLYPH_WIDTHS.find(([sort]) => sort.test(glyph))?.[1] ?? 1), 0);
}

/** The largest size up to `maxSize` at which words fit a box, and the lines they may take. The rest is cut with "…". */
export function fitWords(text, { width, height, maxSize, minSize = MIN_FONT_SIZE }) {
    const words = text.split(' ').map(emsOf);
    const fits = (size) => linesOf(words, width / size) * size * LINE_HEIGHT <= height;
    let size = maxSize;
    while (size > minSize && !fits(size)) {
        size = Math.max(minSize, size - 0.5);
    }
    return { size, lines: Math.max(1, Math.floor(height / (size * LINE_HEIGHT))) };
}

function linesOf(wordEms, lineEms) {
    let lines = 1;
    let used = 0;
    for (const word of wordEms) {
        if (word > lineEms) {
            return Infinity;
        }
        if (used + word > lineEms) {
            lines += 1;
            used = 0;
        }
        used += word + emsOf(' ');
    }
    return lines;
}

/** Sizes a number and its unit to a width. A number is never cut: it shrinks, then loses its unit, then reads "###". */
export function fitNumber(text, unit, { width, maxSize, maxUnitSize }) {
    const numberEms = emsOf(text);
    const unitEms = unit ? emsOf(unit) + UNIT_GAP_EM : 0;
    const evenSize = Math.min(maxSize, width / (numberEms + UNIT_SHARE * unitEms));
    const unitSize = clamp(evenSize * UNIT_SHARE, MIN_FONT_SIZE, maxUnitSize);
    const sizeIn = (room) => Math.min(Math.max(maxSize, MIN_FONT_SIZE), Math.floor(room / numberEms - PIXEL_ROUNDING));
    const choices = [
        { text, size: sizeIn(width - unitSize * unitEms), unit, unitSize },
        { text, size: sizeIn(width), unit: '', unitSize },
    ];
    const hashes = { text: DOES_NOT_FIT, size: Math.min(maxSize, width / emsOf(DOES_NOT_FIT)), unit: '', unitSize };
    return choices.find(({ size }) => size >= MIN_FONT_SIZE) ?? hashes;
}
