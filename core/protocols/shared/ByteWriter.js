const FIRST_CAPACITY = 64;

/** Writes a message field by field. Every method but `toBytes` returns the writer. */
export class ByteWriter {
    #buffer = new Uint8Array(FIRST_CAPACITY);
    #view = new DataView(this.#buffer.buffer);
    #littleEndian;
    length = 0;

    constructor({ littleEndian = false } = {}) {
        this.#littleEndian = littleEndian;
    }

    uint8(value) {
        return this.#number('setUint8', 1, value);
    }

    uint16(value) {
        return this.#number('setUint16', 2, value);
    }

    uint32(value) {
        return this.#number('setUint32', 4, value);
    }

    int32(value) {
        return this.#number('setInt32', 4, value);
    }

    bigInt64(value) {
        return this.#number('setBigInt64', 8, value);
    }

    float64(value) {
        return this.#number('setFloat64', 8, value);
    }

    bytes(bytes) {
        const start = this.#extend(bytes.length);
        this.#buffer.set(bytes, start);
        return this;
    }

    zeros(count) {
        this.#extend(count);
        return this;
    }

    toBytes() {
        return this.#buffer.subarray(0, this.length);
    }

    #number(setter, size, value) {
        const start = this.#extend(size);
        this.#view[setter](start, value, this.#littleEndian);
        return this;
    }

    #extend(count) {
        const start = this.length;
        this.length += count;
        if (this.length > this.#buffer.length) {
            const larger = new Uint8Array(this.length * 2);
            larger.set(this.#buffer);
            this.#buffer = larger;
            this.#view = new DataView(larger.buffer);
        }
        return start;
    }
}
