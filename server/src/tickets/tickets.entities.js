import { EntitySchema } from 'typeorm';
import { belongsTo, primary, TEXT, TIME, UUID } from '../database/columns.js';

export const SigningKey = new EntitySchema({
    name: 'SigningKey',
    tableName: 'signing_keys',
    columns: { purpose: primary(TEXT), privateKeyPem: TEXT },
});

/** It outlives its session and its grant on purpose: a ticket that has lost either is a revoked one. */
export const IssuedTicket = new EntitySchema({
    name: 'IssuedTicket',
    tableName: 'issued_tickets',
    columns: { sessionId: primary(UUID), grantId: primary(UUID), gatewayId: UUID, lastIssuedAt: TIME },
    relations: { gateway: belongsTo('Gateway') },
    indices: [{ columns: ['gatewayId'] }],
});
