import * as z from 'zod';

/** Crockford's Base32, which leaves out the letters that read as digits. */
export const TYPED_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const RELAY_ID_LENGTH = 8;
export const ENROLMENT_CODE_LENGTH = 12;

export function inGroupsOfFour(characters) {
    return characters.replace(/(.{4})(?=.)/g, '$1-');
}

// People copy these by hand, so case, spacing and look-alike letters are forgiven.
function typedCodeSchema(length) {
    return z
        .string()
        .max(64)
        .transform((text) => text.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1'))
        .pipe(z.string().regex(new RegExp(`^[${TYPED_CODE_ALPHABET}]{${length}}$`)))
        .transform(inGroupsOfFour);
}

/** Gives `7KQ2-9XMD`. */
export const relayIdSchema = typedCodeSchema(RELAY_ID_LENGTH);

/** Gives `7KQ2-9XMD-4TWB`. */
export const enrolmentCodeSchema = typedCodeSchema(ENROLMENT_CODE_LENGTH);

/** The SHA-256 of a gateway's DER SubjectPublicKeyInfo. */
export const fingerprintSchema = z.string().regex(/^[0-9a-f]{64}$/);
