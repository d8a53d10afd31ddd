import { Dependencies, Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import { EntityManager } from 'typeorm';
import { AttemptLimit } from '../common/attempt-limit.js';
import { newToken } from '../common/secrets.js';
import { OneTimeSecret, Person, Session } from './accounts.entities.js';

const ARGON2ID_COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they compose a letter such as "ü".
function normalised(password) {
    return password.normalize('NFKC');
}

export function hashPassword(password) {
    return hash(normalised(password), ARGON2ID_COST);
}

@Injectable()
@Dependencies(EntityManager)
export class PasswordsService {
    // The tight limit is on the pair, so a stranger at one address cannot lock an account for everybody.
    #perAccountAndAddress = new AttemptLimit(10);
    #perAddress = new AttemptLimit(300);
    #perAccount = new AttemptLimit(100);
    #decoyHash;

    constructor(db) {
        this.db = db;
    }

    async onModuleInit() {
        this.#decoyHash = await hashPassword(newToken());
    }

    /** Gives the person, or null. An unknown e-mail address takes as long, and is limited in the same way. */
    async check({ email, password, address }) {
        const person = await this.db.findOneBy(Person, { email });
        // Wrong tries count against one password, so somebody who has reset theirs starts afresh.
        const account = person?.passwordHash ?? email;
        const limits = [
            [this.#perAccountAndAddress, `${account} ${address}`],
            [this.#perAddress, address],
            [this.#perAccount, account],
        ];
        for (const [limit, key] of limits) {
            await limit.count(key);
        }
        if (!(await verify(person?.passwordHash ?? this.#decoyHash, normalised(password)))) {
            return null;
        }
        await Promise.all(limits.map(([limit, key]) => limit.forgive(key)));
        return person;
    }

    /** Also ends every session, sign-in code and reset link of that person. */
    async replace(personId, password, db = this.db) {
        const passwordHash = await hashPassword(password);
        await db.transaction(async (transaction) => {
            await transaction.update(Person, { id: personId }, { passwordHash });
            await transaction.delete(Session, { personId });
            await transaction.delete(OneTimeSecret, { personId });
        });
    }
}
