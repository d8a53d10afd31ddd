import { ByteWriter } from '../shared/ByteWriter.js';
import { decodeLatin1, encodeLatin1 } from '../shared/latin1.js';
import { s7Error } from './errors.js';

// A STRING is its declared length, the length in use, and then one byte a character.
export const STRING_HEADER_BYTES = 2;
export const MAX_STRING_LENGTH = 254;

/** Gives `{ declaredLength, usedLength }`, or null if these bytes cannot be the start of a STRING. */
export function decodeStringHeader(bytes) {
    const header = { declaredLength: bytes[0], usedLength: bytes[1] };
    return header.usedLength > Math.min(header.declaredLength, MAX_STRING_LENGTH) ? null : header;
}

/** The text that `bytes` starts with, or null unless they start with a STRING and hold all of its text. */
export function decodeString(bytes) {
    const header = decodeStringHeader(bytes);
    if (!header || STRING_HEADER_BYTES + header.usedLength > bytes.length) {
        return null;
    }
    return decodeLatin1(bytes.subarray(STRING_HEADER_BYTES, STRING_HEADER_BYTES + header.usedLength));
}

/**
 * The `bytes` that set a STRING to `text`, and their `offset` in it. They leave the declared length in
 * `heldHeader` alone. Only where the PLC has declared none, as in bit memory, do they start with the tag's length.
 *
 * Text that needs more than `maxBytes` is refused, since between two writes the PLC would work with half of it.
 */
export function encodeString(text, { heldHeader, tagLength, maxBytes }) {
    const held = decodeStringHeader(heldHeader);
    const isDeclared = held?.declaredLength > 0;
    const capacity = isDeclared ? held.declaredLength : tagLength;
    if (!held || capacity === undefined) {
        throw s7Error('s7NotAString');
    }
    const characters = encodeLatin1(text);
    if (text.length > capacity) {
        throw s7Error('s7TextTooLong', { limit: capacity });
    }
    const header = isDeclared ? [text.length] : [capacity, text.length];
    if (header.length + text.length > maxBytes) {
        throw s7Error('s7TextExceedsRequest', { limit: maxBytes - header.length });
    }
    return {
        offset: STRING_HEADER_BYTES - header.length,
        bytes: new ByteWriter().bytes(header).bytes(characters).toBytes(),
    };
}
