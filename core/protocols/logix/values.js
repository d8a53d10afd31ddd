import { projectError } from '../../project/errors.js';
import { badReply, wireError } from '../shared/errors.js';
import { decodeLatin1, encodeLatin1 } from '../shared/latin1.js';
import { encodeNumber, NUMBER_TYPES } from '../shared/numberTypes.js';
import { dataOf, encodeWriteBit, encodeWriteTag } from './codec.js';
import { logixError } from './errors.js';
import { LITTLE_ENDIAN } from './framing.js';
import { encodeTagPath } from './paths.js';
import { DWORD, hasBits, isBoolElement } from './types.js';

const BOOLS_PER_WORD = 32;
const LENGTH_TYPES = { 1: 'uint8', 2: 'uint16', 4: 'uint32' };

function typeError({ dataType, bit }, type) {
    if (bit === null ? dataType !== type.dataType : !hasBits(type)) {
        return wireError('typeMismatch', { deviceType: type.name, dataType });
    }
    const limit = type.bytes * 8 - 1;
    return bit > limit ? logixError('logixBitMissing', { deviceType: type.name, limit }) : null;
}

/**
 * Where a location's value is on the wire if the controller holds `type` there: its `element` and `bit`, each null
 * if there is none. `error` says why the tag cannot be used with that type.
 */
export function placeIn(type, location) {
    const { index, bit } = location;
    if (type.code === DWORD.code && isBoolElement(location)) {
        return { element: Math.floor(index / BOOLS_PER_WORD), bit: index % BOOLS_PER_WORD, error: null };
    }
    return { element: index, bit, error: typeError(location, type) };
}

export function segmentsTo(segments, element) {
    return element === null ? segments : [...segments, element];
}

function decodeText(type, view, at, replyEnd) {
    const start = at + type.lengthBytes;
    if (start > replyEnd) {
        return { error: badReply('the text has no length') };
    }
    const length = NUMBER_TYPES[LENGTH_TYPES[type.lengthBytes]].get(view, at, true);
    if (length > type.capacity || start + length > replyEnd) {
        return { error: logixError('logixTextLengthInvalid') };
    }
    return { raw: decodeLatin1(dataOf({ view, start, end: start + length })) };
}

/** A function `(view, at, replyEnd)` that gives a tag's result from the value of `type` that starts at `at`. */
export function decoderOf(type, { bit, error }) {
    if (error) {
        return () => ({ error });
    }
    if (bit !== null) {
        const byte = Math.floor(bit / 8);
        const mask = 1 << (bit % 8);
        return (view, at) => ({ raw: (view.getUint8(at + byte) & mask) !== 0 });
    }
    if (type.dataType === 'bool') {
        return (view, at) => ({ raw: view.getUint8(at) !== 0 });
    }
    if (type.dataType === 'string') {
        return (view, at, replyEnd) => decodeText(type, view, at, replyEnd);
    }
    const { get } = NUMBER_TYPES[type.dataType];
    return (view, at) => ({ raw: get(view, at, true) });
}

function encodeText(type, text) {
    const characters = encodeLatin1(text);
    if (characters.length > type.capacity) {
        throw projectError('textTooLong', { limit: type.capacity });
    }
    const value = new Uint8Array(type.isVariable ? type.lengthBytes + characters.length : type.bytes);
    value.set(encodeNumber(LENGTH_TYPES[type.lengthBytes], characters.length, LITTLE_ENDIAN));
    value.set(characters, type.lengthBytes);
    return value;
}

function encodeValue(type, raw) {
    if (type.dataType === 'bool') {
        return Uint8Array.of(raw ? 1 : 0);
    }
    return type.dataType === 'string' ? encodeText(type, raw) : encodeNumber(type.dataType, raw, LITTLE_ENDIAN);
}

/** The one request that writes `raw` where the controller holds `type`. Throws if it cannot be written there. */
export function encodeWrite(location, type, raw) {
    const { element, bit, error } = placeIn(type, location);
    if (error) {
        throw error;
    }
    const path = encodeTagPath(segmentsTo(location.segments, element));
    return bit === null
        ? encodeWriteTag({ path, type, value: encodeValue(type, raw) })
        : encodeWriteBit({ path, wordBytes: type.bytes, bit, isOn: raw });
}
