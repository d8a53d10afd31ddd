import { createHash, randomBytes, randomInt } from 'node:crypto';
import { inGroupsOfFour, TYPED_CODE_ALPHABET } from '@lineside/core/remote/server/identifiers.js';

const TOKEN_BYTES = 32;

export function newToken() {
    return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function newTypedCode(length) {
    const characters = Array.from({ length }, () => TYPED_CODE_ALPHABET[randomInt(TYPED_CODE_ALPHABET.length)]);
    return inGroupsOfFour(characters.join(''));
}

/** What the database holds in place of a random token or code. */
export function hashOf(secret) {
    return createHash('sha256').update(secret).digest('hex');
}
