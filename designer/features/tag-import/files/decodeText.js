import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';
import { WESTERN_CODE_PAGE } from './encodings.js';

// The detector's names, and the decoder's. A tag list has too few accents to tell one code page from another, so the
// detector is offered only one.
const DETECTED = {
    'utf-8': 'utf-8',
    'utf-8-sig': 'utf-8',
    'utf-16': 'utf-16',
    'utf-16-le': 'utf-16le',
    'utf-16-be': 'utf-16be',
    cp1252: WESTERN_CODE_PAGE,
};

function encodingOf(bytes) {
    const options = { includeEncodings: Object.keys(DETECTED), maxBytes: Number.MAX_SAFE_INTEGER, compatNames: false };
    return DETECTED[chardet.detect(bytes, options).encoding];
}

export function decodeText(bytes, encoding = encodingOf(bytes)) {
    return { text: legacyHookDecode(bytes, encoding), encoding };
}
