import { wireError } from '../shared/errors.js';
import { countRequestIds } from '../shared/requestIds.js';
import { REQUEST_TIMEOUT_MS } from '../shared/RequestQueue.js';
import { Wire } from '../shared/Wire.js';
import { dataOf, decodeReply } from './codec.js';
import {
    createConnection,
    decodeForwardOpen,
    encodeForwardClose,
    encodeForwardOpen,
    ROUTE_TIMEOUT_MS,
} from './connectionManager.js';
import { logixError } from './errors.js';
import {
    COMMANDS,
    decodeFrame,
    encodeConnected,
    encodeRegisterSession,
    encodeUnconnected,
    encodeUnregisterSession,
    frameLength,
    SEQUENCE_BYTES,
} from './framing.js';
import { encodeConnectionPath } from './paths.js';
import { openError, STATUS, statusText } from './statuses.js';

// Controllers before version 20, and older Ethernet modules, take only the second.
const CONNECTION_SIZES = [4000, 500];
// The steps of the handshake go one at a time, so they share an id.
const HANDSHAKE = 'handshake';

/** One EtherNet/IP session with one CIP connection, which carries one request at a time. It is used once. */
export class LogixSession {
    #device;
    #wire;
    #connection;
    #sessionHandle = null;
    #connectionId = null;
    #nextSequence = countRequestIds();

    /** The most that a request or a reply can hold, once the session is open. */
    messageBytes = 0;

    constructor({ device, platform, hops, onBroken }) {
        this.#device = device;
        this.#connection = createConnection(encodeConnectionPath(hops), platform.crypto);
        this.#wire = new Wire({
            network: platform.network,
            clock: platform.clock,
            frameLength,
            onFrame: (frame) => this.#receive(decodeFrame(frame)),
            onBroken: (error) => this.#hasOpened && onBroken(error),
        });
    }

    get #hasOpened() {
        return this.#connectionId !== null;
    }

    async open() {
        try {
            await this.#wire.open(this.#device);
            const { sessionHandle } = await this.#handshake(encodeRegisterSession());
            this.#sessionHandle = sessionHandle;
            await this.#openConnection();
        } catch (error) {
            this.#wire.reset();
            throw error;
        }
    }

    /** Resolves with the reply, whatever its status, unless that says that the connection is gone. */
    async request(message, options) {
        const frame = await this.#wire.requests.request(() => this.#sendConnected(message), options);
        const reply = decodeReply(frame.message, message[0]);
        if (reply.status === STATUS.connectionFailure || reply.status === STATUS.connectionLost) {
            const error = wireError('connectionLost');
            this.#wire.fail(error);
            throw error;
        }
        return reply;
    }

    /** The controller's answer could change nothing, so it is not waited for. */
    close() {
        if (this.#hasOpened) {
            this.#wire.send(this.#unconnected(encodeForwardClose(this.#connection)));
            this.#wire.send(encodeUnregisterSession(this.#sessionHandle));
        }
        this.#wire.close();
    }

    reset() {
        this.#wire.reset();
    }

    async #openConnection() {
        let reply;
        for (const connectionBytes of CONNECTION_SIZES) {
            const message = encodeForwardOpen(this.#connection, connectionBytes);
            const frame = await this.#handshake(this.#unconnected(message), ROUTE_TIMEOUT_MS + REQUEST_TIMEOUT_MS);
            reply = decodeReply(frame.message, message[0]);
            if (reply.status === STATUS.ok) {
                this.#connectionId = decodeForwardOpen(dataOf(reply));
                this.messageBytes = connectionBytes - SEQUENCE_BYTES;
                return;
            }
        }
        throw openError(reply);
    }

    #unconnected(message) {
        return encodeUnconnected({ sessionHandle: this.#sessionHandle, message });
    }

    #handshake(frame, timeoutMs) {
        const send = () => {
            this.#wire.send(frame);
            return HANDSHAKE;
        };
        return this.#wire.requests.request(send, { timeoutMs });
    }

    #sendConnected(message) {
        const sequence = this.#nextSequence();
        this.#wire.send(
            encodeConnected({
                sessionHandle: this.#sessionHandle,
                connectionId: this.#connectionId,
                sequence,
                message,
            }),
        );
        return sequence;
    }

    #receive(frame) {
        if (frame.status !== 0) {
            throw this.#hasOpened
                ? wireError('connectionLost')
                : logixError('logixSessionRefused', { status: statusText(frame.status) });
        }
        const handshakeCommand = this.#sessionHandle === null ? COMMANDS.registerSession : COMMANDS.sendRRData;
        if (frame.command === COMMANDS.sendUnitData) {
            this.#wire.requests.answer(frame.sequence, frame);
        } else if (frame.command === handshakeCommand) {
            this.#wire.requests.answer(HANDSHAKE, frame);
        }
    }
}
