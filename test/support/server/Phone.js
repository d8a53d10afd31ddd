import { createHash, randomBytes } from 'node:crypto';
import { APP_RETURN_LINK } from '@lineside/core/remote/server/phoneApi.js';
import { bodyOf, callApi } from './httpFetch.js';

/** What the app makes before it opens the browser. */
export function beginSignIn(changes = {}) {
    const codeVerifier = randomBytes(32).toString('base64url');
    const query = new URLSearchParams({
        redirect_uri: APP_RETURN_LINK,
        state: randomBytes(16).toString('hex'),
        code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
        code_challenge_method: 'S256',
        ...changes,
    });
    return { codeVerifier, path: `/auth/sign-in?${query}` };
}

/** A signed-in phone's use of the server's API. */
export class Phone {
    constructor(serverUrl, token) {
        this.serverUrl = serverUrl;
        this.token = token;
    }

    /** Gives `{ status, body }`, for a refusal too. The other methods throw on one. */
    call(method, path, body) {
        return callApi(this.serverUrl + path, { method, body, token: this.token });
    }

    async ticket(fingerprint) {
        return bodyOf(await this.call('POST', '/tickets', { fingerprint })).ticket;
    }

    async relay(relayId) {
        return bodyOf(await this.call('POST', '/relay', { relayId }));
    }

    async signOut() {
        bodyOf(await this.call('POST', '/auth/signout'));
    }
}
