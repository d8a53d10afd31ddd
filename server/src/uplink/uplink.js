import { on } from 'node:events';
import { isDeepStrictEqual } from 'node:util';
import { messageToServerSchema, UPLINK_SILENCE_MS } from '@lineside/core/remote/server/uplink.js';

// RFC 6455, 7.4.1.
const CLOSE_MALFORMED = 1008;
const MAX_UNREAD_MESSAGES = 8;

function parse(data) {
    try {
        return messageToServerSchema.parse(JSON.parse(data));
    } catch {
        return null;
    }
}

/** One gateway's socket. */
export class Uplink {
    #socket;
    #clock;
    #frames;
    #silenceTimer;
    #toldState;

    constructor({ socket, clock, tokenHash }) {
        this.#socket = socket;
        this.#clock = clock;
        this.tokenHash = tokenHash;
        // Listening starts now, so that nothing is lost while the token is being checked.
        this.#frames = on(socket, 'message', { close: ['close'], highWaterMark: MAX_UNREAD_MESSAGES });
        socket.once('close', () => clock.clearTimeout(this.#silenceTimer));
        this.#restartSilenceTimer();
    }

    get isOpen() {
        return this.#socket.readyState === this.#socket.OPEN;
    }

    /** Ends when the socket closes. */
    async *messages() {
        for await (const [data] of this.#frames) {
            const message = parse(data);
            if (!message) {
                this.close(CLOSE_MALFORMED);
            }
            if (!this.isOpen) {
                return;
            }
            this.#restartSilenceTimer();
            yield message;
        }
    }

    send(message) {
        this.#socket.send(JSON.stringify(message));
    }

    /** Sends nothing if only the time has changed. */
    tellState({ issuedBefore, ...state }) {
        if (isDeepStrictEqual(state, this.#toldState)) {
            return;
        }
        this.#toldState = state;
        const { revokedIds: ids, ...facts } = state;
        this.send({ type: 'state', serverTime: this.#clock.wallNow(), ...facts, revocations: { ids, issuedBefore } });
    }

    close(code) {
        this.#socket.close(code);
    }

    drop() {
        this.#socket.terminate();
    }

    #restartSilenceTimer() {
        this.#clock.clearTimeout(this.#silenceTimer);
        this.#silenceTimer = this.#clock.setTimeout(() => this.drop(), UPLINK_SILENCE_MS);
    }
}
