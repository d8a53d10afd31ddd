import { ByteWriter } from '../shared/ByteWriter.js';

// CIP Volume 1, appendix C-1.4.
const SYMBOL = 0x91;
const ELEMENT_8 = 0x28;
const ELEMENT_16 = 0x29;
const ELEMENT_32 = 0x2a;
const CLASS = 0x20;
const INSTANCE = 0x24;
const LINK_IS_TEXT = 0x10;

export const IDENTITY = Uint8Array.of(CLASS, 0x01, INSTANCE, 1);
export const MESSAGE_ROUTER = Uint8Array.of(CLASS, 0x02, INSTANCE, 1);
export const CONNECTION_MANAGER = Uint8Array.of(CLASS, 0x06, INSTANCE, 1);

const textEncoder = new TextEncoder();

function writePaddedName(writer, name) {
    writer.uint8(name.length);
    writer.bytes(textEncoder.encode(name)).zeros(name.length % 2);
}

/** The path to a tag, from its names and array indexes in order. */
export function encodeTagPath(segments) {
    const writer = new ByteWriter({ littleEndian: true });
    for (const segment of segments) {
        if (typeof segment === 'string') {
            writePaddedName(writer.uint8(SYMBOL), segment);
        } else if (segment <= 0xff) {
            writer.uint8(ELEMENT_8).uint8(segment);
        } else if (segment <= 0xffff) {
            writer.uint8(ELEMENT_16).zeros(1).uint16(segment);
        } else {
            writer.uint8(ELEMENT_32).zeros(1).uint32(segment);
        }
    }
    return writer.toBytes();
}

function segmentBytes(segment) {
    if (typeof segment === 'string') {
        return 2 + segment.length + (segment.length % 2);
    }
    if (segment <= 0xff) {
        return 2;
    }
    return segment <= 0xffff ? 4 : 6;
}

/** The length of that path. Planning weighs many paths that it never sends, and encoding them all is slow. */
export function tagPathBytes(segments) {
    return segments.reduce((sum, segment) => sum + segmentBytes(segment), 0);
}

/** The path to the controller's message router. A hop's `link` is a slot, or an IP address as text. */
export function encodeConnectionPath(hops) {
    const writer = new ByteWriter();
    for (const { port, link } of hops) {
        if (typeof link === 'string') {
            writePaddedName(writer.uint8(LINK_IS_TEXT | port), link);
        } else {
            writer.uint8(port).uint8(link);
        }
    }
    return writer.bytes(MESSAGE_ROUTER).toBytes();
}
