// A box is `{ x, y, w, h }` in the screen's own units. An element is one.

export const GRID = 10;

const AXES = [
    { start: 'x', size: 'w', before: 'w', after: 'e' },
    { start: 'y', size: 'h', before: 'n', after: 's' },
];
const PULL_OF_LINES = 4;
const SMALLEST_SIDE = 20;

export function boundsOf(boxes) {
    const x = Math.min(...boxes.map((box) => box.x));
    const y = Math.min(...boxes.map((box) => box.y));
    const right = Math.max(...boxes.map((box) => box.x + box.w));
    const bottom = Math.max(...boxes.map((box) => box.y + box.h));
    return { x, y, w: right - x, h: bottom - y };
}

export function overlaps(a, b, gap = 0) {
    return AXES.every(({ start, size }) => a[start] < b[start] + b[size] + gap && b[start] < a[start] + a[size] + gap);
}

/** The edges of these boxes, as `{ x: [], y: [] }`: the lines that a dragged edge is drawn to. */
export function linesOf(boxes) {
    const [x, y] = AXES.map(({ start, size }) => [
        ...new Set(boxes.flatMap((box) => [box[start], box[start] + box[size]])),
    ]);
    return { x, y };
}

/** Those of the lines that an edge of the box lies on. */
export function linesTouching(box, lines) {
    const edges = linesOf([box]);
    return { x: edges.x.filter((x) => lines.x.includes(x)), y: edges.y.filter((y) => lines.y.includes(y)) };
}

/** How far to shift some edges so that one lies on a near line, or else the first on the grid. No lines, no snapping. */
function snapShift(edges, lines) {
    if (!lines) {
        return 0;
    }
    const shifts = edges
        .flatMap((edge) => lines.map((line) => line - edge))
        .filter((shift) => Math.abs(shift) <= PULL_OF_LINES);
    return shifts.sort((a, b) => Math.abs(a) - Math.abs(b))[0] ?? Math.round(edges[0] / GRID) * GRID - edges[0];
}

/** Moves boxes together by `delta`, which is `{ x, y }`. They stop at the screen's top and left edge. */
export function moved(boxes, delta, lines = null) {
    const bounds = boundsOf(boxes);
    const [dx, dy] = AXES.map(({ start, size }) => {
        const edge = Math.round(bounds[start] + delta[start]);
        return Math.max(0, edge + snapShift([edge, edge + bounds[size]], lines?.[start])) - bounds[start];
    });
    return boxes.map((box) => ({ ...box, x: box.x + dx, y: box.y + dy }));
}

/** Drags a box's `handle`, named by the compass as 'e' or 'nw'. The opposite edges stay. */
export function resized(box, handle, delta, lines = null) {
    const result = { ...box };
    for (const { start, size, before, after } of AXES) {
        const end = box[start] + box[size];
        const dragged = (from) => {
            const edge = Math.round(from + delta[start]);
            return edge + snapShift([edge], lines?.[start]);
        };
        if (handle.includes(before)) {
            result[start] = Math.max(0, Math.min(dragged(box[start]), end - SMALLEST_SIDE));
            result[size] = end - result[start];
        } else if (handle.includes(after)) {
            result[size] = Math.max(SMALLEST_SIDE, dragged(end) - box[start]);
        }
    }
    return result;
}

/** A box with its middle on a point, as far as the screen has room. */
export function droppedAt(box, point, screen, lines) {
    const x = Math.min(point.x - box.w / 2, screen.width - box.w);
    const y = Math.min(point.y - box.h / 2, screen.height - box.h);
    return moved([{ ...box, x: 0, y: 0 }], { x, y }, lines)[0];
}

export function styleOf({ x, y, w, h }) {
    return { left: x, top: y, width: w, height: h };
}
