import { SERVER_ERRORS, serverError } from '@lineside/core/remote/server/errors.js';
import {
    errorReplySchema,
    meReplySchema,
    relayReplySchema,
    sessionReplySchema,
    ticketReplySchema,
} from '@lineside/core/remote/server/phoneApi.js';
import * as z from 'zod';
import { withDeadline } from '../utils/withDeadline';

// Under the 10 s that a gateway waits for a ticket.
const TIMEOUT_MS = 8000;
// The server may wait 10 s for a free port, and then 5 s for the gateway.
const RELAY_TIMEOUT_MS = 20000;

const healthReplySchema = z.object({ status: z.literal('ok') });

function refusalOf(status, reply) {
    if (status === 401) {
        return serverError('signedOut');
    }
    const code = errorReplySchema.safeParse(reply).data?.error.code;
    if (Object.hasOwn(SERVER_ERRORS, code)) {
        return serverError(code);
    }
    return serverError(status >= 500 ? 'serverUnavailable' : 'requestNotUnderstood');
}

/** The server's routes. A `session` is `{ serverUrl, token }`. Every call has a deadline, and fails with a code. */
export function createServerApi({ http, platform: { clock } }) {
    async function exchange({ serverUrl, token }, { method, path, body }, signal) {
        const headers = {
            ...(token && { Authorization: `Bearer ${token}` }),
            ...(body && { 'Content-Type': 'application/json' }),
        };
        try {
            const response = await http(serverUrl + path, { method, headers, body: JSON.stringify(body), signal });
            const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
            return { status: response.status, reply: isJson ? await response.json() : null };
        } catch {
            throw serverError('serverUnavailable');
        }
    }

    async function call(session, method, path, { body, replySchema, timeoutMs = TIMEOUT_MS } = {}) {
        const { status, reply } = await withDeadline(
            { clock, timeoutMs, lateError: serverError('serverUnavailable') },
            (signal) => exchange(session, { method, path, body }, signal),
        );
        const parsed = replySchema?.safeParse(reply);
        const hasSucceeded = parsed ? status === 200 && parsed.success : status === 204;
        if (!hasSucceeded) {
            throw refusalOf(status, reply);
        }
        return parsed?.data;
    }

    return {
        checkHealth: (serverUrl) => call({ serverUrl }, 'GET', '/health', { replySchema: healthReplySchema }),
        startSession: (serverUrl, body) =>
            call({ serverUrl }, 'POST', '/auth/session', { body, replySchema: sessionReplySchema }),
        signOut: (session) => call(session, 'POST', '/auth/signout'),
        me: (session) => call(session, 'GET', '/me', { replySchema: meReplySchema }),
        ticket: (session, fingerprint) =>
            call(session, 'POST', '/tickets', { body: { fingerprint }, replySchema: ticketReplySchema }),
        relayWay: (session, relayId) =>
            call(session, 'POST', '/relay', {
                body: { relayId },
                replySchema: relayReplySchema,
                timeoutMs: RELAY_TIMEOUT_MS,
            }),
        registerPush: (session, connectionId, body) =>
            call(session, 'PUT', `/push/registrations/${connectionId}`, { body }),
        unregisterPush: (session, connectionId) => call(session, 'DELETE', `/push/registrations/${connectionId}`),
        testPush: (session, connectionId) => call(session, 'POST', `/push/registrations/${connectionId}/test`),
    };
}
