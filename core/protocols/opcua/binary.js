import { hex } from '@scure/base';
import { ByteReader } from '../shared/ByteReader.js';
import { ByteWriter } from '../shared/ByteWriter.js';
import { badReply } from '../shared/errors.js';

// The built-in types of OPC 10000-6, 5.2.2.

export const NO_BYTES = new Uint8Array(0);

const NULL_LENGTH = -1;
const MS_FROM_1601_TO_1970 = 11644473600000;
const TICKS_PER_MS = 10000n;
const GUID_BYTES = 16;
const NODE_ID_FORMS = { twoByte: 0, fourByte: 1, number: 2, string: 3, guid: 4, bytes: 5 };
const NODE_ID_MASKS = { form: 0x3f, serverIndex: 0x40, namespaceUri: 0x80 };
const TEXT_FIELDS = { locale: 0x01, text: 0x02 };
const DIAGNOSTIC_FIELDS = { indexes: [0x01, 0x02, 0x04, 0x08], info: 0x10, innerStatus: 0x20, inner: 0x40 };
const BODY_ENCODINGS = { none: 0, binary: 1 };

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

/** A node that the standard defines, such as the encoding of a message. */
export function standardNode(identifier) {
    return { namespace: 0, kind: 'number', identifier };
}

export function joinBytes(...parts) {
    const joined = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
    let offset = 0;
    for (const part of parts) {
        joined.set(part, offset);
        offset += part.length;
    }
    return joined;
}

/** Looks at every byte, so that the time taken says nothing of where a forged signature went wrong. */
export function sameBytes(one, other) {
    return (
        one.length === other.length && one.reduce((difference, byte, at) => difference | (byte ^ other[at]), 0) === 0
    );
}

export class UaWriter extends ByteWriter {
    constructor() {
        super({ littleEndian: true });
    }

    byteString(bytes) {
        return bytes === null ? this.int32(NULL_LENGTH) : this.int32(bytes.length).bytes(bytes);
    }

    string(text) {
        return this.byteString(text === null ? null : textEncoder.encode(text));
    }

    emptyArray() {
        return this.int32(0);
    }

    dateTime(epochMs) {
        return this.bigInt64(BigInt(Math.round(epochMs) + MS_FROM_1601_TO_1970) * TICKS_PER_MS);
    }

    guid(text) {
        const [first, second, third, ...rest] = text.split('-');
        return this.uint32(parseInt(first, 16))
            .uint16(parseInt(second, 16))
            .uint16(parseInt(third, 16))
            .bytes(hex.decode(rest.join('')));
    }

    nodeId({ namespace, kind, identifier }) {
        if (kind === 'number' && namespace === 0 && identifier <= 0xff) {
            return this.uint8(NODE_ID_FORMS.twoByte).uint8(identifier);
        }
        if (kind === 'number' && namespace <= 0xff && identifier <= 0xffff) {
            return this.uint8(NODE_ID_FORMS.fourByte).uint8(namespace).uint16(identifier);
        }
        this.uint8(NODE_ID_FORMS[kind]).uint16(namespace);
        switch (kind) {
            case 'number':
                return this.uint32(identifier);
            case 'string':
                return this.string(identifier);
            case 'guid':
                return this.guid(identifier);
            default:
                return this.byteString(identifier);
        }
    }

    extensionObject(encodingId, body) {
        return this.nodeId(standardNode(encodingId)).uint8(BODY_ENCODINGS.binary).byteString(body);
    }

    emptyExtensionObject() {
        return this.nodeId(standardNode(0)).uint8(BODY_ENCODINGS.none);
    }
}

/** A null string, byte string or array is read as an empty one. */
export class UaReader extends ByteReader {
    constructor(bytes) {
        super(bytes, { littleEndian: true });
    }

    /** Every item takes a byte at least, which bounds a count by the message's size. */
    count() {
        const count = this.int32();
        if (count < NULL_LENGTH || count > this.remaining) {
            throw badReply('a length does not fit the message');
        }
        return count === NULL_LENGTH ? 0 : count;
    }

    byteString() {
        return this.bytes(this.count());
    }

    string() {
        return textDecoder.decode(this.byteString());
    }

    array(readItem) {
        const items = [];
        for (let left = this.count(); left > 0; left--) {
            items.push(readItem(this));
        }
        return items;
    }

    /** Reads a node id, plain or expanded. Returns its number, or null if it is of another kind. */
    nodeId() {
        const mask = this.uint8();
        const number = this.#identifier(mask & NODE_ID_MASKS.form);
        if (mask & NODE_ID_MASKS.namespaceUri) {
            this.byteString();
        }
        if (mask & NODE_ID_MASKS.serverIndex) {
            this.uint32();
        }
        return number;
    }

    /** A node id as the server wrote it, to be sent back. */
    nodeIdBytes() {
        const start = this.offset;
        this.nodeId();
        return this.source.subarray(start, this.offset);
    }

    skipLocalizedText() {
        const mask = this.uint8();
        if (mask & TEXT_FIELDS.locale) {
            this.byteString();
        }
        if (mask & TEXT_FIELDS.text) {
            this.byteString();
        }
    }

    skipQualifiedName() {
        this.uint16();
        this.byteString();
    }

    skipExtensionObject() {
        this.nodeId();
        if (this.uint8() !== BODY_ENCODINGS.none) {
            this.byteString();
        }
    }

    skipDiagnosticInfo() {
        let mask = DIAGNOSTIC_FIELDS.inner;
        while (mask & DIAGNOSTIC_FIELDS.inner) {
            mask = this.uint8();
            for (const index of DIAGNOSTIC_FIELDS.indexes) {
                if (mask & index) {
                    this.int32();
                }
            }
            if (mask & DIAGNOSTIC_FIELDS.info) {
                this.byteString();
            }
            if (mask & DIAGNOSTIC_FIELDS.innerStatus) {
                this.uint32();
            }
        }
    }

    #identifier(form) {
        if (form === NODE_ID_FORMS.twoByte) {
            return this.uint8();
        }
        if (form === NODE_ID_FORMS.fourByte) {
            this.uint8(); // namespace
            return this.uint16();
        }
        this.uint16(); // namespace
        switch (form) {
            case NODE_ID_FORMS.number:
                return this.uint32();
            case NODE_ID_FORMS.guid:
                this.skip(GUID_BYTES);
                return null;
            case NODE_ID_FORMS.string:
            case NODE_ID_FORMS.bytes:
                this.byteString();
                return null;
            default:
                throw badReply('a node id has an unknown form');
        }
    }
}
