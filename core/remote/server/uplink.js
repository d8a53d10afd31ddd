// The uplink is the one WebSocket that a gateway keeps open to the server. Its messages are JSON text.
import * as z from 'zod';
import { relayIdSchema } from './identifiers.js';
import { revocationsSchema } from './tickets.js';

export const UPLINK_PATH = '/uplink';

/** A tunnel is a WebSocket of its own, opened with the `tunnel` message's token. Its frames are one phone's bytes. */
export const TUNNEL_PATH = '/uplink/tunnel';

export const HEARTBEAT_MS = 10000;
export const UPLINK_SILENCE_MS = 30000;
export const MAX_UPLINK_MESSAGE_BYTES = 1024 * 1024;
export const MAX_NOTICES_PER_MESSAGE = 200;

/** The close code for a gateway that was deleted or replaced. Any other close is worth another try. */
export const CLOSE_NOT_ENROLLED = 4401;

/** Sent when an event is raised and when it is acknowledged. Sending one twice changes nothing. */
const noticeSchema = z.object({
    number: z.int(),
    alarmId: z.string().regex(/^[!-~]{1,64}$/),
    severity: z.enum(['info', 'warning', 'critical']),
    text: z.string().max(500),
    isAcknowledged: z.boolean(),
});

export const messageToServerSchema = z.discriminatedUnion('type', [
    z.object({
        type: z.literal('heartbeat'),
        // A gateway announces only the alarms that it has stored, so with a full disk it sends no notices.
        isStorageFailing: z.boolean().default(false),
        // Its stored project does not load, so it watches no alarms.
        isProjectFailing: z.boolean().default(false),
    }),
    z.object({ type: z.literal('notices'), notices: z.array(noticeSchema).min(1).max(MAX_NOTICES_PER_MESSAGE) }),
]);

// Epoch milliseconds on the server's clock, which is the clock of a ticket's `exp`.
const serverTime = z.int();

export const messageFromServerSchema = z.discriminatedUnion('type', [
    // The first message, sent again whole at each change.
    z.object({
        type: z.literal('state'),
        serverTime,
        name: z.string(),
        relayId: relayIdSchema,
        ticketKey: z.object({ kty: z.literal('OKP'), crv: z.literal('Ed25519'), x: z.string() }),
        isPro: z.boolean(),
        proUntil: serverTime.nullable(),
        revocations: revocationsSchema,
    }),
    z.object({ type: z.literal('heartbeat'), serverTime }),
    // The message whose last notice had this number is stored, as are all before it.
    z.object({ type: z.literal('receipt'), number: z.int() }),
    z.object({ type: z.literal('tunnel'), token: z.string() }),
]);
