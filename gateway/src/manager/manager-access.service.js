import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';

export const OPEN_PATH = '/open';

const TOKEN_BYTES = 24;

function digestOf(text) {
    return createHash('sha256').update(text).digest();
}

// Browsers share cookies between ports, and two gateways may run on one PC.
function cookieNameFor(request) {
    return `lineside-manager-${request.socket.localPort}`;
}

/** The token in the printed link. Each start makes a new one, so a link in an old log opens nothing. */
@Injectable()
export class ManagerAccessService {
    #token = randomBytes(TOKEN_BYTES).toString('base64url');

    linkOn({ address, port }) {
        return `http://${address}:${port}${OPEN_PATH}?token=${this.#token}`;
    }

    admits(request) {
        const token = request.path === OPEN_PATH ? request.query.token : request.cookies[cookieNameFor(request)];
        return typeof token === 'string' && timingSafeEqual(digestOf(token), digestOf(this.#token));
    }

    /** Moves the token from the address bar into a cookie. */
    remember(request, response) {
        response.cookie(cookieNameFor(request), this.#token, { httpOnly: true, sameSite: 'lax' });
    }
}
