import { logixError } from './errors.js';
import { tagPathBytes } from './paths.js';

// address = part { "." part } [ "." bit ]
// part    = name [ "[" index [ "," index [ "," index ] ] "]" ]
// A name has colons in a program's scope and in a module's tag: Program:Main.Count, Local:1:I.Data.0.
const PART = /^([A-Za-z_]\w*(?::\w+)*)(?:\[([^[\]]*)\])?$/;
const INDEXES = /^ *\d+ *(, *\d+ *){0,2}$/;
const BIT = /\.(\d+)$/;
const PROGRAM_ALONE = /^program:[^.]*$/i;
const DATA_FILE = /^(?:[BCFLNRT]|ST)\d+:\d+(?:[/.]\w+)?$/i;
const SHORTCUT = /^(?:::)?\[[^\]]+\]/;

const MAX_BIT = 63;
const MAX_INDEX = 0xffffffff;
const MAX_NAME_LENGTH = 255;
// Leaves room for the service and a STRING on a 500-byte connection.
const MAX_PATH_BYTES = 400;

function parseIndexes(text) {
    const indexes = text.split(',').map(Number);
    if (!INDEXES.test(text) || indexes.some((index) => index > MAX_INDEX)) {
        throw logixError('logixIndexInvalid');
    }
    return indexes;
}

function parsePart(text) {
    const [, name, indexes] = PART.exec(text) ?? [];
    if (!name) {
        throw logixError('logixAddressInvalid');
    }
    if (name.length > MAX_NAME_LENGTH) {
        throw logixError('logixAddressTooLong');
    }
    return indexes === undefined ? [name] : [name, ...parseIndexes(indexes)];
}

function parseBit(text, dataType) {
    const digits = BIT.exec(text)?.[1];
    if (digits === undefined) {
        return null;
    }
    if (Number(digits) > MAX_BIT) {
        throw logixError('logixBitInvalid');
    }
    if (dataType !== 'bool') {
        throw logixError('logixBitNotBool');
    }
    return Number(digits);
}

function refuseCommonMistakes(text) {
    if (DATA_FILE.test(text)) {
        throw logixError('logixAddressIsFile');
    }
    if (SHORTCUT.test(text)) {
        throw logixError('logixAddressHasShortcut', { shortcut: SHORTCUT.exec(text)[0] });
    }
    if (PROGRAM_ALONE.test(text)) {
        throw logixError('logixProgramWithoutTag');
    }
}

/**
 * A tag's location: `segments` (names and indexes) lead to a value or to a row of array elements, `index` is the
 * element in that row, and `bit` the bit in it. `Grid[1,2].4` is `{ segments: ['Grid', 1], index: 2, bit: 4 }`.
 * What the address lacks is null.
 */
export function parseAddress({ address, dataType }) {
    const text = address.trim();
    const withoutBit = text.replace(BIT, '');
    refuseCommonMistakes(withoutBit);
    const segments = withoutBit.split('.').flatMap(parsePart);
    if (tagPathBytes(segments) > MAX_PATH_BYTES) {
        throw logixError('logixAddressTooLong');
    }
    const index = typeof segments.at(-1) === 'number' ? segments.pop() : null;
    return { segments, index, bit: parseBit(text, dataType) };
}
