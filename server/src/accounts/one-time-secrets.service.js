import { Dependencies, Injectable } from '@nestjs/common';
import { EntityManager, LessThan, MoreThan } from 'typeorm';
import { CLOCK } from '../common/providers.js';
import { hashOf, newToken } from '../common/secrets.js';
import { dateIn, dateNow, DAY_MS, MINUTE_MS } from '../common/time.js';
import { OneTimeSecret } from './accounts.entities.js';

const LIFETIME_MS_BY_PURPOSE = { setup: DAY_MS, reset: DAY_MS, signIn: 2 * MINUTE_MS };

@Injectable()
@Dependencies(EntityManager, CLOCK)
export class OneTimeSecretsService {
    constructor(db, clock) {
        this.db = db;
        this.clock = clock;
    }

    async issue(purpose, personId = null, details = {}) {
        const secret = newToken();
        const expiresAt = dateIn(this.clock, LIFETIME_MS_BY_PURPOSE[purpose]);
        await this.db.delete(OneTimeSecret, { expiresAt: LessThan(dateNow(this.clock)) });
        await this.db.insert(OneTimeSecret, { hash: hashOf(secret), purpose, personId, details, expiresAt });
        return secret;
    }

    find(purpose, secret, db = this.db) {
        return db.findOne(OneTimeSecret, {
            where: { hash: hashOf(secret), purpose, expiresAt: MoreThan(dateNow(this.clock)) },
            relations: { person: true },
        });
    }

    /** Of two requests at once, only the one that deletes the row gets it. */
    async redeem(purpose, secret, db = this.db) {
        const found = await this.find(purpose, secret, db);
        const { affected } = await db.delete(OneTimeSecret, { hash: hashOf(secret), purpose });
        return affected === 1 ? found : null;
    }
}
