import { ELEMENT_KINDS } from '@lineside/core/project/elementKinds.js';

const MIN_CONTROL_SIZE = 44;
const MIN_READING_SIZE = 20;

// Each element lays itself out in its box, so a box can stretch into spare room without distorting what it shows.
const MAX_WIDENING = 2.8;
const MAX_HEIGHTENING = 1.15;

function isTooSmall({ kind, tagId }, { width, height }) {
    const isControl = ELEMENT_KINDS[kind].writes || kind === 'navigationButton';
    const size = Math.min(width, height);
    return isControl ? size < MIN_CONTROL_SIZE : tagId !== undefined && size < MIN_READING_SIZE;
}

/** Scales a screen to a space, both `{ width, height }`. `boxOf(element)` is an element's place in points. */
export function fitScreen(screen, space) {
    // An element may reach past its screen's edge, and a number must not be cut off there.
    const width = Math.max(screen.width, ...screen.elements.map(({ x, w }) => x + w));
    const height = Math.max(screen.height, ...screen.elements.map(({ y, h }) => y + h));
    const fillX = space.width / width;
    const fillY = space.height / height;
    const scale = Math.min(fillX, fillY);
    const scaleX = Math.min(fillX, scale * MAX_WIDENING);
    const scaleY = Math.min(fillY, scale * MAX_HEIGHTENING);
    return {
        scale,
        width: width * scaleX,
        height: height * scaleY,
        boxOf: ({ x, y, w, h }) => ({ left: x * scaleX, top: y * scaleY, width: w * scaleX, height: h * scaleY }),
    };
}

/** Whether a fitted screen would have a control too small to hit, or a value too small to read. */
export function needsList(screen, space) {
    const { boxOf } = fitScreen(screen, space);
    return screen.elements.some((element) => isTooSmall(element, boxOf(element)));
}
