import { Dependencies, Injectable } from '@nestjs/common';
import { PasswordsService } from '../accounts/passwords.service.js';
import { BROWSER_SESSION_MS, SessionsService } from '../accounts/sessions.service.js';
import { FormProblem } from '../http/problems.js';

/** Who is at the browser. */
@Injectable()
@Dependencies(SessionsService, PasswordsService)
export class VisitorsService {
    constructor(sessions, passwords) {
        this.sessions = sessions;
        this.passwords = passwords;
    }

    findSession(visit) {
        const token = visit.cookie('session');
        return typeof token === 'string' ? this.sessions.findInBrowser(token) : null;
    }

    async identify(visit, { email, password }, whenWrong = 'That is not your password.') {
        const person = await this.passwords.check({ email, password, address: visit.address });
        if (!person) {
            throw new FormProblem(whenWrong, 'password');
        }
        return person;
    }

    async signIn(visit, person) {
        visit.setCookie('session', await this.sessions.startInBrowser(person), BROWSER_SESSION_MS);
    }

    async signOut(visit) {
        await this.sessions.end(visit.session);
        visit.clearCookie('session');
    }
}
