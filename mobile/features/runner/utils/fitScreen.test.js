import { SCREENS } from '@lineside/dev/demo/screens.js';
import { fitScreen, needsList } from './fitScreen';

const HALF = { width: 500, height: 300 };
const element = (kind, fields) => ({ kind, tagId: 'tag', x: 100, y: 40, w: 200, h: 100, ...fields });
const screenOf = (...elements) => ({ width: 1000, height: 600, elements });

test('an element scales with its screen', () => {
    expect(fitScreen(screenOf(), HALF).boxOf(element('lamp'))).toEqual({ left: 50, top: 20, width: 100, height: 50 });
});

test('a phone screen widens to fill a landscape tablet', () => {
    const { width, height } = fitScreen({ width: 390, height: 660, elements: [] }, { width: 1180, height: 740 });

    expect([width, height].map(Math.round)).toEqual([1180, 740]);
});

test('a tablet screen is not drawn out to the height of a phone', () => {
    expect(fitScreen(screenOf(), { width: 390, height: 660 }).height).toBeLessThan(300);
});

test('an element that reaches past the edge of its screen stays in view', () => {
    const overhanging = element('numericDisplay', { x: 900 });

    const { left, width } = fitScreen(screenOf(overhanging), HALF).boxOf(overhanging);

    expect(left + width).toBeCloseTo(HALF.width);
});

test.each(['switch', 'pushButton', 'numericInput', 'navigationButton'])('a %s needs 44 points', (kind) => {
    expect([88, 86].map((h) => needsList(screenOf(element(kind, { h })), HALF))).toEqual([false, true]);
});

test('a value needs only room to be read', () => {
    expect([40, 38].map((h) => needsList(screenOf(element('numericDisplay', { h })), HALF))).toEqual([false, true]);
});

test('every demo screen opens fitted on a small phone', () => {
    expect(SCREENS.filter((screen) => needsList(screen, { width: 375, height: 535 }))).toEqual([]);
});
