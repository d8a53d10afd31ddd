import * as z from 'zod';
import { opcuaError } from './errors.js';

export const SECURITY_MODES = ['none', 'sign', 'signEncrypt'];

// url = "opc.tcp://" (host | "[" IPv6 address "]") [":" port] ["/" path]
const ENDPOINT_URL = /^opc\.tcp:\/\/([^\s/:@]+|\[[^\s/@]+\])(:\d+)?(\/.*)?$/i;
const FINGERPRINT = /^[0-9a-f]{64}$/;

function emptyOr(pattern, code) {
    return z.refine((text) => text === '' || pattern.test(text), { params: { error: opcuaError(code) } });
}

/** Whether a URL has a `user:password@`. An @ in its path is none. */
export function holdsLogin(url) {
    return url.includes('@') && !ENDPOINT_URL.test(url.trim());
}

export const optionsSchema = z.object({
    endpointUrl: z
        .string()
        .trim()
        .max(1000)
        .refine((url) => !holdsLogin(url), { abort: true, params: { error: opcuaError('opcuaUrlHasLogin') } })
        .check(emptyOr(ENDPOINT_URL, 'opcuaUrlInvalid'))
        .optional(),
    securityMode: z.enum(SECURITY_MODES).default('signEncrypt'),
    // Certificate viewers show a fingerprint in capitals, with colons or spaces.
    serverFingerprint: z
        .string()
        .overwrite((text) => text.replace(/[\s:]/g, '').toLowerCase())
        .check(emptyOr(FINGERPRINT, 'opcuaFingerprintInvalid'))
        .optional(),
});
