import * as z from 'zod';
import { ALARM_STATES } from '../alarms/alarmStates.js';
import { LinesideError } from '../errors.js';
import { LIMITS } from '../project/schema.js';
import { ROLES } from './server/roles.js';

// docs/gateway-messages.md says what each message means.

export const DEFAULT_GATEWAY_PORT = 7500;
export const SOCKET_PATH = '/v1';
export const MAX_PHONE_MESSAGE_BYTES = 2 * 1024 * 1024;
export const MAX_GATEWAY_MESSAGE_BYTES = 16 * 1024 * 1024;

/** The WebSocket close code that stands for each of these errors. */
export const CLOSE_CODES = { gatewayStopped: 1001, ticketRefused: 4000, ticketExpired: 4001, accessChanged: 4002 };

const projectItemId = z.string().min(1).max(64);
const requestId = z.int().min(0);
const checksum = z.string().max(64);
const time = z.number();
const alarmCursor = z.object({ journalId: z.string().max(64), change: z.int().min(0) });

function message(type, fields) {
    return z.object({ type: z.literal(type), ...fields });
}

// The length is checked first, so that an oversized list is refused before its items are looked at.
function idList(limit) {
    return z.custom((list) => list?.length <= limit).pipe(z.array(projectItemId));
}

export const phoneMessageSchema = z.discriminatedUnion('type', [
    message('hello', { ticket: z.string().max(4096) }),
    message('ping', { sentAt: time, seen: time, sinceSeenMs: z.number().min(0), holding: idList(LIMITS.elements) }),
    message('subscribe', { checksum, tags: idList(LIMITS.tags) }),
    message('write', {
        id: requestId,
        checksum,
        deadline: time,
        tagId: projectItemId,
        raw: z.union([z.number(), z.boolean(), z.string().max(1000)]),
        buttonId: projectItemId.optional(),
    }),
    message('ack', { id: requestId, deadline: time, alarmIds: idList(LIMITS.tags) }),
    message('alarm', { id: requestId, cursor: alarmCursor.nullable(), wait: z.boolean() }),
    message('project', { id: requestId, checksum, offset: z.int().min(0) }),
]);

export const errorSchema = z
    .object({ code: z.string(), message: z.string(), details: z.record(z.string(), z.unknown()) })
    .transform((fields) => new LinesideError(fields));

const deviceStatus = z.object({
    id: projectItemId,
    name: z.string(),
    state: z.enum(['offline', 'connecting', 'online', 'error']),
    error: errorSchema.nullable(),
    slowCycleMs: z.number().nullable(),
});

// A schema for each entry would cost a phone more than all else that it does with a frame.
const entries = z.custom((list) => Array.isArray(list) && list.every(Array.isArray));

export const gatewayMessageSchema = z.discriminatedUnion('type', [
    message('hello', {
        now: time,
        role: z.enum(ROLES),
        pollMs: z.int().min(1),
        isPro: z.boolean(),
        isRemoteControlOn: z.boolean(),
        isStorageFailing: z.boolean(),
        project: z.object({ name: z.string(), version: z.string(), checksum }).nullable(),
        devices: z.array(deviceStatus),
        owedReleases: z.array(z.object({ tagId: projectItemId, label: z.string() })),
    }),
    message('ping', { now: time, sentAt: time }),
    message('subscribe', { now: time }),
    message('value', {
        now: time,
        ts: time,
        polledDeviceId: projectItemId.optional(),
        isStale: z.boolean().optional(),
        values: entries,
    }),
    message('trend', { now: time, tagId: projectItemId, samples: entries }),
    message('result', {
        now: time,
        id: requestId,
        outcome: z.enum(['confirmed', 'notConfirmed', 'refused']),
        error: errorSchema.nullable(),
    }),
    message('alarm', {
        now: time,
        id: requestId,
        cursor: alarmCursor,
        events: z.array(z.looseObject({ id: z.string(), state: z.enum(ALARM_STATES) })),
        openIds: z.array(z.string()).nullable(),
        hasMore: z.boolean(),
    }),
    message('project', { now: time, id: requestId, text: z.string().min(1), length: z.int().min(1) }),
]);

/** The message in a text, or null if it is not one that the schema allows. */
export function parseMessage(schema, text) {
    try {
        return schema.parse(JSON.parse(text));
    } catch {
        return null;
    }
}
