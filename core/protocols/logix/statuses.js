import { logixError } from './errors.js';

// CIP Volume 1, appendix B.
export const STATUS = {
    ok: 0x00,
    connectionFailure: 0x01,
    noResource: 0x02,
    badPathSegment: 0x04,
    pathUnknown: 0x05,
    partialTransfer: 0x06,
    connectionLost: 0x07,
    serviceUnsupported: 0x08,
    notSettable: 0x0e,
    privilegeViolation: 0x0f,
    deviceStateConflict: 0x10,
    replyTooLarge: 0x11,
    objectMissing: 0x16,
    embeddedServiceFailed: 0x1e,
};

const OPEN_CODES = {
    byExtendedStatus: {
        0x0113: 'logixOutOfConnections',
        0x011a: 'logixOutOfConnections',
        0x0301: 'logixOutOfConnections', // no buffer memory
        0x0204: 'logixWrongPath', // nothing answered, as in an empty slot
        0x0311: 'logixWrongPath', // no such port
        0x0312: 'logixWrongPath', // no such slot
        0x0315: 'logixWrongPath', // a segment that the device does not take
        0x0318: 'logixWrongPath', // the Ethernet module's own slot
        0x0800: 'logixWrongPath', // a network on the route is offline
    },
    byStatus: {
        [STATUS.noResource]: 'logixOutOfConnections',
        [STATUS.badPathSegment]: 'logixWrongPath',
        [STATUS.pathUnknown]: 'logixWrongPath',
    },
    otherwise: 'logixConnectionRefused',
};

const READ_CODES = {
    byExtendedStatus: {
        0x2101: 'logixBusy', // key switch
        0x2104: 'logixElementUnknown', // starts past the end
        0x2105: 'logixElementUnknown', // runs past the end
        0x2108: 'logixBusy', // upload or download
    },
    byStatus: {
        [STATUS.noResource]: 'logixBusy',
        [STATUS.badPathSegment]: 'logixTagUnknown',
        [STATUS.pathUnknown]: 'logixTagUnknown',
        [STATUS.objectMissing]: 'logixTagUnknown',
        [STATUS.partialTransfer]: 'logixValueTooLarge',
        [STATUS.replyTooLarge]: 'logixValueTooLarge',
        [STATUS.privilegeViolation]: 'logixReadDenied',
        [STATUS.deviceStateConflict]: 'logixBusy',
    },
    otherwise: 'logixRefused',
};

const WRITE_CODES = {
    byExtendedStatus: { ...READ_CODES.byExtendedStatus, 0x2107: 'logixTypeChanged' },
    byStatus: {
        ...READ_CODES.byStatus,
        [STATUS.notSettable]: 'logixWriteDenied',
        [STATUS.privilegeViolation]: 'logixWriteDenied',
    },
    otherwise: 'logixRefused',
};

export function statusText(...numbers) {
    return numbers
        .filter((number) => number !== null)
        .map((number) => `0x${number.toString(16).padStart(number > 0xff ? 4 : 2, '0')}`)
        .join('/');
}

function errorOf({ status, extendedStatus }, codes) {
    const code = codes.byExtendedStatus[extendedStatus] ?? codes.byStatus[status] ?? codes.otherwise;
    return logixError(code, { status: statusText(status, extendedStatus) });
}

export function openError(reply) {
    return errorOf(reply, OPEN_CODES);
}

/** Older controllers answer an index past the end with the status that others use for an unknown name. */
export function readError(reply, { hasIndex }) {
    return hasIndex && reply.status === STATUS.pathUnknown
        ? logixError('logixElementUnknown')
        : errorOf(reply, READ_CODES);
}

export function writeError(reply, { isMasked }) {
    return isMasked && reply.status === STATUS.serviceUnsupported
        ? logixError('logixNoMaskedWrite')
        : errorOf(reply, WRITE_CODES);
}

export function isCutShort({ status }) {
    return status === STATUS.partialTransfer || status === STATUS.replyTooLarge;
}

/** Whether the device lacks the service, or the object that it was sent to. */
export function isUnsupported({ status }) {
    return [STATUS.serviceUnsupported, STATUS.badPathSegment, STATUS.pathUnknown].includes(status);
}
