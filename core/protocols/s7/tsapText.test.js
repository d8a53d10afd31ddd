import { formatTsap, parseTsap } from './tsapText.js';

test.each(['2A.01', '0x2a01', ' 2A01 '])('“%s” is a TSAP', (text) => {
    expect(parseTsap(text)).toBe(0x2a01);
});

test.each(['', '512', '2.0', '02.00.00'])('“%s” is no TSAP', (text) => {
    expect(parseTsap(text)).toBeNull();
});

test('a TSAP is written as LOGO! Soft Comfort shows it', () => {
    expect(formatTsap(0x020a)).toBe('02.0A');
});
