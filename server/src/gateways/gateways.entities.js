import { EntitySchema } from 'typeorm';
import { belongsTo, FLAG, GENERATED_ID, optional, primary, TEXT, TIME, unique, UUID } from '../database/columns.js';

export const Gateway = new EntitySchema({
    name: 'Gateway',
    tableName: 'gateways',
    columns: {
        id: GENERATED_ID,
        name: TEXT,
        relayId: unique(TEXT),
        enrolmentCodeHash: optional(unique(TEXT)),
        enrolmentCodeExpiresAt: optional(TIME),
        // These two are null until it has enrolled.
        fingerprint: optional(unique(TEXT)),
        tokenHash: optional(unique(TEXT)),
        isProGranted: FLAG,
        proEndsAt: optional(TIME),
        trialEndsAt: optional(TIME),
        pushesAlarmTexts: FLAG,
        // Set while its members have been told that its alarms cannot reach them.
        reportedFault: optional(TEXT),
        unreachableSince: optional(TIME),
    },
});

/** The one trial of a gateway's key. It stays when the gateway is deleted. */
export const Trial = new EntitySchema({
    name: 'Trial',
    tableName: 'trials',
    columns: { fingerprint: primary(TEXT), endsAt: TIME },
});

export const Membership = new EntitySchema({
    name: 'Membership',
    tableName: 'memberships',
    columns: {
        id: GENERATED_ID,
        gatewayId: UUID,
        personId: UUID,
        role: TEXT,
        // Tickets name it. A new role gets a new one, which revokes them.
        grantId: unique(UUID),
    },
    relations: { gateway: belongsTo('Gateway'), person: belongsTo('Person') },
    uniques: [{ columns: ['gatewayId', 'personId'] }],
    indices: [{ columns: ['personId'] }],
});

export const Invitation = new EntitySchema({
    name: 'Invitation',
    tableName: 'invitations',
    columns: {
        id: GENERATED_ID,
        gatewayId: UUID,
        inviterId: UUID,
        email: TEXT,
        role: TEXT,
        tokenHash: unique(TEXT),
        expiresAt: TIME,
    },
    relations: { gateway: belongsTo('Gateway'), inviter: belongsTo('Person') },
    uniques: [{ columns: ['gatewayId', 'email'] }],
});
