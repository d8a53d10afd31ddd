import { createHash } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { Refusal } from '../http/refusal.js';
import { profileOf } from './accounts.service.js';
import { OneTimeSecretsService } from './one-time-secrets.service.js';
import { SessionsService } from './sessions.service.js';

// RFC 7636, 4.6.
function challengeOf(codeVerifier) {
    return createHash('sha256').update(codeVerifier).digest('base64url');
}

/** Carries a sign-in from the browser to the app. Another app that catches the link lacks the verifier. */
@Injectable()
@Dependencies(OneTimeSecretsService, SessionsService)
export class PhoneSignInService {
    constructor(secrets, sessions) {
        this.secrets = secrets;
        this.sessions = sessions;
    }

    issueCode(person, { codeChallenge, deviceName }) {
        return this.secrets.issue('signIn', person.id, { codeChallenge, deviceName });
    }

    async tradeCode({ code, codeVerifier }) {
        const signIn = await this.secrets.redeem('signIn', code);
        if (signIn?.details.codeChallenge !== challengeOf(codeVerifier)) {
            throw new Refusal('signInCodeRefused');
        }
        const token = await this.sessions.startOnPhone(signIn.person, signIn.details.deviceName);
        return { token, person: profileOf(signIn.person) };
    }
}
