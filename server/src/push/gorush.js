// The request and reply of Gorush's POST /api/push.
import { parseMessage } from '@lineside/core/remote/messages.js';
import { ALARM_CHANNEL_ID } from '@lineside/core/remote/server/phoneApi.js';
import * as z from 'zod';

/** Gorush takes 100 by default, and in sync mode it answers only when all have been sent. */
export const MAX_NOTIFICATIONS_PER_POST = 50;
const POST_TIMEOUT_MS = 30000;
const NO_CLEAR_ANSWER = 'PUSH_URL did not answer in time, or not as Gorush does';

const replySchema = z.object({
    success: z.literal('ok'),
    logs: z.array(z.object({ type: z.string(), notif_id: z.string().optional(), error: z.string() })).nullish(),
});

// expo-notifications hands the app the `body` object of an iOS payload, and the flat strings of an Android one.
const PLATFORM_FIELDS = {
    ios: (data, { iosTopic }) => ({
        platform: 1,
        topic: iosTopic,
        push_type: 'alert',
        sound: 'default',
        interruption_level: 'time-sensitive',
        'thread-id': data.connectionId,
        data: { body: data },
    }),
    android: (data) => ({
        platform: 2,
        android: { priority: 'high', notification: { channel_id: ALARM_CHANNEL_ID, sound: 'default' } },
        data,
    }),
};

/** Null if the forwarder has the request and does not say what came of it. It may have sent some, or all. */
async function post(url, body, signal) {
    try {
        const response = await fetch(url, {
            method: 'POST',
            headers: { 'Content-Type': 'application/json' },
            body: JSON.stringify(body),
            redirect: 'error',
            signal,
        });
        const text = await response.text();
        if (!response.ok) {
            throw new Error(`PUSH_URL answered with status ${response.status}`);
        }
        return parseMessage(replySchema, text);
    } catch (error) {
        if (signal.aborted) {
            return null;
        }
        throw error;
    }
}

/**
 * Gives the reason for each notification that is not known to be sent, by its `id`, and throws if the forwarder took
 * none. Gorush masks the tokens in its reply, so each notification has one token and is known by its id.
 */
export async function postToForwarder(settings, notifications, signal = AbortSignal.timeout(POST_TIMEOUT_MS)) {
    const body = {
        notifications: notifications.map(({ id, platform, token, title, message, data }) => ({
            notif_id: id,
            tokens: [token],
            title,
            message,
            priority: 'high',
            ...PLATFORM_FIELDS[platform](data, settings),
        })),
    };
    const reply = await post(settings.url, body, signal);
    if (!reply) {
        return new Map(notifications.map(({ id }) => [id, NO_CLEAR_ANSWER]));
    }
    const failures = reply.logs?.filter(({ type }) => type === 'failed-push') ?? [];
    return new Map(failures.map((failure) => [failure.notif_id, failure.error]));
}

/** The app was uninstalled. Any other reason may be a fault in the forwarder's settings, which is no phone's fault. */
export function isTokenGone(reason) {
    return /\bunregistered\b/i.test(reason);
}
