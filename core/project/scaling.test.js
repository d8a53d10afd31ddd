import fc from 'fast-check';
import { formatNumber } from './formatting.js';
import { rangeError, rawOfValue, valueOfRaw } from './scaling.js';

function tag(fields) {
    return { dataType: 'int16', scale: 1, offset: 0, ...fields };
}

test.each([
    [250, { scale: 0.1 }, 25],
    [3, { scale: 0.1 }, 0.3],
    [401, { scale: 0.1, offset: -40 }, 0.1],
    [10, { scale: -2, offset: 5 }, -15],
    [Math.fround(21.3), { dataType: 'float32' }, 21.3],
    [Math.fround(1234567.5), { dataType: 'float32' }, 1234567.5],
    [Number.MAX_SAFE_INTEGER, { dataType: 'int64' }, Number.MAX_SAFE_INTEGER],
])('raw %d with %j is %d', (raw, fields, value) => {
    expect(valueOfRaw(tag(fields), raw)).toBe(value);
});

test.each([
    [25.04, { scale: 0.1 }, 250],
    [0.35, { scale: 0.1 }, 4],
    [-0.01, { scale: 0.1 }, 0],
    [0.1, { scale: 0.1, offset: -40 }, 401],
    [21.3, { dataType: 'float32' }, Math.fround(21.3)],
    [1, { dataType: 'bool' }, true],
])('%d with %j is written as %p', (value, fields, raw) => {
    expect(rawOfValue(tag(fields), value)).toBe(raw);
});

test('writing back a value that was read gives the same raw value', () => {
    const scaledTags = fc.record({
        dataType: fc.constant('int32'),
        scale: fc.constantFrom(0.001, 0.1, 1 / 27648, -0.5, 3, 1000),
        offset: fc.constantFrom(0, -40, 273.15),
    });

    fc.assert(
        fc.property(scaledTags, fc.integer(), (scaled, raw) => {
            expect(rawOfValue(scaled, valueOfRaw(scaled, raw))).toBe(raw);
        }),
        { seed: 1, numRuns: 2000 },
    );
});

test('a value that does not fit after scaling is refused, with the range that does', () => {
    expect(() => rawOfValue(tag({ scale: 0.01 }), 400)).toThrow('holds -327.68 to 327.67');
});

test('text longer than its tag is refused', () => {
    expect(() => rawOfValue(tag({ dataType: 'string', length: 2 }), 'ABC')).toThrow('at most 2 characters');
});

test.each([
    [{ min: 0, max: 100 }, 150, 'outOfRange'],
    [{ max: 100 }, 150, 'aboveMaximum'],
    [{ min: 0 }, -1, 'belowMinimum'],
    [{}, NaN, 'notANumber'],
    [{ min: 0, max: 100 }, 100, undefined],
])('an input with %j answers %d with %s', (limits, value, code) => {
    expect(rangeError(limits, value)?.code).toBe(code);
});

test.each([
    [25, '0.0', 'en', '25.0'],
    [1234.56, '0.0', 'de', '1234,6'],
    [7, '000', 'en', '007'],
    [-0.04, '0.0', 'en', '0.0'],
    [77.51460266, '', 'en', '77.5146'],
    [4294967295, '', 'en', '4294967295'],
])('%d in format "%s" for %s is %s', (value, format, locale, text) => {
    expect(formatNumber(value, format, locale)).toBe(text);
});

test('a tiny scale adds no noise', () => {
    expect(valueOfRaw(tag({ scale: 1e-9 }), 3)).toBe(3e-9);
});
