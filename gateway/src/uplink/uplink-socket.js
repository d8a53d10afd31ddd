import { parseMessage } from '@lineside/core/remote/messages.js';
import {
    HEARTBEAT_MS,
    messageFromServerSchema,
    UPLINK_PATH,
    UPLINK_SILENCE_MS,
} from '@lineside/core/remote/server/uplink.js';
import { dialServer } from './dial-server.js';

/** One WebSocket to the server, with its heartbeat. Neither handler is called after `end()`. */
export class UplinkSocket {
    #clock;
    #socket;
    #getHealth;
    #onMessage;
    #heardAt;
    #timer = null;
    #hasEnded = false;

    constructor({ serverUrl, token, clock, getHealth, onMessage, onClose }) {
        this.#clock = clock;
        this.#getHealth = getHealth;
        this.#onMessage = onMessage;
        this.#heardAt = clock.now();
        this.#socket = dialServer({ serverUrl, path: UPLINK_PATH, token });
        this.#socket.on('open', () => this.#beat());
        this.#socket.on('message', (data) => this.#receive(data));
        // 'close' follows every error, and is the one signal that is acted on.
        this.#socket.on('error', () => this.drop());
        this.#socket.on('close', (closeCode) => {
            clock.clearTimeout(this.#timer);
            if (!this.#hasEnded) {
                onClose(closeCode);
            }
        });
    }

    send(message) {
        this.#socket.send(JSON.stringify(message));
    }

    /** Ends it as a lost link would, so that `onClose` follows. */
    drop() {
        this.#socket.terminate();
    }

    end() {
        this.#hasEnded = true;
        this.drop();
    }

    #receive(data) {
        this.#heardAt = this.#clock.now();
        const message = parseMessage(messageFromServerSchema, data.toString());
        if (message && !this.#hasEnded) {
            this.#onMessage(message);
        } else {
            this.drop();
        }
    }

    #beat() {
        if (this.#clock.now() - this.#heardAt >= UPLINK_SILENCE_MS) {
            this.drop();
        } else {
            this.send({ type: 'heartbeat', ...this.#getHealth() });
            this.#timer = this.#clock.setTimeout(() => this.#beat(), HEARTBEAT_MS);
        }
    }
}
