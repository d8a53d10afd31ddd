import { badReply, wireError } from '../shared/errors.js';
import { encodeNumber } from '../shared/numberTypes.js';
import { opcuaError } from './errors.js';
import { isGood, valueError } from './statusCodes.js';

// OPC 10000-6, 5.2.2.16 (Variant) and 5.2.2.17 (DataValue).
const VARIANT_TYPE = 0x3f;
const VARIANT_HAS_DIMENSIONS = 0x40;
const VARIANT_IS_ARRAY = 0x80;
const NULL_VARIANT = 0;
const HAS_VALUE = 0x01;
const HAS_STATUS = 0x02;
const HAS_SOURCE_TIME = 0x04;
const HAS_SERVER_TIME = 0x08;
const HAS_SOURCE_PICOSECONDS = 0x10;
const HAS_SERVER_PICOSECONDS = 0x20;
const MAX_NESTING = 100;
const GOOD = 0;

// The standard keeps ids 26 to 31 for later, and has them read as byte strings until then.
const RESERVED_TYPES = Array(6).fill({ name: 'ByteString', read: (reader) => reader.byteString() });

/** By id, from OPC 10000-6, 5.1.2. `dataType` is the tag type that matches. */
const BUILT_IN_TYPES = [
    { name: 'Null' },
    { name: 'Boolean', dataType: 'bool', read: (reader) => reader.uint8() !== 0 },
    { name: 'SByte', dataType: 'int8', read: (reader) => reader.int8() },
    { name: 'Byte', dataType: 'uint8', read: (reader) => reader.uint8() },
    { name: 'Int16', dataType: 'int16', read: (reader) => reader.int16() },
    { name: 'UInt16', dataType: 'uint16', read: (reader) => reader.uint16() },
    { name: 'Int32', dataType: 'int32', read: (reader) => reader.int32() },
    { name: 'UInt32', dataType: 'uint32', read: (reader) => reader.uint32() },
    { name: 'Int64', dataType: 'int64', read: (reader) => Number(reader.bigInt64()) },
    { name: 'UInt64', read: (reader) => reader.skip(8) },
    { name: 'Float', dataType: 'float32', read: (reader) => reader.float32() },
    { name: 'Double', dataType: 'float64', read: (reader) => reader.float64() },
    { name: 'String', dataType: 'string', read: (reader) => reader.string() },
    { name: 'DateTime', read: (reader) => reader.skip(8) },
    { name: 'Guid', read: (reader) => reader.skip(16) },
    { name: 'ByteString', read: (reader) => reader.byteString() },
    { name: 'XmlElement', read: (reader) => reader.byteString() },
    { name: 'NodeId', read: (reader) => reader.nodeId() },
    { name: 'ExpandedNodeId', read: (reader) => reader.nodeId() },
    { name: 'StatusCode', read: (reader) => reader.uint32() },
    { name: 'QualifiedName', read: (reader) => reader.skipQualifiedName() },
    { name: 'LocalizedText', read: (reader) => reader.skipLocalizedText() },
    { name: 'Structure', read: (reader) => reader.skipExtensionObject() },
    { name: 'DataValue', read: (reader, depth) => readDataValue(reader, NULL_VARIANT, depth + 1) },
    { name: 'Variant', read: (reader, depth) => skipVariant(reader, reader.uint8(), depth + 1) },
    { name: 'DiagnosticInfo', read: (reader) => reader.skipDiagnosticInfo() },
    ...RESERVED_TYPES,
];

/** A variant's first byte, for each tag type. */
export const VARIANT_OF = Object.fromEntries(
    BUILT_IN_TYPES.flatMap(({ dataType }, id) => (dataType ? [[dataType, id]] : [])),
);
export const STRING_LIST = VARIANT_OF.string | VARIANT_IS_ARRAY;

function skipDimensions(reader, variant) {
    if (variant & VARIANT_HAS_DIMENSIONS) {
        reader.skip(reader.count() * 4);
    }
}

function skipVariant(reader, variant, depth) {
    const type = BUILT_IN_TYPES[variant & VARIANT_TYPE];
    if (!type || depth > MAX_NESTING) {
        throw badReply('a value has an unknown type, or is nested too deeply');
    }
    const count = variant & VARIANT_IS_ARRAY ? reader.count() : 1;
    for (let index = 0; type.read && index < count; index++) {
        type.read(reader, depth);
    }
    skipDimensions(reader, variant);
}

/**
 * Gives `{ variant, raw, status }`, where `variant` is the type that the server sent. `raw` is there only if that is
 * the `wanted` one. Any other value is stepped over, so that the next can be read.
 */
export function readDataValue(reader, wanted, depth = 0) {
    const fields = reader.uint8();
    const sent = fields & HAS_VALUE ? reader.uint8() : NULL_VARIANT;
    const variant = sent & ~VARIANT_HAS_DIMENSIONS;
    let raw;
    if (variant !== wanted || variant === NULL_VARIANT) {
        skipVariant(reader, sent, depth);
    } else {
        const { read } = BUILT_IN_TYPES[variant & VARIANT_TYPE];
        raw = variant & VARIANT_IS_ARRAY ? reader.array(read) : read(reader);
        skipDimensions(reader, sent);
    }
    const status = fields & HAS_STATUS ? reader.uint32() : GOOD;
    reader.skip(
        (fields & HAS_SOURCE_TIME ? 8 : 0) +
            (fields & HAS_SOURCE_PICOSECONDS ? 2 : 0) +
            (fields & HAS_SERVER_TIME ? 8 : 0) +
            (fields & HAS_SERVER_PICOSECONDS ? 2 : 0),
    );
    return { variant, raw, status };
}

function describeVariant(variant) {
    const { name, dataType } = BUILT_IN_TYPES[variant & VARIANT_TYPE];
    if (variant & VARIANT_IS_ARRAY) {
        return `${name}[]`;
    }
    return dataType && dataType !== name.toLowerCase() ? `${name} (${dataType})` : name;
}

export function isUsable({ raw, status }) {
    return raw !== undefined && isGood(status);
}

/** Why a value is not usable for a tag of this type. */
export function errorOfValue({ variant, status }, dataType) {
    if (!isGood(status)) {
        return valueError(status);
    }
    if (variant === NULL_VARIANT) {
        return opcuaError('opcuaNoValue');
    }
    return wireError('typeMismatch', { deviceType: describeVariant(variant), dataType });
}

/** The value alone: PLCs refuse a write that carries a status or a timestamp. */
export function writeDataValue(writer, dataType, raw) {
    writer.uint8(HAS_VALUE).uint8(VARIANT_OF[dataType]);
    switch (dataType) {
        case 'bool':
            return writer.uint8(raw ? 1 : 0);
        case 'string':
            return writer.string(raw);
        default:
            return writer.bytes(encodeNumber(dataType, raw, { littleEndian: true }));
    }
}
