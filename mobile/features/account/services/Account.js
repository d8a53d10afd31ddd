import { serverError } from '@lineside/core/remote/server/errors.js';
import { createStore } from 'zustand';
import { secureRecord } from '../../../services/secureRecord';
import { readServerAddress } from '../utils/serverAddress';
import { createOwedSignOuts } from './owedSignOuts';

/**
 * Who is signed in, and where. `store` holds:
 *
 * - `serverUrl`: the chosen server, else the build's, else null
 * - `session`: `{ id, serverUrl, token, person }`, or null while signed out
 * - `profile`: the answer of `GET /me`, or null until it has come
 * - `wasEndedByServer`: a 401 has ended the session
 */
export class Account {
    store = createStore(() => ({ serverUrl: null, session: null, profile: null, wasEndedByServer: false }));
    #services;
    #api;
    #settings;
    #record;
    #owedSignOuts;

    constructor({ services, api, settings }) {
        this.#services = services;
        this.#api = api;
        this.#settings = settings;
        this.#record = secureRecord(services.secureStore, 'session');
        this.#owedSignOuts = createOwedSignOuts({ secureStore: services.secureStore, api });
    }

    get session() {
        return this.store.getState().session;
    }

    get serverUrl() {
        return this.store.getState().serverUrl;
    }

    async load() {
        const session = await this.#record.load();
        const chosen = this.#settings.store.getState().serverUrl ?? this.#services.config.serverUrl ?? '';
        this.store.setState({ session, serverUrl: session?.serverUrl ?? readServerAddress(chosen).serverUrl ?? null });
    }

    /** Calls `listener` after each sign-in and sign-out. Returns the function that unsubscribes. */
    onSessionChange(listener) {
        return this.store.subscribe((now, before) => now.session !== before.session && listener());
    }

    /** Runs `request(session)`. A 401 ends that session, and no other failure does. */
    async withSession(request) {
        const { session } = this;
        if (!session) {
            throw serverError('signedOut');
        }
        try {
            return await request(session);
        } catch (error) {
            if (error.code === 'signedOut' && session === this.session) {
                this.store.setState({ session: null, profile: null, wasEndedByServer: true });
                await this.#record.remove();
            }
            throw error;
        }
    }

    async startSession({ code, codeVerifier }) {
        const { serverUrl } = this;
        const { token, person } = await this.#api.startSession(serverUrl, { code, codeVerifier });
        const session = { id: this.#services.platform.crypto.randomUuid(), serverUrl, token, person };
        await this.#record.save(session);
        this.store.setState({ session, profile: null, wasEndedByServer: false });
    }

    refreshProfile() {
        return this.withSession(async (session) => {
            const profile = await this.#api.me(session);
            if (session === this.session) {
                this.store.setState({ profile });
            }
        });
    }

    /** Takes effect at once, with or without a network. The server is told as soon as it can be. */
    async signOut() {
        if (this.session) {
            await this.#owedSignOuts.add(this.session);
            await this.#record.remove();
            this.store.setState({ session: null, profile: null });
            this.sendOwedSignOuts();
        }
    }

    sendOwedSignOuts() {
        return this.#owedSignOuts.send();
    }

    async changeServer(serverUrl) {
        if (serverUrl !== this.serverUrl) {
            await this.signOut();
            await this.#settings.change({ serverUrl });
            this.store.setState({ serverUrl });
        }
    }
}
