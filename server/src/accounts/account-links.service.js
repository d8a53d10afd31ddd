import { Dependencies, Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { SETTINGS } from '../common/providers.js';
import { linkExpired } from '../http/problems.js';
import { OneTimeSecret } from './accounts.entities.js';
import { AccountsService } from './accounts.service.js';
import { OneTimeSecretsService } from './one-time-secrets.service.js';
import { PasswordsService } from './passwords.service.js';

const ADVICE_BY_PURPOSE = {
    setup: 'If the server has no owner yet, restart it for a new link.',
    reset: 'Ask the owner of this server for a new one.',
};

function orExpired(purpose, secret) {
    if (!secret) {
        throw linkExpired(ADVICE_BY_PURPOSE[purpose]);
    }
    return secret;
}

/** The one-time links that make the first owner and that reset a password. A new link replaces the one before. */
@Injectable()
@Dependencies(EntityManager, SETTINGS, OneTimeSecretsService, AccountsService, PasswordsService)
export class AccountLinksService {
    constructor(db, settings, secrets, accounts, passwords) {
        this.db = db;
        this.settings = settings;
        this.secrets = secrets;
        this.accounts = accounts;
        this.passwords = passwords;
    }

    /** Null once the server has an owner. */
    async makeSetupLink() {
        await this.db.delete(OneTimeSecret, { purpose: 'setup' });
        if (await this.accounts.findOwner()) {
            return null;
        }
        return `${this.settings.publicUrl}/setup/${await this.secrets.issue('setup')}`;
    }

    async makeResetLink(person) {
        await this.db.delete(OneTimeSecret, { purpose: 'reset', personId: person.id });
        return `${this.settings.publicUrl}/reset/${await this.secrets.issue('reset', person.id)}`;
    }

    /** Opening a link does not use it up, since chat apps open the links that are sent through them. */
    async open(purpose, token) {
        return orExpired(purpose, await this.secrets.find(purpose, token));
    }

    createOwner(token, account) {
        return this.db.transaction(async (transaction) => {
            orExpired('setup', await this.secrets.redeem('setup', token, transaction));
            return this.accounts.create({ ...account, isOwner: true }, transaction);
        });
    }

    resetPassword(token, password) {
        return this.db.transaction(async (transaction) => {
            const { person } = orExpired('reset', await this.secrets.redeem('reset', token, transaction));
            await this.passwords.replace(person.id, password, transaction);
            return person;
        });
    }
}
