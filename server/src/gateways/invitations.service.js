import { Dependencies, Injectable } from '@nestjs/common';
import { EntityManager, LessThan, MoreThan } from 'typeorm';
import { AccountsService } from '../accounts/accounts.service.js';
import { CLOCK, SETTINGS } from '../common/providers.js';
import { hashOf, newToken } from '../common/secrets.js';
import { dateIn, dateNow, DAY_MS } from '../common/time.js';
import { FormProblem, linkExpired } from '../http/problems.js';
import { Invitation, Membership } from './gateways.entities.js';
import { MembersService } from './members.service.js';

const INVITATION_MS = 7 * DAY_MS;

function invitationExpired() {
    return linkExpired('Ask the person who invited you for a new one.');
}

@Injectable()
@Dependencies(EntityManager, CLOCK, SETTINGS, AccountsService, MembersService)
export class InvitationsService {
    constructor(db, clock, settings, accounts, members) {
        this.db = db;
        this.clock = clock;
        this.settings = settings;
        this.accounts = accounts;
        this.members = members;
    }

    listOpen({ id }) {
        return this.db.find(Invitation, {
            where: { gatewayId: id, expiresAt: MoreThan(dateNow(this.clock)) },
            order: { email: 'ASC' },
        });
    }

    /** Gives the link, which replaces any earlier one for that address. */
    async invite({ gatewayId, personId: inviterId }, { email, role }) {
        if (await this.db.existsBy(Membership, { gatewayId, person: { email } })) {
            throw new FormProblem('This person is a member already. Change their role in the list.', 'email');
        }
        const token = newToken();
        const expiresAt = dateIn(this.clock, INVITATION_MS);
        const invitation = { gatewayId, inviterId, email, role, tokenHash: hashOf(token), expiresAt };
        await this.db.delete(Invitation, { expiresAt: LessThan(dateNow(this.clock)) });
        await this.db.upsert(Invitation, invitation, ['gatewayId', 'email']);
        return `${this.settings.publicUrl}/invitations/${token}`;
    }

    async withdraw(gatewayId, id) {
        const { affected } = await this.db.delete(Invitation, { gatewayId, id });
        if (affected === 0) {
            throw new FormProblem('That invitation is no longer open. If it was accepted, remove the member.');
        }
    }

    async open(token) {
        const invitation = await this.db.findOne(Invitation, {
            where: { tokenHash: hashOf(token), expiresAt: MoreThan(dateNow(this.clock)) },
            relations: { gateway: true, inviter: true },
        });
        if (!invitation) {
            throw invitationExpired();
        }
        return invitation;
    }

    /** The caller has checked this person's password. */
    acceptAs(invitation, person) {
        return this.#accept(invitation, () => person);
    }

    acceptWithNewAccount(invitation, { name, password }) {
        return this.#accept(invitation, (transaction) =>
            this.accounts.create({ name, password, email: invitation.email }, transaction),
        );
    }

    #accept({ tokenHash, gatewayId, role }, getPerson) {
        return this.db.transaction(async (transaction) => {
            const { affected } = await transaction.delete(Invitation, { tokenHash });
            if (affected === 0) {
                throw invitationExpired();
            }
            const person = await getPerson(transaction);
            await this.members.add({ gatewayId, personId: person.id, role }, transaction);
            return person;
        });
    }
}
