import { createPrivateKey, createPublicKey, generateKeyPairSync } from 'node:crypto';
import { TICKET_ALGORITHM, TICKET_LIFETIME_MS } from '@lineside/core/remote/server/tickets.js';
import { Dependencies, Injectable } from '@nestjs/common';
import { SignJWT } from 'jose';
import { EntityManager, LessThan } from 'typeorm';
import { CLOCK } from '../common/providers.js';
import { RoundsService } from '../common/rounds.service.js';
import { dateAgo, dateNow, HOUR_MS } from '../common/time.js';
import { IssuedTicket, SigningKey } from './tickets.entities.js';

const REMEMBERED_MS = TICKET_LIFETIME_MS + HOUR_MS;

const REVOKED_IDS = `
    SELECT gateway.id AS "gatewayId",
        array_agg(DISTINCT CASE WHEN membership.id IS NULL THEN ticket."grantId" ELSE ticket."sessionId" END) AS ids
    FROM gateways gateway
    JOIN issued_tickets ticket ON ticket.fingerprint = gateway.fingerprint
    LEFT JOIN memberships membership ON membership."grantId" = ticket."grantId" AND membership."gatewayId" = gateway.id
    LEFT JOIN sessions session ON session.id = ticket."sessionId"
    WHERE gateway.id = ANY($1) AND (membership.id IS NULL OR session.id IS NULL)
    GROUP BY gateway.id`;

function toSeconds(date) {
    return Math.floor(date.getTime() / 1000);
}

@Injectable()
@Dependencies(EntityManager, CLOCK, RoundsService)
export class TicketsService {
    #privateKey;

    /** A JSON Web Key. */
    publicKey;

    constructor(db, clock, rounds) {
        this.db = db;
        this.clock = clock;
        this.rounds = rounds;
    }

    async onModuleInit() {
        const stored = (await this.db.findOneBy(SigningKey, { purpose: 'tickets' })) ?? (await this.#makeKey());
        this.#privateKey = createPrivateKey(stored.privateKeyPem);
        this.publicKey = createPublicKey(this.#privateKey).export({ format: 'jwk' });
        this.rounds.repeat('Forgetting expired tickets', HOUR_MS, () =>
            this.db.delete(IssuedTicket, { lastIssuedAt: LessThan(dateAgo(this.clock, REMEMBERED_MS)) }),
        );
    }

    async issue({ id: sessionId, person }, { gateway, role, grantId }) {
        const issuedAt = dateNow(this.clock);
        const record = { sessionId, grantId, fingerprint: gateway.fingerprint, lastIssuedAt: issuedAt };
        await this.db.upsert(IssuedTicket, record, ['sessionId', 'grantId', 'fingerprint']);
        const claims = { name: person.name, email: person.email, role, sid: sessionId, grant: grantId };
        const ticket = await new SignJWT(claims)
            .setProtectedHeader({ alg: TICKET_ALGORITHM })
            .setSubject(person.id)
            .setAudience(gateway.fingerprint)
            .setIssuedAt(issuedAt)
            .setExpirationTime(new Date(issuedAt.getTime() + TICKET_LIFETIME_MS))
            .sign(this.#privateKey);
        return { ticket, role, expiresInMs: TICKET_LIFETIME_MS };
    }

    /** The ids that revoke tickets, by the id of each gateway that has any. */
    async revokedIds(gatewayIds) {
        const rows = await this.db.query(REVOKED_IDS, [gatewayIds]);
        return new Map(rows.map(({ gatewayId, ids }) => [gatewayId, ids]));
    }

    /** A ticket whose `iat` is below this has expired, whatever a gateway's clock says. */
    oldestValidIssue() {
        return toSeconds(dateAgo(this.clock, TICKET_LIFETIME_MS));
    }

    #makeKey() {
        const privateKeyPem = generateKeyPairSync('ed25519').privateKey.export({ format: 'pem', type: 'pkcs8' });
        return this.db.save(SigningKey, { purpose: 'tickets', privateKeyPem });
    }
}
