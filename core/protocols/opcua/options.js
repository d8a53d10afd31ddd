import * as z from 'zod';
import { opcuaError } from './errors.js';

export const SECURITY_MODES = ['none', 'sign', 'signEncrypt'];

const ENDPOINT_URL = /^opc\.tcp:\/\/[^\s/]+(\/.*)?$/i;
const FINGERPRINT = /^[0-9a-f]{64}$/;

function emptyOr(pattern, code) {
    return z.refine((text) => text === '' || pattern.test(text), { params: { error: opcuaError(code) } });
}

export const optionsSchema = z.object({
    endpointUrl: z.string().trim().max(1000).check(emptyOr(ENDPOINT_URL, 'opcuaUrlInvalid')).optional(),
    securityMode: z.enum(SECURITY_MODES).default('signEncrypt'),
    // Certificate viewers show a fingerprint in capitals, with colons or spaces.
    serverFingerprint: z
        .string()
        .overwrite((text) => text.replace(/[\s:]/g, '').toLowerCase())
        .check(emptyOr(FINGERPRINT, 'opcuaFingerprintInvalid'))
        .optional(),
});
