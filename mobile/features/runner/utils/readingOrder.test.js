import { readingOrder } from './readingOrder';

const control = (id, x, y, w = 170) => ({ id, kind: 'switch', tagId: 'tag', x, y, w, h: 60 });
const heading = (id, x, y) => ({ id, kind: 'label', x, y, w: 170, h: 30 });
const idsOf = (...elements) => readingOrder(elements).map(({ id }) => id);

test('elements are read row by row, from the left', () => {
    expect(idsOf(control('c', 0, 100), control('b', 200, 0), control('a', 0, 0))).toEqual(['a', 'b', 'c']);
});

test('elements that are a little out of line still share a row', () => {
    expect(idsOf(control('b', 200, 0), control('a', 0, 8))).toEqual(['a', 'b']);
});

test('controls stay under their own heading where headings stand side by side', () => {
    const ids = idsOf(
        heading('Pump 1', 0, 0),
        heading('Pump 2', 200, 0),
        control('start 1', 0, 40),
        control('start 2', 200, 40),
        control('both', 0, 110, 370),
    );

    expect(ids).toEqual(['Pump 1', 'start 1', 'Pump 2', 'start 2', 'both']);
});

test('a control that pokes into the next column stays in its own', () => {
    const ids = idsOf(heading('Pump 1', 0, 0), heading('Pump 2', 200, 0), control('start 1', 0, 40, 210));

    expect(ids).toEqual(['Pump 1', 'start 1', 'Pump 2']);
});
