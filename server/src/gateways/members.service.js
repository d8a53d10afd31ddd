import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { EntityManager, Not } from 'typeorm';
import { AccountsService } from '../accounts/accounts.service.js';
import { FormProblem, pageNotFound } from '../http/problems.js';
import { Refusal } from '../http/refusal.js';
import { NO_ENROLMENT_CODE } from './enrolment.service.js';
import { Gateway, Invitation, Membership } from './gateways.entities.js';

/** Who may do what on which gateway. Every way to a gateway's data starts from a membership found here. */
@Injectable()
@Dependencies(EntityManager, AccountsService)
export class MembersService {
    constructor(db, accounts) {
        this.db = db;
        this.accounts = accounts;
    }

    /** `gateway` is `{ id }`, `{ fingerprint }` or `{ relayId }`. */
    find(personId, gateway) {
        return this.db.findOne(Membership, { where: { personId, gateway }, relations: { gateway: true } });
    }

    /** A phone cannot tell a gateway that does not exist from one that is not its own. */
    async findOrRefuse(personId, gateway) {
        const membership = await this.find(personId, gateway);
        if (!membership) {
            throw new Refusal('notAMember');
        }
        return membership;
    }

    listOfPerson({ id }) {
        return this.db.find(Membership, {
            where: { personId: id },
            relations: { gateway: true },
            order: { gateway: { name: 'ASC' } },
        });
    }

    listOfGateway({ id }) {
        return this.db.find(Membership, {
            where: { gatewayId: id },
            relations: { person: true },
            order: { person: { name: 'ASC' } },
        });
    }

    /** Somebody who is a member already keeps their role. */
    add(membership, transaction) {
        const values = { ...membership, grantId: randomUUID() };
        return transaction.createQueryBuilder().insert().into(Membership).values(values).orIgnore().execute();
    }

    changeRole(gatewayId, personId, role) {
        return this.db.transaction(async (transaction) => {
            const membership = await this.#lock(gatewayId, personId, transaction);
            if (membership.role !== role) {
                await this.#endRole(membership, transaction);
                await transaction.update(Membership, { id: membership.id }, { role, grantId: randomUUID() });
            }
        });
    }

    remove(gatewayId, personId, db = this.db) {
        return db.transaction(async (transaction) => {
            const membership = await this.#lock(gatewayId, personId, transaction);
            await this.#endRole(membership, transaction);
            await transaction.delete(Membership, { id: membership.id });
        });
    }

    leaveAllAndDeleteAccount(person) {
        return this.db.transaction(async (transaction) => {
            const where = { personId: person.id };
            for (const { gatewayId } of await transaction.find(Membership, { where, order: { gatewayId: 'ASC' } })) {
                await this.remove(gatewayId, person.id, transaction);
            }
            await this.accounts.delete(person, transaction);
        });
    }

    // One change to a gateway's members at a time, or two admins could remove each other.
    async #lock(gatewayId, personId, transaction) {
        const gateway = await transaction.findOne(Gateway, {
            where: { id: gatewayId },
            lock: { mode: 'for_no_key_update' },
        });
        const membership = await transaction.findOneBy(Membership, { gatewayId, personId });
        if (!membership) {
            throw pageNotFound();
        }
        return { ...membership, gateway };
    }

    async #endRole({ gateway, gatewayId, personId, role }, transaction) {
        if (role !== 'admin') {
            return;
        }
        if (!(await transaction.existsBy(Membership, { gatewayId, role: 'admin', personId: Not(personId) }))) {
            throw new FormProblem(
                `${gateway.name} needs an admin. Make someone else one first, or delete the gateway.`,
            );
        }
        // An admin who goes keeps no way back in.
        await transaction.delete(Invitation, { gatewayId, inviterId: personId });
        await transaction.update(Gateway, { id: gatewayId }, NO_ENROLMENT_CODE);
    }
}
