import { EntitySchema } from 'typeorm';
import { belongsTo, GENERATED_ID, optional, TEXT, TIME, UUID } from '../database/columns.js';

/** It belongs to a session and to a membership, so signing out and removal each end it. */
export const PushRegistration = new EntitySchema({
    name: 'PushRegistration',
    tableName: 'push_registrations',
    columns: {
        id: GENERATED_ID,
        sessionId: UUID,
        membershipId: UUID,
        connectionId: TEXT,
        platform: TEXT,
        token: TEXT,
        language: TEXT,
    },
    relations: { session: belongsTo('Session'), membership: belongsTo('Membership') },
    uniques: [{ columns: ['connectionId', 'sessionId'] }],
    indices: [{ columns: ['membershipId'] }, { columns: ['sessionId'] }],
});

/** One row for an alarm event, however often it chatters or its gateway tells of it. Times are the server's. */
export const AlarmNotice = new EntitySchema({
    name: 'AlarmNotice',
    tableName: 'alarm_notices',
    columns: {
        id: { type: 'bigint', primary: true, generated: 'increment' },
        gatewayId: UUID,
        alarmId: TEXT,
        severity: TEXT,
        text: TEXT,
        receivedAt: TIME,
        pushedAt: optional(TIME),
        remindAt: optional(TIME),
        acknowledgedAt: optional(TIME),
    },
    relations: { gateway: belongsTo('Gateway') },
    uniques: [{ columns: ['gatewayId', 'alarmId'] }],
    indices: [{ columns: ['pushedAt'] }],
});
