import { ByteReader } from '../../protocols/shared/ByteReader.js';
import { ByteWriter } from '../../protocols/shared/ByteWriter.js';
import { FrameBuffer } from '../../protocols/shared/FrameBuffer.js';
import { badFrame, decodeFrame, encodeFrame, frameLength, MASK_BYTES, OPCODES } from './frames.js';
import { checkResponse, prepareHandshake, responseLength } from './handshake.js';

// RFC 6455, 7.4.1.
const NORMAL_CLOSURE = 1000;
const CLOSE_CODE_BYTES = 2;

function textOf(bytes) {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
        throw badFrame('the text is not UTF-8');
    }
}

/**
 * The client's side of RFC 6455, for text messages, over any byte stream. React Native's own WebSocket cannot pin a
 * key. Whoever owns the stream gives `write(bytes)`, feeds `receive(bytes)`, and ends the stream when that throws or
 * `onClose(code)` is called.
 */
export class WebSocketClient {
    #crypto;
    #write;
    #maxMessageBytes;
    #onText;
    #onClose;
    #frames;
    #accept = null;
    #response = new ByteWriter();
    #fragments = null;

    constructor({ crypto, write, maxMessageBytes, onText, onClose }) {
        this.#crypto = crypto;
        this.#write = write;
        this.#maxMessageBytes = maxMessageBytes;
        this.#onText = onText;
        this.#onClose = onClose;
        this.#frames = new FrameBuffer((bytes) => frameLength(bytes, maxMessageBytes));
    }

    async requestUpgrade({ path, bearer }) {
        const { request, accept } = await prepareHandshake({ path, bearer }, this.#crypto);
        this.#accept = accept;
        this.#write(request);
    }

    receive(chunk) {
        const frameBytes = this.#response ? this.#receiveResponse(chunk) : chunk;
        for (const frame of this.#frames.push(frameBytes)) {
            this.#handleFrame(decodeFrame(frame));
        }
    }

    sendText(text) {
        this.#send(OPCODES.text, new TextEncoder().encode(text));
    }

    sendClose() {
        this.#send(OPCODES.close, new ByteWriter().uint16(NORMAL_CLOSURE).toBytes());
    }

    /** Returns the bytes that follow the response. */
    #receiveResponse(chunk) {
        const bytes = this.#response.bytes(chunk).toBytes();
        const length = responseLength(bytes);
        if (length === null) {
            return new Uint8Array(0);
        }
        checkResponse(bytes.subarray(0, length), this.#accept);
        this.#response = null;
        return bytes.subarray(length);
    }

    #handleFrame({ isFinal, opcode, payload }) {
        if (opcode === OPCODES.ping) {
            this.#send(OPCODES.pong, payload);
        } else if (opcode === OPCODES.close) {
            this.sendClose();
            this.#onClose(payload.length >= CLOSE_CODE_BYTES ? new ByteReader(payload).uint16() : null);
        } else if (opcode === (this.#fragments ? OPCODES.continuation : OPCODES.text)) {
            this.#handleText(payload, isFinal);
        } else if (opcode !== OPCODES.pong) {
            throw badFrame(`opcode ${opcode} is out of place`);
        }
    }

    #handleText(payload, isFinal) {
        if (!isFinal) {
            this.#fragments ??= new ByteWriter();
        }
        const bytes = this.#fragments ? this.#fragments.bytes(payload).toBytes() : payload;
        if (bytes.length > this.#maxMessageBytes) {
            throw badFrame('the message is too long');
        }
        if (isFinal) {
            this.#fragments = null;
            this.#onText(textOf(bytes));
        }
    }

    #send(opcode, payload) {
        this.#write(encodeFrame(opcode, payload, this.#crypto.randomBytes(MASK_BYTES)));
    }
}
