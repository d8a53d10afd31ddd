import { createHash, generateKeyPairSync, webcrypto } from 'node:crypto';
import { createWebCrypto } from '../webCrypto.js';
import { fingerprintOf, formatFingerprint, parseFingerprint } from './fingerprint.js';

const crypto = createWebCrypto(webcrypto);
const SOME_FINGERPRINT = '0123456789abcdef'.repeat(4);

function keyFromOpenSsl(modulusLength, publicExponent) {
    const { publicKey } = generateKeyPairSync('rsa', { modulusLength, publicExponent });
    const keyInfo = publicKey.export({ type: 'spki', format: 'der' });
    return {
        modulus: Buffer.from(publicKey.export({ format: 'jwk' }).n, 'base64url')
            .toString('hex')
            .toUpperCase(),
        exponent: `0x${publicExponent.toString(16)}`,
        expected: createHash('sha256').update(keyInfo).digest('hex'),
    };
}

test.each([
    [2048, 0x10001],
    [1023, 0x10001],
    [1020, 0x81],
    [512, 3],
])('a key of %i bits with exponent %i hashes as OpenSSL encodes it', async (bits, exponent) => {
    const key = keyFromOpenSsl(bits, exponent);

    expect(await fingerprintOf(key, crypto)).toBe(key.expected);
});

test('a sign byte and lower case in the modulus change nothing', async () => {
    const key = keyFromOpenSsl(512, 0x10001);

    expect(await fingerprintOf({ ...key, modulus: `00${key.modulus.toLowerCase()}` }, crypto)).toBe(key.expected);
});

test('a fingerprint is shown in capitals, in groups of four', () => {
    expect(formatFingerprint(SOME_FINGERPRINT)).toBe('0123 4567 89AB CDEF '.repeat(4).trim());
});

test.each([formatFingerprint(SOME_FINGERPRINT), ` ${SOME_FINGERPRINT.match(/../g).join(':')}\n`])(
    'the pasted fingerprint %j is understood',
    (text) => {
        expect(parseFingerprint(text)).toBe(SOME_FINGERPRINT);
    },
);

test.each(['', SOME_FINGERPRINT.slice(1), SOME_FINGERPRINT.replace('0', 'O')])('%j is no fingerprint', (text) => {
    expect(parseFingerprint(text)).toBeNull();
});
