import { EntitySchema } from 'typeorm';
import { belongsTo, FLAG, GENERATED_ID, optional, primary, TEXT, TIME, unique, UUID } from '../database/columns.js';

export const Person = new EntitySchema({
    name: 'Person',
    tableName: 'people',
    columns: { id: GENERATED_ID, email: unique(TEXT), name: TEXT, passwordHash: TEXT, isOwner: FLAG },
    indices: [{ columns: ['isOwner'], unique: true, where: '"isOwner"' }],
});

export const Session = new EntitySchema({
    name: 'Session',
    tableName: 'sessions',
    columns: {
        id: GENERATED_ID,
        personId: UUID,
        // 'phone' or 'browser'. The token of one kind is no use as the other.
        kind: TEXT,
        tokenHash: unique(TEXT),
        deviceName: optional(TEXT),
        createdAt: TIME,
    },
    relations: { person: belongsTo('Person') },
    indices: [{ columns: ['personId'] }],
});

export const OneTimeSecret = new EntitySchema({
    name: 'OneTimeSecret',
    tableName: 'one_time_secrets',
    columns: {
        hash: primary(TEXT),
        purpose: TEXT,
        personId: optional(UUID),
        details: { type: 'jsonb' },
        expiresAt: TIME,
    },
    relations: { person: belongsTo('Person') },
});
