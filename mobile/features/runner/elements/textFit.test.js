import * as fc from 'fast-check';
import { emsOf, fitNumber, fitWords, MIN_FONT_SIZE } from './textFit';

const fitIn = (width, text = '-1284.7') => fitNumber(text, 'm³/h', { width, maxSize: 52, maxUnitSize: 18 });

test('a number is shown whole and within its width, or not at all', () => {
    const property = fc.property(fc.integer(), fc.integer({ min: 1, max: 600 }), (hundredths, width) => {
        const number = (hundredths / 100).toFixed(2);
        const { text, size, unit, unitSize } = fitIn(width, number);

        expect([number, '###']).toContain(text);
        expect(emsOf(text) * size + emsOf(unit) * unitSize).toBeLessThan(width + 0.001);
    });

    fc.assert(property, { seed: 1 });
});

test('a number with room takes its full size', () => {
    expect(fitIn(400)).toMatchObject({ size: 52, unit: 'm³/h', unitSize: 18 });
});

test('a number gives up its unit before it becomes too small to read', () => {
    expect(fitIn(50)).toMatchObject({ text: '-1284.7', unit: '' });
});

test('words wrap before they shrink', () => {
    expect(fitWords('Open inlet valve', { width: 100, height: 40, maxSize: 15 })).toEqual({ size: 15, lines: 2 });
});

test('words never shrink below what can be read', () => {
    expect(fitWords('Kühlwasserrücklauftemperatur', { width: 40, height: 20, maxSize: 15 }).size).toBe(MIN_FONT_SIZE);
});
