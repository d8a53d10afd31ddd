import { boundsOf } from './geometry';

const SIZE_ALONG = { x: 'w', y: 'h' };

/** Lines boxes up along 'x' or 'y' within `bounds`. `share` is 0 for the near edge, 0.5 the middle and 1 the far edge. */
export function aligned(boxes, axis, share, bounds = boundsOf(boxes)) {
    const size = SIZE_ALONG[axis];
    return boxes.map((box) => ({
        ...box,
        [axis]: Math.max(0, Math.round(bounds[axis] + (bounds[size] - box[size]) * share)),
    }));
}

/** Makes the gaps between three or more boxes equal. The outer two stay. */
export function spread(boxes, axis) {
    const size = SIZE_ALONG[axis];
    const bounds = boundsOf(boxes);
    const filled = boxes.reduce((sum, box) => sum + box[size], 0);
    const gap = (bounds[size] - filled) / (boxes.length - 1);
    let next = bounds[axis];
    return boxes
        .toSorted((a, b) => a[axis] - b[axis])
        .map((box) => {
            const placed = { ...box, [axis]: Math.max(0, Math.round(next)) };
            next += box[size] + gap;
            return placed;
        });
}

/** Gives every box the largest 'w' or 'h' among them. */
export function equallySized(boxes, size) {
    const largest = Math.max(...boxes.map((box) => box[size]));
    return boxes.map((box) => ({ ...box, [size]: largest }));
}
