import { isLinkFailure, wireError } from '../shared/errors.js';
import { chooseEndpoint, discoveryUrlOf } from './endpoints.js';
import { opcuaError } from './errors.js';
import { closeSession, createSession, getEndpoints } from './handshakeCodec.js';
import { activationCall, asLoginError, checkServerProof } from './login.js';
import { NONCE_BYTES } from './policies.js';
import { HANDSHAKE_TIMEOUT_MS, SecureChannel } from './secureChannel.js';
import { createSecurity, NO_SECURITY } from './security.js';
import { readState } from './serverNodes.js';
import { asTrustError, readClient, readPinnedServer } from './trust.js';

// Short, since a PLC has few sessions and one whose phone walked away holds its place for this long.
const SESSION_TIMEOUT_MS = 60000;
const SHORTEST_SESSION_TIMEOUT_MS = 1000;
const KEEP_ALIVES_PER_TIMEOUT = 3;
// All of a request's header but the session's token.
const REQUEST_HEADER_BYTES = 32;
// A takeover that got no answer is tried again, but not for ever: a server may hang up on every one.
const TAKEOVER_TRIES = 2;
const HANDSHAKE = { timeoutMs: HANDSHAKE_TIMEOUT_MS };

/** One session on one channel, used once. `onBroken(error)` reports that it ended by itself after it opened. */
export class Session {
    #device;
    #platform;
    #onBroken;
    #channel = null;
    #state = 'opening';
    #keepAliveTimer = null;

    /** What the server gave us for the session that it holds, or null. It outlives a lost socket. */
    #grant = null;

    /** The grant of a session whose socket was lost, until this one has tried to take it over. */
    #earlierGrant;

    /** `earlier` is the Session before this one, if any. */
    constructor({ device, platform, earlier, onBroken }) {
        this.#device = device;
        this.#platform = platform;
        this.#onBroken = onBroken;
        this.#earlierGrant = earlier ? (earlier.#grant ?? earlier.#earlierGrant) : null;
    }

    /** The largest body of a call that the server takes. */
    get maxBodyBytes() {
        const { maxRequestBytes, sessionToken } = this.#grant;
        const limit = Math.min(this.#channel.maxRequestBytes, maxRequestBytes || Infinity);
        return limit - REQUEST_HEADER_BYTES - sessionToken.length;
    }

    /** If it rejects, nothing is left open. */
    async open(loadCredentials) {
        try {
            const terms = await this.#discover(await loadCredentials());
            await this.#moveToEndpoint(terms);
            if (!(await this.#takeOver(terms))) {
                await this.#create(terms);
                await this.#activate(terms);
            }
            this.#checkStillOpening();
        } catch (error) {
            const wasEnded = this.#state === 'ended';
            this.reset();
            throw wasEnded ? wireError('connectionLost') : error;
        }
        this.#state = 'open';
        this.#keepAlive();
    }

    /** Resolves with what the call decodes. `urgent`, `deadline` and `timeoutMs` are the request queue's. */
    async request(call, options = {}) {
        if (this.#state !== 'open') {
            throw wireError(options.deadline === undefined ? 'connectionLost' : 'writeNotSent');
        }
        if (call.body.length > this.maxBodyBytes) {
            throw opcuaError('opcuaTooLarge');
        }
        return this.#send(call, options);
    }

    async close() {
        if (this.#state !== 'open') {
            this.reset();
            return;
        }
        this.#end();
        if (await this.#closeAtServer()) {
            this.#grant = null;
            this.#channel.close();
        } else {
            this.#channel.reset();
        }
    }

    reset() {
        const isHalfMade = this.#state === 'opening' && this.#grant !== null;
        this.#end();
        if (isHalfMade) {
            // Another channel may be unable to take it over. No write has left yet, so its close can be let through.
            this.#closeAtServer();
            this.#channel.close();
        } else {
            this.#channel?.reset();
        }
    }

    #end() {
        this.#state = 'ended';
        this.#platform.clock.clearTimeout(this.#keepAliveTimer);
    }

    #checkStillOpening() {
        if (this.#state !== 'opening') {
            throw wireError('connectionLost');
        }
    }

    #break(error) {
        if (this.#state === 'open') {
            this.reset();
            this.#onBroken(error);
        }
    }

    #send(call, options) {
        return this.#channel.request(call, { ...options, sessionToken: this.#grant.sessionToken });
    }

    #connect(security, url) {
        this.#checkStillOpening();
        this.#channel?.close();
        this.#channel = new SecureChannel({
            platform: this.#platform,
            security,
            onBroken: (error) => this.#break(error),
        });
        return this.#channel.connect(this.#device, url);
    }

    /** Asks the server for its endpoints on an unsecured channel, and settles the terms that login.js describes. */
    async #discover({ user, password, ...identity }) {
        const { securityMode: mode, serverFingerprint } = this.#device.options;
        const discoveryUrl = discoveryUrlOf(this.#device);
        await this.#connect(NO_SECURITY, discoveryUrl);
        await this.#channel.requestToken();
        const endpoints = await this.#channel.request(getEndpoints(discoveryUrl), HANDSHAKE);
        const endpoint = chooseEndpoint(endpoints, { mode, hasUser: Boolean(user), discoveryUrl });
        const usesServerKey = mode !== 'none' || user;
        const server = usesServerKey
            ? await readPinnedServer(endpoint.certificateChain, serverFingerprint, this.#platform)
            : null;
        return { mode, endpoint, client: await readClient(identity, this.#platform), server, user, password };
    }

    /** The discovery channel serves the session too, unless the endpoint is secured or has another path. */
    async #moveToEndpoint({ mode, endpoint: { url, policy }, client, server }) {
        if (mode !== 'none') {
            await this.#connect(createSecurity({ platform: this.#platform, mode, policy, client, server }), url);
            await this.#channel.requestToken().catch((error) => Promise.reject(asTrustError(error, client)));
        } else if (url !== discoveryUrlOf(this.#device)) {
            await this.#connect(NO_SECURITY, url);
            await this.#channel.requestToken();
        }
    }

    /** Whether the session that a lost socket left at the server is now on this channel. */
    async #takeOver(terms) {
        const grant = this.#earlierGrant;
        if (grant?.provenPolicy !== terms.endpoint.policy || grant.takeoversLeft === 0) {
            return false;
        }
        this.#checkStillOpening();
        this.#grant = { ...grant, takeoversLeft: grant.takeoversLeft - 1 };
        this.#earlierGrant = null;
        try {
            await this.#activate(terms);
            return true;
        } catch (error) {
            if (isLinkFailure(error)) {
                throw error;
            }
            if (error.code !== 'opcuaSessionEnded') {
                await this.#closeAtServer();
            }
            this.#grant = null;
            return false;
        }
    }

    async #create(terms) {
        const { mode, endpoint, client } = terms;
        const clientNonce = this.#platform.crypto.randomBytes(NONCE_BYTES);
        const call = createSession({
            applicationUri: client.applicationUri,
            url: endpoint.url,
            clientNonce,
            certificate: mode === 'none' ? null : client.der,
            timeoutMs: SESSION_TIMEOUT_MS,
        });
        try {
            this.#grant = await this.#channel.request(call, HANDSHAKE);
        } catch (error) {
            throw mode !== 'none' && error.details?.status ? asTrustError(error, client) : error;
        }
        if (mode !== 'none') {
            checkServerProof(terms, clientNonce, this.#grant);
        }
        this.#grant = { ...this.#grant, provenPolicy: endpoint.policy, takeoversLeft: TAKEOVER_TRIES };
    }

    async #activate(terms) {
        try {
            const { serverNonce } = await this.#send(activationCall(terms, this.#grant.serverNonce), HANDSHAKE);
            this.#grant = { ...this.#grant, serverNonce, takeoversLeft: TAKEOVER_TRIES };
        } catch (error) {
            throw asLoginError(error, terms);
        }
    }

    /** Whether the server confirmed it. If not, the session is left to a takeover or to its time-out. */
    #closeAtServer() {
        return this.#send(closeSession(), { urgent: true }).then(
            () => true,
            () => false,
        );
    }

    // The server may cut the time-out to less than the polling interval.
    #keepAlive() {
        const revisedMs = Math.min(this.#grant.revisedTimeoutMs || Infinity, SESSION_TIMEOUT_MS);
        const intervalMs = Math.max(revisedMs, SHORTEST_SESSION_TIMEOUT_MS) / KEEP_ALIVES_PER_TIMEOUT;
        this.#keepAliveTimer = this.#platform.clock.setTimeout(() => {
            this.#keepAlive();
            readState(this, HANDSHAKE).catch((error) => this.#break(error));
        }, intervalMs);
    }
}
