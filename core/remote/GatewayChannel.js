import { explained } from '../link/errors.js';
import { WRITE_DEADLINE_MS } from '../link/timing.js';
import { wireError } from '../protocols/shared/errors.js';
import { remoteError } from './errors.js';
import { GatewayClock } from './GatewayClock.js';
import { CLOSE_CODES, gatewayMessageSchema, MAX_GATEWAY_MESSAGE_BYTES, parseMessage, SOCKET_PATH } from './messages.js';
import { connectPinned } from './pinnedSocket.js';
import { serverError } from './server/errors.js';
import { KEEP_ALIVE_INTERVAL_MS, MAX_LAG_MS, PING_INTERVAL_MS } from './timing.js';
import { WebSocketClient } from './websocket/WebSocketClient.js';

function errorOfClose(closeCode) {
    const code = Object.keys(CLOSE_CODES).find((name) => CLOSE_CODES[name] === closeCode);
    return code ? remoteError(code) : wireError('connectionLost');
}

/**
 * One pinned WebSocket to a gateway, with its pings and its requests. It is used once. After it has opened,
 * `onMessage(message)` gets what answers no request, and `onBroken(error)` reports an end that we did not ask for.
 */
export class GatewayChannel {
    #platform;
    #clock;
    #onMessage;
    #onBroken;
    #way = null;
    #socket = null;
    #webSocket = null;
    #opening = null;
    #timer = null;
    #requests = new Map();
    #nextRequestId = 1;
    #holding = new Set();

    /** The gateway's newest `hello`. */
    hello = null;
    roundTripMs = null;

    constructor({ platform, onMessage, onBroken }) {
        this.#platform = platform;
        this.#clock = platform.clock;
        this.#onMessage = onMessage;
        this.#onBroken = onBroken;
        this.gatewayClock = new GatewayClock(platform.clock);
    }

    get isOpen() {
        return this.#socket !== null && this.#opening === null;
    }

    /** Resolves once the gateway has said hello and its clock is known. The ticket is asked for after the pin held. */
    open({ way, fingerprint, getTicket }) {
        return new Promise((resolve, reject) => {
            this.#way = way;
            this.#opening = { resolve, reject };
            this.#socket = connectPinned(
                { platform: this.#platform, way, fingerprint },
                {
                    onOpen: (write) => this.#upgrade(write, getTicket).catch((error) => this.#fail(error)),
                    onData: (chunk) => this.#receive(chunk),
                    onFail: (error) => this.#fail(error),
                },
            );
        });
    }

    send(message) {
        this.#webSocket.sendText(JSON.stringify(message));
    }

    /** Resolves with the reply, and rejects if the channel ends first. */
    request(message) {
        return this.#request(message, null);
    }

    /** A request that must not take effect late. Left unanswered, it resets the socket, which drops unsent bytes. */
    command(message) {
        const deadline = this.gatewayClock.deadlineIn(WRITE_DEADLINE_MS);
        return this.#request({ ...message, deadline }, WRITE_DEADLINE_MS);
    }

    /** Names a button in quick pings, which keep it held. */
    hold(buttonId) {
        this.#holding.add(buttonId);
        this.#ping();
    }

    /** The gateway releases a button as soon as a ping leaves it out. */
    release(buttonId) {
        if (this.#holding.delete(buttonId)) {
            this.#ping();
        }
    }

    releaseAll() {
        this.#holding.forEach((buttonId) => this.release(buttonId));
    }

    /** A polite close would let TCP deliver an unanswered command later, so then it resets. */
    close() {
        const hasUnansweredCommand = [...this.#requests.values()].some((request) => request.timer !== null);
        if (this.isOpen && !hasUnansweredCommand) {
            this.#webSocket.sendClose();
            this.#end(wireError('connectionLost')).close();
        } else {
            this.#end(wireError('connectionLost'))?.reset();
        }
    }

    async #upgrade(write, getTicket) {
        this.#timer = this.#clock.setTimeout(() => this.#fail(remoteError('gatewaySilent')), MAX_LAG_MS);
        this.#webSocket = new WebSocketClient({
            crypto: this.#platform.crypto,
            write,
            maxMessageBytes: MAX_GATEWAY_MESSAGE_BYTES,
            onText: (text) => this.#handleText(text),
            onClose: (closeCode) => this.#fail(errorOfClose(closeCode)),
        });
        await this.#webSocket.requestUpgrade({ path: SOCKET_PATH, bearer: await getTicket() });
    }

    #request(message, timeoutMs) {
        return new Promise((resolve, reject) => {
            if (!this.isOpen) {
                throw wireError('connectionLost');
            }
            const id = this.#nextRequestId++;
            const timer =
                timeoutMs && this.#clock.setTimeout(() => this.#fail(remoteError('gatewaySilent')), timeoutMs);
            this.#requests.set(id, { resolve, reject, timer });
            this.send({ ...message, id });
        });
    }

    #receive(chunk) {
        try {
            this.#webSocket.receive(chunk);
        } catch (error) {
            this.#fail(error);
        }
    }

    #handleText(text) {
        if (!this.#socket) {
            return;
        }
        const message = parseMessage(gatewayMessageSchema, text);
        if (!message || (!this.hello && message.type !== 'hello')) {
            throw remoteError('gatewayBadMessage');
        }
        this.gatewayClock.noteFrame(message.now);
        if (message.type === 'hello') {
            this.#handleHello(message);
        }
        if (message.type === 'ping') {
            this.#handlePing(message);
        } else if (message.id !== undefined) {
            this.#takeRequest(message.id)?.resolve(message);
        } else if (this.isOpen) {
            this.#onMessage?.(message);
        }
    }

    #handleHello(hello) {
        if (this.#way.name === 'relay' && !hello.isPro) {
            throw serverError('relayNeedsPro');
        }
        if (!this.hello) {
            this.#sendPing();
        }
        this.hello = hello;
    }

    #handlePing({ sentAt }) {
        this.gatewayClock.notePingSentAt(sentAt);
        this.roundTripMs = this.#clock.now() - sentAt;
        if (this.#opening) {
            this.#opening.resolve();
            this.#opening = null;
            this.#schedulePing();
        }
    }

    #ping() {
        if (this.gatewayClock.lagMs >= MAX_LAG_MS) {
            this.#fail(remoteError('linkLagging'));
        } else if (this.isOpen) {
            this.#sendPing();
            this.#schedulePing();
        }
    }

    #sendPing() {
        const { newestFrameTime: seen, sinceNewestFrameMs: sinceSeenMs } = this.gatewayClock;
        this.send({ type: 'ping', sentAt: this.#clock.now(), seen, sinceSeenMs, holding: [...this.#holding] });
    }

    #schedulePing() {
        const delayMs = this.#holding.size > 0 ? KEEP_ALIVE_INTERVAL_MS : PING_INTERVAL_MS;
        this.#clock.clearTimeout(this.#timer);
        this.#timer = this.#clock.setTimeout(() => this.#ping(), delayMs);
    }

    #takeRequest(id) {
        const request = this.#requests.get(id);
        this.#requests.delete(id);
        this.#clock.clearTimeout(request?.timer);
        return request;
    }

    #fail(cause) {
        const error = explained(cause);
        const wasOpen = this.isOpen;
        this.#end(error)?.reset();
        if (wasOpen) {
            this.#onBroken?.(error);
        }
    }

    #end(error) {
        const socket = this.#socket;
        this.#socket = null;
        this.#clock.clearTimeout(this.#timer);
        this.#opening?.reject(error);
        for (const id of this.#requests.keys()) {
            this.#takeRequest(id).reject(error);
        }
        return socket;
    }
}
