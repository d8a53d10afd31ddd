import * as z from 'zod';
import { enrolmentCodeSchema, relayIdSchema } from './identifiers.js';

export const ENROL_PATH = '/uplink/enrol';

/** What a gateway signs with its TLS key (RSASSA-PKCS1-v1_5, SHA-256). A code works once, and so does its proof. */
export function enrolmentProofText(code) {
    return `Lineside enrolment ${code}`;
}

export const enrolmentRequestSchema = z.object({
    code: enrolmentCodeSchema,
    // DER SubjectPublicKeyInfo.
    publicKey: z.base64().max(2048),
    signature: z.base64().max(2048),
});

export const enrolmentReplySchema = z.object({
    name: z.string(),
    relayId: relayIdSchema,
    // The bearer token of the gateway's outbound socket.
    token: z.string(),
});
