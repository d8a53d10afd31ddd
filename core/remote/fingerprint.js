import { hex } from '@scure/base';
import { fingerprintSchema } from './server/identifiers.js';

// DER (ITU-T X.690), written as hex text.
const INTEGER = '02';
const BIT_STRING = '03';
const SEQUENCE = '30';
const NO_UNUSED_BITS = '00';
// RFC 3279, 2.3.1: rsaEncryption, with NULL parameters.
const RSA_ALGORITHM = '300d06092a864886f70d0101010500';

function wholeBytes(digits) {
    return digits.length % 2 === 0 ? digits : `0${digits}`;
}

function element(tag, content) {
    const byteCount = content.length / 2;
    const length = wholeBytes(byteCount.toString(16));
    const lengthOfLength = byteCount < 0x80 ? '' : (0x80 + length.length / 2).toString(16);
    return tag + lengthOfLength + length + content;
}

function positiveInteger(text) {
    const digits = wholeBytes(text.toLowerCase().replace(/^(0x)?0*/, ''));
    return element(INTEGER, /^[89a-f]/.test(digits) ? `00${digits}` : digits);
}

/** The SHA-256 of an RSA key's SubjectPublicKeyInfo (RFC 5280, 4.1), as 64 lower-case hex digits. */
export async function fingerprintOf({ modulus, exponent }, crypto) {
    const key = element(SEQUENCE, positiveInteger(modulus) + positiveInteger(exponent));
    const keyInfo = element(SEQUENCE, RSA_ALGORITHM + element(BIT_STRING, NO_UNUSED_BITS + key));
    return hex.encode(await crypto.digest('SHA-256', hex.decode(keyInfo)));
}

/** A fingerprint as people compare it: capitals, in groups of four. */
export function formatFingerprint(fingerprint) {
    return fingerprint
        .toUpperCase()
        .match(/.{1,4}/g)
        .join(' ');
}

/** The fingerprint in typed or pasted text, whatever its case, spaces and colons. Null if there is none. */
export function parseFingerprint(text) {
    return fingerprintSchema.safeParse(text.replace(/[\s:-]/g, '').toLowerCase()).data ?? null;
}
