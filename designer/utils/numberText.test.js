import { readNumber } from './numberText';

test.each([
    ['21.5', 21.5],
    ['21,5', 21.5],
    ['0,125', 0.125],
    ['-,5', -0.5],
    [' 1e-3 ', 0.001],
    ['1234,567', 1234.567],
])('%p is read as %p', (text, number) => {
    expect(readNumber(text)).toBe(number);
});

test.each(['1,500', '1.500,5', '1,500.5', '1 500', '12abc', '0x10', '-', 'NaN', 'Infinity', '1e999'])(
    '%p is no number, and stays text',
    (text) => {
        expect(readNumber(text)).toBe(text);
    },
);

test('a blank field has no value', () => {
    expect(readNumber('  ')).toBeUndefined();
});
