import { hex } from '@scure/base';

export const PIN_DIGITS = { min: 4, max: 8 };
export const RECOVERY_CODE_DIGITS = 12;

const SALT_BYTES = 16;
const ITERATIONS = 100000;

async function hashOf(digits, salt, crypto) {
    const digest = await crypto.digest('SHA-256', new TextEncoder().encode(digits));
    return hex.encode(await crypto.stretch(digest, salt, ITERATIONS));
}

/** What is stored of a PIN or a recovery code: `{ salt, hash }`. */
export async function hashSecret(digits, crypto) {
    const salt = crypto.randomBytes(SALT_BYTES);
    return { salt: hex.encode(salt), hash: await hashOf(digits, salt, crypto) };
}

export async function matchesSecret(digits, { salt, hash }, crypto) {
    return (await hashOf(digits, hex.decode(salt), crypto)) === hash;
}

/** Digits only, so that it is typed on the PIN's keypad. Four bytes a digit make the remainder's bias negligible. */
export function newRecoveryCode(crypto) {
    const bytes = Uint8Array.from(crypto.randomBytes(RECOVERY_CODE_DIGITS * Uint32Array.BYTES_PER_ELEMENT));
    return new Uint32Array(bytes.buffer).map((number) => number % 10).join('');
}
