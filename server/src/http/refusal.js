import { SERVER_ERRORS } from '@lineside/core/remote/server/errors.js';
import { HttpException } from '@nestjs/common';

// The app signs out on 401, so only `signedOut` may have it.
const STATUS_BY_CODE = {
    requestNotUnderstood: 400,
    signInCodeRefused: 400,
    enrolmentCodeRefused: 400,
    enrolmentProofRefused: 400,
    signedOut: 401,
    relayNeedsPro: 402,
    notAMember: 403,
    pushNotRegistered: 404,
    gatewayAlreadyEnrolled: 409,
    pushNotOffered: 409,
    tooManyTries: 429,
    relayLimitReached: 429,
    serverUnavailable: 503,
    relayGatewayOffline: 503,
    relayBusy: 503,
};

/** A "no" to a phone or a gateway. */
export class Refusal extends HttpException {
    constructor(code, status = STATUS_BY_CODE[code]) {
        super({ error: { code, message: SERVER_ERRORS[code] } }, status);
    }
}
