import { wireError } from './errors.js';

// PLCs store one byte a character and name no code page. We take it as ISO 8859-1, whose bytes are the code points.
const LAST_CODE_POINT = 0xff;

export function decodeLatin1(bytes) {
    return String.fromCharCode.apply(null, bytes);
}

/** Throws for the first character that has no byte. */
export function encodeLatin1(text) {
    return Uint8Array.from([...text], (character) => {
        const codePoint = character.codePointAt(0);
        if (codePoint > LAST_CODE_POINT) {
            throw wireError('characterUnsupported', { character });
        }
        return codePoint;
    });
}
