import { ByteWriter } from './ByteWriter.js';

/**
 * Cuts a byte stream into frames. `frameLength(bytes)` gives the whole length of the frame that `bytes` starts
 * with, or null while its header is incomplete, and throws for a header that cannot be right.
 */
export class FrameBuffer {
    #frameLength;
    #unfinished = null;

    constructor(frameLength) {
        this.#frameLength = frameLength;
    }

    /** Returns the frames that `chunk` completes. */
    push(chunk) {
        const frames = [];
        let bytes = this.#unfinished ? this.#unfinished.bytes(chunk).toBytes() : chunk;
        while (bytes.length > 0) {
            const length = this.#frameLength(bytes);
            if (length === null || length > bytes.length) {
                this.#unfinished ??= new ByteWriter().bytes(bytes);
                break;
            }
            frames.push(bytes.subarray(0, length));
            bytes = bytes.subarray(length);
            this.#unfinished = null;
        }
        return frames;
    }
}
