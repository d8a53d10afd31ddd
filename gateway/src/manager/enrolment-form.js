import { enrolmentCodeSchema } from '@lineside/core/remote/server/identifiers.js';
import { LOOPBACK_NAMES } from './manager.guard.js';

const CODE_ERRORS = ['enrolmentCodeRefused', 'gatewayAlreadyEnrolled', 'tooManyTries'];

/** People paste any page of the server, or type its bare name. The uplink's token must not travel in clear. */
function originOf(text) {
    const address = URL.parse(text.includes('://') ? text : `https://${text}`);
    const isOnThisPc = address?.protocol === 'http:' && LOOPBACK_NAMES.includes(address.hostname);
    return address?.protocol === 'https:' || isOnThisPc ? address.origin : null;
}

/** Gives what was `typed`, and either the `request` to make or the `errors` by field. */
export function readEnrolmentForm(body) {
    const typed = { serverUrl: String(body?.serverUrl ?? '').trim(), code: String(body?.code ?? '') };
    const serverUrl = originOf(typed.serverUrl);
    const code = enrolmentCodeSchema.safeParse(typed.code).data;
    const errors = {
        serverUrl: !serverUrl && 'Enter the server’s https address, such as https://lineside.example.com.',
        code: !code && 'A code has 12 letters and digits. Copy it from the server’s page.',
    };
    return { typed, errors, request: serverUrl && code ? { serverUrl, code } : null };
}

/** Puts the server's refusal beside the field that can mend it, with the network's own code if there is one. */
export function errorsOfRefusal(error) {
    const networkCode = error.cause?.cause?.code;
    const sentence = networkCode ? `${error.message} (${networkCode})` : error.message;
    return CODE_ERRORS.includes(error.code) ? { code: sentence } : { serverUrl: sentence };
}
