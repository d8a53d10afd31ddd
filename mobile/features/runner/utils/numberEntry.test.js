import { decimalMarkOf, exactText, readEntry, withDigit, withOtherSign, withPoint } from './numberEntry';

const TAG = { dataType: 'int16', scale: 0.1, offset: 0, unit: 'bar' };

test('a digit replaces a leading zero', () => {
    expect([withDigit('0', '5'), withDigit('-0', '5'), withDigit('0.', '5')]).toEqual(['5', '-5', '0.5']);
});

test('no more digits are taken than a number holds exactly', () => {
    expect(withDigit('1234567890.12345', '6')).toBe('1234567890.12345');
});

test('a number has one decimal point, after a digit', () => {
    expect(['', '-', '4', '4.2'].map(withPoint)).toEqual(['0.', '-0.', '4.', '4.2']);
});

test('the sign key goes both ways', () => {
    expect(['4', '-4'].map(withOtherSign)).toEqual(['-4', '4']);
});

test('the decimal mark is the locale’s', () => {
    expect(['en-GB', 'de-DE', 'de-CH'].map(decimalMarkOf)).toEqual(['.', ',', '.']);
});

test.each(['', '-'])('"%s" is not taken for zero', (typed) => {
    expect(readEntry({}, TAG, typed).error.code).toBe('notANumber');
});

test('the limits themselves are in range', () => {
    expect(['2', '8'].map((typed) => readEntry({ min: 2, max: 8 }, TAG, typed))).toEqual([{ value: 2 }, { value: 8 }]);
});

test('a number that rounding would carry past a limit is refused', () => {
    expect(readEntry({ max: 7.98 }, TAG, '7.97').error.code).toBe('aboveMaximum');
});

test.each([
    ['0.00', 7.5, '7.50 bar'],
    ['0', 7.5, '7.5 bar'],
    ['', 12345678.25, '12345678.25 bar'],
])('in the format "%s", %d is stated as %s', (format, value, text) => {
    expect(exactText({ element: { format }, tag: TAG, locale: 'en' }, value)).toBe(text);
});
