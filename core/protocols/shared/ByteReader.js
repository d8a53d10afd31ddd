import { badReply } from './errors.js';

export function viewOf(bytes) {
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Reads a message field by field. Reading past its end throws `badReply`. */
export class ByteReader {
    constructor(bytes, { littleEndian = false } = {}) {
        this.source = bytes;
        this.view = viewOf(bytes);
        this.littleEndian = littleEndian;
        this.offset = 0;
    }

    get remaining() {
        return this.source.length - this.offset;
    }

    /** Moves past `count` bytes and returns the offset of the first. */
    skip(count) {
        const start = this.offset;
        if (count < 0 || start + count > this.source.length) {
            throw badReply('a field runs past the end of the message');
        }
        this.offset = start + count;
        return start;
    }

    /** A view of the next `count` bytes, not a copy. */
    bytes(count) {
        const start = this.skip(count);
        return this.source.subarray(start, start + count);
    }

    rest() {
        return this.bytes(this.remaining);
    }

    uint8() {
        return this.source[this.skip(1)];
    }

    int8() {
        return this.view.getInt8(this.skip(1));
    }

    uint16() {
        return this.view.getUint16(this.skip(2), this.littleEndian);
    }

    int16() {
        return this.view.getInt16(this.skip(2), this.littleEndian);
    }

    uint32() {
        return this.view.getUint32(this.skip(4), this.littleEndian);
    }

    int32() {
        return this.view.getInt32(this.skip(4), this.littleEndian);
    }

    bigUint64() {
        return this.view.getBigUint64(this.skip(8), this.littleEndian);
    }

    bigInt64() {
        return this.view.getBigInt64(this.skip(8), this.littleEndian);
    }

    float32() {
        return this.view.getFloat32(this.skip(4), this.littleEndian);
    }

    float64() {
        return this.view.getFloat64(this.skip(8), this.littleEndian);
    }
}
