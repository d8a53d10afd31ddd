import * as z from 'zod';
import { fingerprintSchema } from './identifiers.js';
import { ROLES } from './roles.js';

export const TICKET_ALGORITHM = 'EdDSA';
export const TICKET_LIFETIME_MS = 12 * 60 * 60 * 1000;

export const ticketClaimsSchema = z.object({
    sub: z.uuid(),
    name: z.string(),
    email: z.string(),
    role: z.enum(ROLES),
    aud: fingerprintSchema,
    // The phone's session, which signing out revokes.
    sid: z.uuid(),
    // This person's role on this gateway, which a role change or a removal revokes.
    grant: z.uuid(),
    // Seconds on the server's clock.
    iat: z.int(),
    exp: z.int(),
});

/**
 * The whole list, so a gateway that was away catches up by replacing its copy. The server lists an id until every
 * ticket that names it is older than `issuedBefore`, which is on the same clock as `iat`.
 */
export const revocationsSchema = z.object({ ids: z.array(z.uuid()), issuedBefore: z.int() });

export function isRevoked(claims, { ids, issuedBefore }) {
    return claims.iat < issuedBefore || ids.includes(claims.sid) || ids.includes(claims.grant);
}
