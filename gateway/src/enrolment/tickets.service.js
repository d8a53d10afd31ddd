import { isRevoked, TICKET_ALGORITHM, ticketClaimsSchema } from '@lineside/core/remote/server/tickets.js';
import { Dependencies, Injectable } from '@nestjs/common';
import { jwtVerify } from 'jose';
import { IDENTITY } from '../tokens.js';
import { EnrolmentService } from './enrolment.service.js';

/** Checks tickets with the server's public key, and so needs no server. */
@Injectable()
@Dependencies(IDENTITY, EnrolmentService)
export class TicketsService {
    #fingerprint;
    #enrolment;

    constructor(identity, enrolment) {
        this.#fingerprint = identity.fingerprint;
        this.#enrolment = enrolment;
    }

    /** The claims of a ticket that opens this gateway now, or null. */
    async verify(ticket) {
        const ticketKey = this.#enrolment.current?.ticketKey;
        if (!ticketKey) {
            return null;
        }
        const verified = await jwtVerify(ticket, ticketKey, {
            algorithms: [TICKET_ALGORITHM],
            audience: this.#fingerprint,
            currentDate: new Date(this.#enrolment.serverNow),
        }).catch(() => null);
        const { data } = ticketClaimsSchema.safeParse(verified?.payload);
        const claims = data && { ...data, signedBy: ticketKey.x };
        return claims && !this.endOf(claims) ? claims : null;
    }

    /** Why claims that were good once no longer are, as the name of a close code. Null while they hold. */
    endOf(claims) {
        const { ticketKey, revocations } = this.#enrolment.current;
        if (claims.signedBy !== ticketKey?.x || isRevoked(claims, revocations)) {
            return 'accessChanged';
        }
        return this.#enrolment.serverNow >= claims.exp * 1000 ? 'ticketExpired' : null;
    }
}
