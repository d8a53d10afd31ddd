// The bodies that the app and the server exchange.
import * as z from 'zod';
import { fingerprintSchema, relayIdSchema } from './identifiers.js';
import { ROLES } from './roles.js';

export const APP_RETURN_LINK = 'lineside://signed-in';

/** The Android notification channel that the app creates and the server's pushes name. */
export const ALARM_CHANNEL_ID = 'alarms';

export const sessionRequestSchema = z.object({
    code: z.string().max(200),
    // RFC 7636, 4.1.
    codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});

const personSchema = z.object({ id: z.uuid(), name: z.string(), email: z.string() });

export const sessionReplySchema = z.object({ token: z.string(), person: personSchema });

export const meReplySchema = z.object({
    person: personSchema,
    sendsPushes: z.boolean(),
    gateways: z.array(
        z.object({
            name: z.string(),
            fingerprint: fingerprintSchema,
            relayId: relayIdSchema,
            role: z.enum(ROLES),
            isPro: z.boolean(),
        }),
    ),
});

export const ticketRequestSchema = z.object({ fingerprint: fingerprintSchema });

/** The lifetime is a duration, since a phone's date may be wrong. */
export const ticketReplySchema = z.object({ ticket: z.string(), role: z.enum(ROLES), expiresInMs: z.int() });

export const relayRequestSchema = z.object({ relayId: relayIdSchema });

export const relayReplySchema = z.object({ host: z.string(), port: z.int(), expiresInMs: z.int() });

export const pushRegistrationSchema = z.object({
    fingerprint: fingerprintSchema,
    platform: z.enum(['ios', 'android']),
    token: z.string().regex(/^[!-~]{1,1024}$/),
    language: z.enum(['en', 'de']).catch('en'),
});

/** What a tapped notification hands to the app. A push about no single alarm has no `alarmId`. */
export const pushDataSchema = z.object({ connectionId: z.string(), alarmId: z.string().optional() });

export const errorReplySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
