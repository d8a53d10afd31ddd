import { EntitySchema } from 'typeorm';
import { primary, TEXT, TIME, UUID } from '../database/columns.js';

export const SigningKey = new EntitySchema({
    name: 'SigningKey',
    tableName: 'signing_keys',
    columns: { purpose: primary(TEXT), privateKeyPem: TEXT },
});

/**
 * It outlives its session and its grant on purpose: a ticket that has lost either is a revoked one. It names the
 * fingerprint, as the ticket does, since a gateway keeps its key when it is deleted and enrolled under another name.
 */
export const IssuedTicket = new EntitySchema({
    name: 'IssuedTicket',
    tableName: 'issued_tickets',
    columns: { sessionId: primary(UUID), grantId: primary(UUID), fingerprint: primary(TEXT), lastIssuedAt: TIME },
    indices: [{ columns: ['fingerprint'] }],
});
