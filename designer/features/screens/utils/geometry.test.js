import { aligned, spread } from './arrange';
import { droppedAt, linesOf, moved, resized } from './geometry';

const BOX = { x: 100, y: 100, w: 80, h: 40 };
const GRID_ONLY = linesOf([]);

test('a moved box snaps to the grid', () => {
    expect(moved([BOX], { x: 13, y: 27 }, GRID_ONLY)).toMatchObject([{ x: 110, y: 130 }]);
});

test('a neighbour’s edge wins over the grid', () => {
    expect(moved([BOX], { x: 19, y: 0 }, linesOf([{ ...BOX, x: 116, y: 300 }]))).toMatchObject([{ x: 116 }]);
});

test('without snapping, a box lands on whole units', () => {
    expect(moved([BOX], { x: 13.4, y: 0.6 })).toMatchObject([{ x: 113, y: 101 }]);
});

test('a group stops at the screen’s edge and keeps its shape', () => {
    expect(moved([BOX, { ...BOX, x: 205 }], { x: -500, y: 0 }, GRID_ONLY)).toMatchObject([{ x: 0 }, { x: 105 }]);
});

test('resizing from a corner leaves the opposite corner in place', () => {
    expect(resized(BOX, 'nw', { x: -22, y: -9 }, GRID_ONLY)).toEqual({ x: 80, y: 90, w: 100, h: 50 });
});

test('a side handle changes one dimension', () => {
    expect(resized(BOX, 'e', { x: 20, y: 50 }, GRID_ONLY)).toEqual({ ...BOX, w: 100 });
});

test('a box cannot be turned inside out', () => {
    expect(resized(BOX, 'sw', { x: 500, y: -500 }, GRID_ONLY)).toEqual({ x: 160, y: 100, w: 20, h: 20 });
});

test('a drop at the screen’s corner lands inside it', () => {
    expect(droppedAt(BOX, { x: 388, y: 655 }, { width: 390, height: 660 }, GRID_ONLY)).toMatchObject({
        x: 310,
        y: 620,
    });
});

test('aligning right lines up the right edges', () => {
    expect(aligned([BOX, { ...BOX, x: 10, w: 30 }], 'x', 1)).toMatchObject([{ x: 100 }, { x: 150 }]);
});

test('spreading makes the gaps equal between the outer two', () => {
    const boxes = [0, 200, 50].map((y) => ({ ...BOX, y }));

    expect(spread(boxes, 'y').map(({ y }) => y)).toEqual([0, 100, 200]);
});
