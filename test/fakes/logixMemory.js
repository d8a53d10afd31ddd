const STRING_CAPACITY = 82;
const STRING_HANDLE = 0x0fce;
const FIRST_CUSTOM_HANDLE = 0x7000;
const BOOLS_PER_WORD = 32;

function number(code, size, kind, { hasBits = true, toStored = Number } = {}) {
    return {
        header: Buffer.of(code, 0),
        size,
        hasBits,
        get: (bytes) => Number(bytes[`read${kind}`](0)),
        set: (bytes, raw) => bytes[`write${kind}`](toStored(raw)),
    };
}

const TYPES = {
    bool: {
        header: Buffer.of(0xc1, 0),
        size: 1,
        get: (bytes) => bytes[0] !== 0,
        set: (bytes, raw) => bytes.fill(raw ? 0xff : 0),
    },
    int8: number(0xc2, 1, 'Int8'),
    int16: number(0xc3, 2, 'Int16LE'),
    int32: number(0xc4, 4, 'Int32LE'),
    int64: number(0xc5, 8, 'BigInt64LE', { toStored: BigInt }),
    uint8: number(0xc6, 1, 'UInt8'),
    uint16: number(0xc7, 2, 'UInt16LE'),
    uint32: number(0xc8, 4, 'UInt32LE'),
    float32: number(0xca, 4, 'FloatLE', { hasBits: false }),
    float64: number(0xcb, 8, 'DoubleLE', { hasBits: false }),
};
const BOOL_WORD = number(0xd3, 4, 'UInt32LE');

function text(lengthBytes) {
    return {
        get: (bytes) => bytes.toString('latin1', lengthBytes, lengthBytes + bytes.readUIntLE(0, lengthBytes)),
        set: (bytes, raw) => bytes.fill(0).writeUIntLE(bytes.write(raw, lengthBytes, 'latin1'), 0, lengthBytes),
    };
}

const SHORT_STRING = { header: Buffer.of(0xda, 0), size: 256, isCounted: true, ...text(1) };

function structure(handle, size) {
    return { header: Buffer.of(0xa0, 0x02, handle & 0xff, handle >> 8), size };
}

function logixString(capacity = STRING_CAPACITY) {
    const handle = capacity === STRING_CAPACITY ? STRING_HANDLE : FIRST_CUSTOM_HANDLE + capacity;
    return { ...structure(handle, 4 + Math.ceil(capacity / 4) * 4), capacity, ...text(4) };
}

/** A variable's name is its path up to the last index, in lower case. */
function placeOfPath(path) {
    const isElement = typeof path.at(-1) === 'number';
    const name = (isElement ? path.slice(0, -1) : path).join('.').toLowerCase();
    return { name, isElement, index: isElement ? path.at(-1) : 0 };
}

function placeOfTag({ address }) {
    const [, word, bit] = /^(.*?)(?:\.(\d+))?$/.exec(address);
    const path = word.match(/[\w:]+/g).map((part) => (/^\d+$/.test(part) ? Number(part) : part));
    return { ...placeOfPath(path), bit: bit === undefined ? null : Number(bit) };
}

/** A controller's tags. A variable is `{ type, bytes, isArray, firstIndex, lastIndex, access }`. */
export function createLogixMemory({ isMicro800 }) {
    const variables = new Map();

    function typeFor(tag, { name, isElement, bit }) {
        if (bit !== null) {
            const held = variables.get(name)?.type;
            return held?.hasBits ? held : TYPES[bit < 32 ? 'int32' : 'int64'];
        }
        if (tag.dataType === 'string') {
            return isMicro800 ? SHORT_STRING : logixString(tag.length);
        }
        return tag.dataType === 'bool' && isElement && !isMicro800 ? BOOL_WORD : TYPES[tag.dataType];
    }

    function cellOf({ index, bit }, type) {
        return type === BOOL_WORD && bit === null
            ? { element: Math.floor(index / BOOLS_PER_WORD), bit: index % BOOLS_PER_WORD }
            : { element: index, bit };
    }

    /** A variable of another type is replaced, as by a download. An array grows to hold the element. */
    function declare({ name, isElement }, type, element) {
        if (!variables.get(name)?.type.header.equals(type.header)) {
            variables.set(name, {
                type,
                bytes: Buffer.alloc(0),
                isArray: isElement,
                firstIndex: 0,
                lastIndex: Infinity,
                access: 'readWrite',
            });
        }
        const variable = variables.get(name);
        const neededBytes = (element + 1) * type.size;
        if (variable.bytes.length < neededBytes) {
            variable.bytes = Buffer.concat([variable.bytes], neededBytes);
        }
        return variable;
    }

    function bytesOf({ type, bytes }, element) {
        return bytes.subarray(element * type.size, (element + 1) * type.size);
    }

    function findVariable(path) {
        const { name, isElement, index } = placeOfPath(path);
        const variable = variables.get(name);
        const isVisible = variable && variable.access !== 'none' && (variable.isArray || !isElement);
        return isVisible ? { variable, element: index } : null;
    }

    function findCharacter(path) {
        const owner = path.at(-2) === 'DATA' ? findVariable(path.slice(0, -2)) : null;
        if (!owner?.variable.type.capacity) {
            return null;
        }
        const bytes = bytesOf(owner.variable, owner.element).subarray(4, 4 + owner.variable.type.capacity);
        return { variable: { ...owner.variable, type: TYPES.int8, bytes, firstIndex: 0 }, element: path.at(-1) };
    }

    const variableOf = (tag) => variables.get(placeOfTag(tag).name);

    return {
        findVariable,
        findCharacter,

        tags: {
            /** A string tag with a `length` other than 82 gets a custom string type. */
            setRaw(tag, raw) {
                const place = placeOfTag(tag);
                const type = typeFor(tag, place);
                const { element, bit } = cellOf(place, type);
                const bytes = bytesOf(declare(place, type, element), element);
                if (bit === null) {
                    type.set(bytes, raw);
                } else {
                    bytes[bit >> 3] = (bytes[bit >> 3] & ~(1 << (bit & 7))) | (Number(raw) << (bit & 7));
                }
            },
            rawOf(tag) {
                const variable = variableOf(tag);
                const { element, bit } = cellOf(placeOfTag(tag), variable.type);
                const bytes = bytesOf(variable, element);
                return bit === null ? variable.type.get(bytes) : (bytes[bit >> 3] & (1 << (bit & 7))) !== 0;
            },
            /** Removing an element ends its array there. */
            remove(tag) {
                const place = placeOfTag(tag);
                const variable = variableOf(tag);
                variable.bytes = variable.bytes.subarray(0, cellOf(place, variable.type).element * variable.type.size);
                if (variable.bytes.length === 0) {
                    variables.delete(place.name);
                }
            },
            /** The live bytes of the tag's whole variable. */
            bytesOf: (tag) => variableOf(tag).bytes,
            setStructure(tag, { handle, bytes }) {
                declare(placeOfTag(tag), structure(handle, bytes.length), 0).bytes.set(bytes);
            },
            /** `access` is 'readWrite', 'readOnly' or 'none'. */
            setExternalAccess(tag, access) {
                variableOf(tag).access = access;
            },
            /** An array's rows lie end to end, so a read that starts at or before `lastTag` can run on into `raws`. */
            followWithNextRow(lastTag, raws) {
                const place = placeOfTag(lastTag);
                const { type } = variableOf(lastTag);
                const variable = declare(place, type, place.index + raws.length);
                raws.forEach((raw, at) => type.set(bytesOf(variable, place.index + 1 + at), raw));
                variable.lastIndex = place.index;
            },
            /** A Micro800's arrays can start anywhere. */
            startArrayAt(tag) {
                variableOf(tag).firstIndex = placeOfTag(tag).index;
            },
        },
    };
}
