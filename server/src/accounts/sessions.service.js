import { Dependencies, Injectable } from '@nestjs/common';
import { EntityManager, LessThan, MoreThan } from 'typeorm';
import { CLOCK } from '../common/providers.js';
import { hashOf, newToken } from '../common/secrets.js';
import { dateAgo, dateNow, HOUR_MS } from '../common/time.js';
import { Session } from './accounts.entities.js';

export const BROWSER_SESSION_MS = 12 * HOUR_MS;

/** A phone's session never runs out, since its pushes would stop and nobody would notice. */
@Injectable()
@Dependencies(EntityManager, CLOCK)
export class SessionsService {
    constructor(db, clock) {
        this.db = db;
        this.clock = clock;
    }

    startOnPhone(person, deviceName) {
        return this.#start({ personId: person.id, kind: 'phone', deviceName });
    }

    async startInBrowser(person) {
        await this.db.delete(Session, { kind: 'browser', createdAt: LessThan(this.#oldestBrowserStart()) });
        return this.#start({ personId: person.id, kind: 'browser' });
    }

    findOnPhone(token) {
        return this.#find(token, { kind: 'phone' });
    }

    findInBrowser(token) {
        return this.#find(token, { kind: 'browser', createdAt: MoreThan(this.#oldestBrowserStart()) });
    }

    listPhones(person) {
        return this.db.find(Session, { where: { personId: person.id, kind: 'phone' }, order: { createdAt: 'DESC' } });
    }

    /** Its push registrations go with it, and the next rounds revoke its tickets and close its tunnels. */
    end({ id, personId }) {
        return this.db.delete(Session, { id, personId });
    }

    #oldestBrowserStart() {
        return dateAgo(this.clock, BROWSER_SESSION_MS);
    }

    async #start(session) {
        const token = newToken();
        await this.db.insert(Session, { ...session, tokenHash: hashOf(token), createdAt: dateNow(this.clock) });
        return token;
    }

    #find(token, where) {
        return this.db.findOne(Session, { where: { ...where, tokenHash: hashOf(token) }, relations: { person: true } });
    }
}
