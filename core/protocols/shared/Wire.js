import { wireError } from './errors.js';
import { FrameBuffer } from './FrameBuffer.js';
import { RequestQueue } from './RequestQueue.js';

export const CONNECT_TIMEOUT_MS = 3000;

/**
 * One socket to one device, with its framing and its request queue. It is used once.
 *
 * `onFrame(frame)` gets each whole frame and usually ends in `wire.requests.answer(id, reply)`. If it throws, or
 * the socket ends, the wire resets itself, fails its requests and calls `onBroken(error)`.
 */
export class Wire {
    #network;
    #clock;
    #frames;
    #onFrame;
    #onBroken;
    #socket = null;
    #opening = null;

    constructor({ network, clock, frameLength, onFrame, onBroken }) {
        this.#network = network;
        this.#clock = clock;
        this.#frames = new FrameBuffer(frameLength);
        this.#onFrame = onFrame;
        this.#onBroken = onBroken;
        this.requests = new RequestQueue(clock);
    }

    open({ host, port }) {
        return new Promise((resolve, reject) => {
            const timer = this.#clock.setTimeout(() => this.reset(wireError('connectTimeout')), CONNECT_TIMEOUT_MS);
            this.#opening = { resolve, reject, timer };
            this.#socket = this.#network.connect(
                { host, port },
                {
                    onOpen: () => this.#finishOpening().resolve(),
                    onData: (chunk) => this.#receive(chunk),
                    onClose: () => this.#handleClose(),
                },
            );
        });
    }

    send(bytes) {
        this.#socket?.write(bytes);
    }

    /** Ends politely: what was sent is still delivered. */
    close() {
        this.#end(wireError('connectionLost'))?.close();
    }

    /** Ends at once: what has not reached the device never will. */
    reset(error = wireError('connectionLost')) {
        this.#end(error)?.reset();
    }

    /** Resets the wire and reports it broken. */
    fail(error) {
        if (this.#socket) {
            this.reset(error);
            this.#onBroken(error);
        }
    }

    #receive(chunk) {
        try {
            for (const frame of this.#frames.push(chunk)) {
                this.#onFrame(frame);
            }
        } catch (error) {
            this.fail(error);
        }
    }

    #handleClose() {
        if (this.#opening) {
            this.reset(wireError('connectFailed'));
        } else {
            this.fail(wireError('connectionLost'));
        }
    }

    #finishOpening() {
        const opening = this.#opening;
        this.#opening = null;
        this.#clock.clearTimeout(opening?.timer);
        return opening;
    }

    #end(error) {
        const socket = this.#socket;
        this.#socket = null;
        if (socket) {
            this.#finishOpening()?.reject(error);
            this.requests.fail(error);
        }
        return socket;
    }
}
