/**
 * How each numeric data type lies in bytes: `get(view, offset, littleEndian)` and
 * `set(view, offset, raw, littleEndian)`. An int64 becomes a Number here, and the link marks it bad if that lost
 * digits.
 */
export const NUMBER_TYPES = {
    int8: {
        bytes: 1,
        get: (view, at) => view.getInt8(at),
        set: (view, at, raw) => view.setInt8(at, raw),
    },
    uint8: {
        bytes: 1,
        get: (view, at) => view.getUint8(at),
        set: (view, at, raw) => view.setUint8(at, raw),
    },
    int16: {
        bytes: 2,
        get: (view, at, littleEndian) => view.getInt16(at, littleEndian),
        set: (view, at, raw, littleEndian) => view.setInt16(at, raw, littleEndian),
    },
    uint16: {
        bytes: 2,
        get: (view, at, littleEndian) => view.getUint16(at, littleEndian),
        set: (view, at, raw, littleEndian) => view.setUint16(at, raw, littleEndian),
    },
    int32: {
        bytes: 4,
        get: (view, at, littleEndian) => view.getInt32(at, littleEndian),
        set: (view, at, raw, littleEndian) => view.setInt32(at, raw, littleEndian),
    },
    uint32: {
        bytes: 4,
        get: (view, at, littleEndian) => view.getUint32(at, littleEndian),
        set: (view, at, raw, littleEndian) => view.setUint32(at, raw, littleEndian),
    },
    int64: {
        bytes: 8,
        get: (view, at, littleEndian) => Number(view.getBigInt64(at, littleEndian)),
        set: (view, at, raw, littleEndian) => view.setBigInt64(at, BigInt(raw), littleEndian),
    },
    float32: {
        bytes: 4,
        get: (view, at, littleEndian) => view.getFloat32(at, littleEndian),
        set: (view, at, raw, littleEndian) => view.setFloat32(at, raw, littleEndian),
    },
    float64: {
        bytes: 8,
        get: (view, at, littleEndian) => view.getFloat64(at, littleEndian),
        set: (view, at, raw, littleEndian) => view.setFloat64(at, raw, littleEndian),
    },
};

export function encodeNumber(dataType, raw, { littleEndian = false } = {}) {
    const type = NUMBER_TYPES[dataType];
    const bytes = new Uint8Array(type.bytes);
    type.set(new DataView(bytes.buffer), 0, raw, littleEndian);
    return bytes;
}
