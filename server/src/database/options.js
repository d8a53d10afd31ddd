import { OneTimeSecret, Person, Session } from '../accounts/accounts.entities.js';
import { Gateway, Invitation, Membership, Trial } from '../gateways/gateways.entities.js';
import { AlarmNotice, PushRegistration } from '../push/push.entities.js';
import { IssuedTicket, SigningKey } from '../tickets/tickets.entities.js';
import { CreateTables1799366400000 } from './migrations/1799366400000-create-tables.js';

/** A database that goes silent must fail a query, not hold it for ever. */
export const POOL_TIMEOUTS = { connectionTimeoutMillis: 10000, query_timeout: 15000 };

export function dataSourceOptions(url) {
    return {
        type: 'postgres',
        url,
        extra: POOL_TIMEOUTS,
        // gen_random_uuid() is built into PostgreSQL 13 and later, so the server needs no superuser.
        uuidExtension: 'pgcrypto',
        installExtensions: false,
        entities: [
            Person,
            Session,
            OneTimeSecret,
            Gateway,
            Trial,
            Membership,
            Invitation,
            SigningKey,
            IssuedTicket,
            PushRegistration,
            AlarmNotice,
        ],
        migrations: [CreateTables1799366400000],
    };
}
