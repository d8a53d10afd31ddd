import { hexWord, S7_ERRORS, s7Error } from './errors.js';

export const JOB_ERROR = { serviceUnavailable: 0x8104, tooLarge: 0x8500 };

const ITEM_ERROR = { accessDenied: 0x03, invalidAddress: 0x05, typeUnsupported: 0x06, objectMissing: 0x0a };

// CPUs differ in which of these they give for a missing, a short and an optimised block.
const NOT_THERE = [ITEM_ERROR.invalidAddress, ITEM_ERROR.typeUnsupported, ITEM_ERROR.objectMissing];

/** Our error for a whole job that the PLC refused. */
export function jobRefusal(errorCode) {
    return errorCode === JOB_ERROR.serviceUnavailable
        ? s7Error('s7PutGetOff')
        : s7Error('s7Refused', { errorCode: hexWord(errorCode) });
}

/** Our error for one item that the PLC refused. */
export function itemRefusal(returnCode, { dbNumber }) {
    if (NOT_THERE.includes(returnCode)) {
        return dbNumber > 0 ? s7Error('s7BlockUnavailable', { dbNumber }) : s7Error('s7AddressUnavailable');
    }
    return returnCode === ITEM_ERROR.accessDenied
        ? s7Error('s7AccessDenied')
        : s7Error('s7Refused', { errorCode: hexWord(returnCode) });
}

/** Whether the PLC answered, as against a link that failed. */
export function isRefusal(error) {
    return error.code in S7_ERRORS;
}
