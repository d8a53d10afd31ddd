import { badReply, wireError } from '../shared/errors.js';
import { REQUEST_TIMEOUT_MS } from '../shared/RequestQueue.js';
import { CONNECT_TIMEOUT_MS, Wire } from '../shared/Wire.js';
import { joinBytes, UaReader, UaWriter } from './binary.js';
import { CHUNK_OVERHEAD_BYTES, decodeChunk, encodeChunk, MessageAssembler, nextSequenceNumber } from './chunks.js';
import { decodeResponse, encodeRequestHeader, NO_SESSION } from './codec.js';
import { bodyReader, decodeAcknowledge, encodeHello, frameLength, frameType } from './framing.js';
import { closeSecureChannel, openSecureChannel } from './handshakeCodec.js';
import { requestError } from './statusCodes.js';

/** A small PLC takes seconds over each step that uses its RSA key. */
export const HANDSHAKE_TIMEOUT_MS = 15000;

const TOKEN_LIFETIME_MS = 60 * 60 * 1000;
const SHORTEST_TOKEN_LIFETIME_MS = 200;
// OPC 10000-4, OpenSecureChannel: a client renews after 75 % of the token's life.
const RENEW_AFTER = 0.75;
const MAX_IN_FLIGHT = 12;
const HELLO_ID = 'hello';

function bodyOf({ body, isAborted }) {
    if (isAborted) {
        throw requestError(new UaReader(body).uint32());
    }
    return body;
}

/** Whatever reason a server gives for hanging up, or for giving up its response, it may have applied the write. */
function failUnansweredWrite(error) {
    throw error.details?.status ? wireError('connectionLost', error.details) : error;
}

/** One socket with its secure channel, used once. `onBroken(error)` reports that it ended by itself. */
export class SecureChannel {
    #clock;
    #security;
    #wire;
    #messages = new MessageAssembler();
    #limits = null;
    #channelId = 0;
    #sequenceNumber = 0;
    #requestId = 0;
    #token = null;
    #previousToken = null;
    #tokenRequest = null;
    #renewalTimer = null;

    constructor({ platform, security, onBroken }) {
        this.#clock = platform.clock;
        this.#security = security;
        this.#wire = new Wire({
            network: platform.network,
            clock: platform.clock,
            frameLength,
            onFrame: (frame) => this.#receive(frame),
            onBroken: (error) => {
                this.#clock.clearTimeout(this.#renewalTimer);
                onBroken(error);
            },
        });
        this.#wire.requests.maxInFlight = MAX_IN_FLIGHT;
    }

    get maxRequestBytes() {
        const { messageBytes, frameBytes, chunks } = this.#limits;
        // The standard counts only the bodies of a message's chunks, but some servers count them whole.
        return Math.min(messageBytes / frameBytes, chunks) * this.#chunkBodyBytes - CHUNK_OVERHEAD_BYTES;
    }

    get #chunkBodyBytes() {
        return this.#limits.frameBytes - CHUNK_OVERHEAD_BYTES;
    }

    /** Opens the socket and agrees on sizes. */
    async connect({ host, port }, url) {
        await this.#wire.open({ host, port });
        const sendHello = () => {
            this.#wire.send(encodeHello(url));
            return HELLO_ID;
        };
        this.#limits = await this.#wire.requests.request(sendHello, { timeoutMs: CONNECT_TIMEOUT_MS });
    }

    /** The first token opens the channel, which from then on asks for the next ones itself. */
    requestToken() {
        const clientNonce = this.#security.createNonce();
        const call = openSecureChannel({
            isRenewal: this.#token !== null,
            mode: this.#security.mode,
            clientNonce,
            lifetimeMs: TOKEN_LIFETIME_MS,
        });
        const send = () => {
            const id = this.#send('OPN', this.#security.opening, call, { timeoutMs: HANDSHAKE_TIMEOUT_MS });
            this.#tokenRequest = { id, call, clientNonce };
            return id;
        };
        return this.#wire.requests.request(send, { urgent: true, timeoutMs: HANDSHAKE_TIMEOUT_MS });
    }

    /** Resolves with what the call decodes. `urgent`, `deadline` and `timeoutMs` are the request queue's. */
    async request(call, { sessionToken, urgent, deadline = null, timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
        // A PLC answers nothing else while it works on a token.
        const waitMs = this.#tokenRequest ? HANDSHAKE_TIMEOUT_MS : timeoutMs;
        const send = () => {
            const remainingMs = deadline === null ? waitMs : deadline - this.#clock.now();
            return this.#send('MSG', this.#token, call, { sessionToken, timeoutMs: remainingMs });
        };
        const response = this.#wire.requests.request(send, { urgent, deadline, timeoutMs: waitMs }).then(bodyOf);
        return decodeResponse(call, await (deadline === null ? response : response.catch(failUnansweredWrite)));
    }

    /** Ends politely: what was sent is still delivered. */
    close() {
        this.#clock.clearTimeout(this.#renewalTimer);
        if (this.#token) {
            this.#send('CLO', this.#token, closeSecureChannel(), { timeoutMs: REQUEST_TIMEOUT_MS });
        }
        this.#wire.close();
    }

    reset() {
        this.#clock.clearTimeout(this.#renewalTimer);
        this.#wire.reset();
    }

    #send(messageType, protection, call, { sessionToken = NO_SESSION, timeoutMs }) {
        this.#requestId = nextSequenceNumber(this.#requestId);
        const requestId = this.#requestId;
        const wallNow = this.#clock.wallNow();
        const header = encodeRequestHeader(call, { sessionToken, wallNow, handle: requestId, timeoutMs });
        const message = joinBytes(header, call.body);
        for (let start = 0; start < message.length; start += this.#chunkBodyBytes) {
            const end = start + this.#chunkBodyBytes;
            this.#sequenceNumber = nextSequenceNumber(this.#sequenceNumber);
            const chunk = {
                type: messageType + (end < message.length ? 'C' : 'F'),
                channelId: this.#channelId,
                sequenceNumber: this.#sequenceNumber,
                requestId,
                body: message.subarray(start, end),
            };
            this.#wire.send(encodeChunk(chunk, protection));
        }
        return requestId;
    }

    #receive(frame) {
        const type = frameType(frame);
        if (type === 'ERRF') {
            throw requestError(bodyReader(frame).uint32());
        }
        if (type === 'ACKF') {
            this.#wire.requests.answer(HELLO_ID, decodeAcknowledge(frame));
            return;
        }
        const chunk = decodeChunk(frame, (ids) => this.#guardOf(ids));
        const bringsToken = type.startsWith('OPN');
        if (bringsToken && chunk.requestId !== this.#tokenRequest?.id) {
            throw badReply('a token came that was not asked for');
        }
        const body = this.#messages.add(chunk);
        if (body === null) {
            return;
        }
        // Not left to whoever awaits the token, since the very next frame may already use it.
        if (chunk.requestId === this.#tokenRequest?.id) {
            this.#acceptToken(body);
        }
        this.#wire.requests.answer(chunk.requestId, { body, isAborted: type === 'MSGA' });
    }

    #guardOf({ channelId, tokenId }) {
        if (tokenId === null) {
            return this.#security.opening.guard;
        }
        // The server goes on with the previous token until it has seen the new one.
        const token = tokenId === this.#token?.id ? this.#token : this.#previousToken;
        if (channelId !== this.#channelId || tokenId !== token?.id) {
            throw badReply('a chunk is for another channel or token');
        }
        return token.guard;
    }

    #acceptToken(body) {
        const { call, clientNonce } = this.#tokenRequest;
        const { channelId, tokenId, lifetimeMs, serverNonce } = decodeResponse(call, body);
        const guard = this.#security.guardOfToken(clientNonce, serverNonce);
        this.#tokenRequest = null;
        this.#channelId = channelId;
        this.#previousToken = this.#token;
        this.#token = { id: tokenId, header: new UaWriter().uint32(tokenId).toBytes(), guard };

        const boundedMs = Math.min(Math.max(lifetimeMs, SHORTEST_TOKEN_LIFETIME_MS), TOKEN_LIFETIME_MS);
        const renew = () => this.requestToken().catch((error) => this.#wire.fail(error));
        this.#renewalTimer = this.#clock.setTimeout(renew, boundedMs * RENEW_AFTER);
    }
}
