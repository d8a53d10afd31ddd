import { decodeLatin1, encodeLatin1 } from './latin1.js';

test('each character is one byte of ISO 8859-1', () => {
    expect(encodeLatin1('Öl 5°')).toEqual(Uint8Array.of(0xd6, 0x6c, 0x20, 0x35, 0xb0));
});

test('each byte is one character of ISO 8859-1', () => {
    expect(decodeLatin1(Uint8Array.of(0xd6, 0x6c, 0x20, 0x35, 0xb0))).toBe('Öl 5°');
});

test.each(['€', '🔥'])('%s is refused by name', (character) => {
    expect(() => encodeLatin1(`5 ${character}`)).toThrow(`“${character}”`);
});
