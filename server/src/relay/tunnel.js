import { EventEmitter } from 'node:events';
import { finished } from 'node:stream/promises';
import { createWebSocketStream } from 'ws';
import { newToken } from '../common/secrets.js';
import { Refusal } from '../http/refusal.js';

// How long one end's last bytes may take to reach the other.
const LINGER_MS = 5000;

/** One phone's way to one gateway, from the request until either end leaves. Emits `close` once. */
export class Tunnel extends EventEmitter {
    #clock;
    #deadline;
    #phoneEnd;
    #gatewayEnd;
    #refusalCode;
    token = newToken();
    isClosed = false;

    constructor({ clock, session, membership }) {
        super();
        this.#clock = clock;
        this.personId = session.personId;
        this.sessionId = session.id;
        this.grantId = membership.grantId;
        this.fingerprint = membership.gateway.fingerprint;
    }

    get hasGateway() {
        return this.#gatewayEnd !== undefined;
    }

    /** Gives the value of the next such event. If the tunnel closes first, it rejects with the reason. */
    waitFor(event) {
        return new Promise((resolve, reject) => {
            const refuse = () => reject(new Refusal(this.#refusalCode));
            if (this.isClosed) {
                refuse();
            }
            this.once(event, resolve).once('close', refuse);
        });
    }

    /** Replaces the earlier deadline. */
    closeAfter(delayMs, refusalCode) {
        this.#clock.clearTimeout(this.#deadline);
        this.#deadline = this.#clock.setTimeout(() => this.close(refusalCode), delayMs);
    }

    joinGateway(webSocket) {
        this.#gatewayEnd = this.#adopt(createWebSocketStream(webSocket));
        this.emit('gateway');
    }

    /** Starts the copying. `pipe` stops reading from one end while the other is slow. */
    joinPhone(socket) {
        this.#phoneEnd = this.#adopt(socket);
        this.#clock.clearTimeout(this.#deadline);
        this.#phoneEnd.pipe(this.#gatewayEnd).pipe(this.#phoneEnd);
        // Unread, the gateway's end would never finish, and the tunnel would go on counting against its person.
        this.#phoneEnd.once('close', () => this.#gatewayEnd.resume());
        const close = () => this.close();
        Promise.all([finished(this.#phoneEnd), finished(this.#gatewayEnd)]).then(close, close);
    }

    /** `refusalCode` answers the phone, if it is still waiting for its port. */
    close(refusalCode = 'relayGatewayOffline') {
        if (this.isClosed) {
            return;
        }
        this.isClosed = true;
        this.#refusalCode = refusalCode;
        this.#clock.clearTimeout(this.#deadline);
        this.emit('close');
        this.#phoneEnd?.destroy();
        this.#gatewayEnd?.destroy();
    }

    #adopt(end) {
        return end.on('error', () => this.close()).once('end', () => this.closeAfter(LINGER_MS));
    }
}
