import { Dependencies, Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { FormProblem, pageNotFound } from '../http/problems.js';
import { OneTimeSecret, Person } from './accounts.entities.js';
import { hashPassword } from './passwords.service.js';

/** What a phone is told of its person. */
export function profileOf({ id, name, email }) {
    return { id, name, email };
}

@Injectable()
@Dependencies(EntityManager)
export class AccountsService {
    constructor(db) {
        this.db = db;
    }

    list() {
        return this.db.find(Person, { order: { isOwner: 'DESC', name: 'ASC' } });
    }

    findBy(where) {
        return this.db.findOneBy(Person, where);
    }

    findOwner() {
        return this.findBy({ isOwner: true });
    }

    async create({ name, email, password, isOwner = false }, transaction) {
        return transaction.save(Person, { name, email, isOwner, passwordHash: await hashPassword(password) });
    }

    rename(person, name) {
        return this.db.update(Person, { id: person.id }, { name });
    }

    /** The reset links that the old owner made end with their ownership. */
    handOverOwnership(owner, heirId) {
        return this.db.transaction(async (transaction) => {
            const resigned = await transaction.update(Person, { id: owner.id, isOwner: true }, { isOwner: false });
            const inherited = await transaction.update(Person, { id: heirId }, { isOwner: true });
            if (resigned.affected === 0 || inherited.affected === 0) {
                throw pageNotFound();
            }
            await transaction.delete(OneTimeSecret, { purpose: 'reset' });
        });
    }

    async delete(person, transaction) {
        const { affected } = await transaction.delete(Person, { id: person.id, isOwner: false });
        if (affected === 0) {
            throw new FormProblem('You own this server. Hand it over to someone else first, under People.');
        }
    }
}
