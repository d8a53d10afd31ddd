import { newScreen } from '../../../utils/newItems';
import { GRID, overlaps } from './geometry';
import { elementFor } from './newElement';

export const MARGIN = 20;

const GAP = 10;
const NARROWEST_COLUMN = { phone: 170, tablet: 250 };
const WIDEST_PHONE = 600;

// What is read comes first, and what is touched last, nearest the thumb.
const KIND_ORDER = ['label', 'barGauge', 'numericDisplay', 'lamp', 'numericInput', 'switch'];

/** The first place, in reading order, where a box touches no other. On a full screen, its top corner. */
export function inFreeSpot(box, others, screen) {
    for (let y = MARGIN; y + box.h <= screen.height; y += GRID) {
        const inTheWay = others.filter((other) => overlaps({ x: 0, y, w: screen.width, h: box.h }, other, GAP));
        for (let x = MARGIN; x + box.w <= screen.width; x += GRID) {
            const placed = { ...box, x, y };
            if (!inTheWay.some((other) => overlaps(placed, other, GAP))) {
                return placed;
            }
        }
    }
    return { ...box, x: MARGIN, y: MARGIN };
}

/** Sets elements side by side in equal columns. A wide one takes two. */
function rowsOf(elements, width) {
    const room = width - 2 * MARGIN + GAP;
    const columns = Math.floor(room / (NARROWEST_COLUMN[width > WIDEST_PHONE ? 'tablet' : 'phone'] + GAP));
    const pitch = Math.floor(room / columns);
    const rows = [];
    let column = columns;
    for (const element of elements) {
        const span = element.w > NARROWEST_COLUMN.phone ? 2 : 1;
        if (column + span > columns) {
            rows.push([]);
            column = 0;
        }
        rows.at(-1).push({ ...element, x: MARGIN + column * pitch, w: span * pitch - GAP });
        column += span;
    }
    return rows;
}

/** A screen with a fitting element for each tag, or as many numbered screens as that takes. */
export function screensFor(tags, name, size) {
    // Within a kind the wide ones come first, so that the narrow ones pair up.
    const elements = tags
        .map(elementFor)
        .sort((a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind) || b.w - a.w);
    const pages = [[]];
    let y = GAP;
    for (const row of rowsOf(elements, size.width)) {
        const h = Math.max(...row.map((element) => element.h));
        if (y + h > size.height) {
            pages.push([]);
            y = GAP;
        }
        pages.at(-1).push(...row.map((element) => ({ ...element, y, h })));
        y += h + GAP;
    }
    return pages.map((page, index) => newScreen(index === 0 ? name : `${name} (${index + 1})`, size, page));
}
