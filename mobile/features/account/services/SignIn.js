import { serverError } from '@lineside/core/remote/server/errors.js';
import { base64urlnopad } from '@scure/base';
import { createStore } from 'zustand';
import { secureRecord } from '../../../services/secureRecord';

// RFC 7636, 7.1.
const SECRET_BYTES = 32;
const IDLE = { isFinishing: false, error: null, destination: null };

/**
 * A sign-in through the system browser, with PKCE and `state`. The attempt is stored, since the system may end the app
 * while the browser is open. `store` holds `{ isFinishing, error, destination }`: after a success, `destination` is the
 * screen to go on to.
 */
export class SignIn {
    store = createStore(() => IDLE);
    #services;
    #api;
    #account;
    #attempt;
    #statesSeen = new Set();

    constructor({ services, api, account }) {
        this.#services = services;
        this.#api = api;
        this.#account = account;
        this.#attempt = secureRecord(services.secureStore, 'signInAttempt');
    }

    /** Resolves once the browser has closed. Rejects if it could not be opened on the server's page. */
    async begin(destination) {
        const { browser, platform } = this.#services;
        const { serverUrl } = this.#account;
        const newSecret = () => base64urlnopad.encode(platform.crypto.randomBytes(SECRET_BYTES));
        this.reset();
        await this.#api.checkHealth(serverUrl);

        const attempt = { serverUrl, destination, state: newSecret(), codeVerifier: newSecret() };
        const challenge = await platform.crypto.digest('SHA-256', new TextEncoder().encode(attempt.codeVerifier));
        const query = new URLSearchParams({
            redirect_uri: browser.returnUrl,
            state: attempt.state,
            code_challenge: base64urlnopad.encode(challenge),
            code_challenge_method: 'S256',
        });
        await this.#attempt.save(attempt);

        const link = await browser.openSignIn(`${serverUrl}/auth/sign-in?${query}`);
        if (link) {
            await this.finish(Object.fromEntries(new URL(link).searchParams));
        }
    }

    /** Takes the return link's parameters. The browser and the router may both bring it, so a repeat does nothing. */
    async finish({ code, state }) {
        if (this.#statesSeen.has(state) || this.#account.session) {
            return;
        }
        this.#statesSeen.add(state);
        this.store.setState({ ...IDLE, isFinishing: true });
        try {
            this.store.setState({ ...IDLE, destination: await this.#trade(code, state) });
        } catch (error) {
            this.store.setState({ ...IDLE, error });
        }
    }

    reset() {
        this.store.setState(IDLE);
    }

    async #trade(code, state) {
        const attempt = await this.#attempt.load();
        if (!attempt || attempt.state !== state || attempt.serverUrl !== this.#account.serverUrl) {
            throw serverError('signInCodeRefused');
        }
        await this.#attempt.remove();
        await this.#account.startSession({ code, codeVerifier: attempt.codeVerifier });
        return attempt.destination;
    }
}
