import { ENROL_PATH, enrolmentProofText, enrolmentReplySchema } from '@lineside/core/remote/server/enrolment.js';
import { SERVER_ERRORS, serverError } from '@lineside/core/remote/server/errors.js';
import { errorReplySchema } from '@lineside/core/remote/server/phoneApi.js';

const TIMEOUT_MS = 10000;

/** Resolves with the JSON that came back, or with null for an answer of another kind. */
async function post(url, body) {
    try {
        const response = await fetch(url, {
            method: 'POST',
            headers: { 'Content-Type': 'application/json' },
            body: JSON.stringify(body),
            redirect: 'manual',
            signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        return await response.json().catch(() => null);
    } catch (cause) {
        throw Object.assign(serverError('serverUnavailable'), { cause });
    }
}

/** Trades a one-time code, signed with the gateway's key, for `{ name, relayId, token }`. Throws the refusal. */
export async function requestEnrolment({ serverUrl, code, identity }) {
    const reply = await post(new URL(ENROL_PATH, serverUrl), {
        code,
        publicKey: identity.publicKeyDer.toString('base64'),
        signature: identity.sign(enrolmentProofText(code)).toString('base64'),
    });
    const { data } = enrolmentReplySchema.safeParse(reply);
    if (data) {
        return data;
    }
    const refusal = errorReplySchema.safeParse(reply).data?.error.code;
    throw serverError(Object.hasOwn(SERVER_ERRORS, refusal) ? refusal : 'requestNotUnderstood');
}
