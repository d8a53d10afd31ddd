const AREA_LETTERS = { I: 'I', E: 'I', Q: 'Q', A: 'Q', M: 'M', V: 'DB1' };
const AREA_BYTES = 65536;

// Those of an S7-1214C.
const FIXED_AREA_SIZES = { I: 1024, Q: 1024, M: 8192 };
const PLAIN_STRING_LENGTH = 254;

// Each type's size, and the ending of Buffer's methods for it.
const NUMBERS = {
    int8: [1, 'Int8'],
    uint8: [1, 'UInt8'],
    int16: [2, 'Int16BE'],
    uint16: [2, 'UInt16BE'],
    int32: [4, 'Int32BE'],
    uint32: [4, 'UInt32BE'],
    int64: [8, 'BigInt64BE'],
    float32: [4, 'FloatBE'],
    float64: [8, 'DoubleBE'],
};

function placeOf({ address, dataType, length = PLAIN_STRING_LENGTH }) {
    const [, block, letter, start, bit] = /^(?:(DB\d+)\.DB|(\D))\D?(\d+)(?:\.(\d))?$/.exec(
        address.replace(/[%\s]/g, '').toUpperCase(),
    );
    const size = { bool: 1, string: 2 + length }[dataType] ?? NUMBERS[dataType][0];
    return { name: block ?? AREA_LETTERS[letter], start: Number(start), bit: Number(bit), size };
}

export function setBit(bytes, bit, isOn) {
    bytes[0] = isOn ? bytes[0] | (1 << bit) : bytes[0] & ~(1 << bit);
}

/** A CPU's memory. Its areas are named `I`, `Q`, `M`, `DB1`, `DB2` and so on. */
export class S7Memory {
    #areas = new Map();

    constructor() {
        Object.entries(FIXED_AREA_SIZES).forEach(([name, size]) => this.resize(name, size));
    }

    has(name) {
        return this.#areas.has(name);
    }

    /** Creates the area if need be. */
    resize(name, size) {
        const area = this.#areas.get(name) ?? { bytes: Buffer.alloc(AREA_BYTES), holes: [] };
        this.#areas.set(name, { ...area, size });
    }

    delete(name) {
        this.#areas.delete(name);
    }

    /** A live view of a range, or null if any of it does not exist. */
    view(name, start, size) {
        const area = this.#areas.get(name);
        const end = start + size;
        if (!area || end > area.size || area.holes.some((hole) => hole.start < end && start < hole.end)) {
            return null;
        }
        return area.bytes.subarray(start, end);
    }

    /** Creates the tag, and its block. A string is declared with the tag's length. */
    setRaw(tag, raw) {
        const { name, start, bit, size } = placeOf(tag);
        this.resize(name, Math.max(this.#areas.get(name)?.size ?? 0, start + size));
        const area = this.#areas.get(name);
        area.holes = area.holes.filter((hole) => hole.start !== start);
        const bytes = area.bytes.subarray(start, start + size);
        if (tag.dataType === 'bool') {
            setBit(bytes, bit, raw);
        } else if (tag.dataType === 'string') {
            bytes.set([size - 2, bytes.write(raw, 2, 'latin1')]);
        } else {
            bytes[`write${NUMBERS[tag.dataType][1]}`](tag.dataType === 'int64' ? BigInt(raw) : raw);
        }
    }

    rawOf(tag) {
        const { name, start, bit } = placeOf(tag);
        const bytes = this.#areas.get(name).bytes.subarray(start);
        if (tag.dataType === 'bool') {
            return (bytes[0] & (1 << bit)) !== 0;
        }
        if (tag.dataType === 'string') {
            return bytes.toString('latin1', 2, 2 + bytes[1]);
        }
        return Number(bytes[`read${NUMBERS[tag.dataType][1]}`]());
    }

    /** Leaves a hole where the tag was. Any range that touches it is refused. */
    remove(tag) {
        const { name, start, size } = placeOf(tag);
        this.#areas.get(name)?.holes.push({ start, end: start + size });
    }
}
