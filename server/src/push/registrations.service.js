import { Dependencies, Injectable } from '@nestjs/common';
import { EntityManager, Not } from 'typeorm';
import { AttemptLimit, TooManyTries } from '../common/attempt-limit.js';
import { SETTINGS } from '../common/providers.js';
import { MembersService } from '../gateways/members.service.js';
import { Refusal } from '../http/refusal.js';
import { PushQueueService } from './push-queue.service.js';
import { PushRegistration } from './push.entities.js';

const MAX_REGISTRATIONS_PER_PHONE = 200;

@Injectable()
@Dependencies(EntityManager, SETTINGS, MembersService, PushQueueService)
export class RegistrationsService {
    #testsPerPhone = new AttemptLimit(20);

    constructor(db, settings, members, queue) {
        this.db = db;
        this.settings = settings;
        this.members = members;
        this.queue = queue;
    }

    async register({ id: sessionId, personId }, connectionId, { fingerprint, ...device }) {
        const membership = await this.members.findOrRefuse(personId, { fingerprint });
        const others = await this.db.countBy(PushRegistration, { sessionId, connectionId: Not(connectionId) });
        if (others >= MAX_REGISTRATIONS_PER_PHONE) {
            throw new TooManyTries();
        }
        const registration = { sessionId, connectionId, membershipId: membership.id, ...device };
        await this.db.upsert(PushRegistration, registration, ['connectionId', 'sessionId']);
        // A phone that signed out with no network has left a registration behind, and would get each push twice.
        await this.db.delete(PushRegistration, { connectionId, token: device.token, sessionId: Not(sessionId) });
    }

    /** The phone may have signed in again since it registered, so any session of this person counts. */
    async unregister({ personId }, connectionId) {
        const registrations = await this.db.findBy(PushRegistration, { connectionId, session: { personId } });
        await this.db.remove(PushRegistration, registrations);
    }

    async sendTest({ id: sessionId }, connectionId) {
        if (!this.settings.push) {
            throw new Refusal('pushNotOffered');
        }
        const registration = await this.db.findOneBy(PushRegistration, { sessionId, connectionId });
        if (!registration) {
            throw new Refusal('pushNotRegistered');
        }
        await this.#testsPerPhone.count(sessionId);
        await this.queue.add([registration], { kind: 'test' });
    }
}
