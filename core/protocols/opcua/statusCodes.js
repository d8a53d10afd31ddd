import { wireError } from '../shared/errors.js';
import { opcuaError } from './errors.js';

// OPC 10000-6, A.2: the upper 16 bits of the status codes that a reading and writing client meets.
export const STATUS_NAMES = {
    0x4000: 'Uncertain',
    0x408f: 'UncertainNoCommunicationLastUsableValue',
    0x4090: 'UncertainLastUsableValue',
    0x4091: 'UncertainSubstituteValue',
    0x4092: 'UncertainInitialValue',
    0x4093: 'UncertainSensorNotAccurate',
    0x4094: 'UncertainEngineeringUnitsExceeded',
    0x4095: 'UncertainSubNormal',
    0x8000: 'Bad',
    0x8001: 'BadUnexpectedError',
    0x8002: 'BadInternalError',
    0x8003: 'BadOutOfMemory',
    0x8004: 'BadResourceUnavailable',
    0x8005: 'BadCommunicationError',
    0x8006: 'BadEncodingError',
    0x8007: 'BadDecodingError',
    0x8008: 'BadEncodingLimitsExceeded',
    0x800a: 'BadTimeout',
    0x800b: 'BadServiceUnsupported',
    0x800c: 'BadShutdown',
    0x800d: 'BadServerNotConnected',
    0x800e: 'BadServerHalted',
    0x8010: 'BadTooManyOperations',
    0x8012: 'BadCertificateInvalid',
    0x8013: 'BadSecurityChecksFailed',
    0x8014: 'BadCertificateTimeInvalid',
    0x8017: 'BadCertificateUriInvalid',
    0x8018: 'BadCertificateUseNotAllowed',
    0x801a: 'BadCertificateUntrusted',
    0x801b: 'BadCertificateRevocationUnknown',
    0x801d: 'BadCertificateRevoked',
    0x801f: 'BadUserAccessDenied',
    0x8020: 'BadIdentityTokenInvalid',
    0x8021: 'BadIdentityTokenRejected',
    0x8022: 'BadSecureChannelIdInvalid',
    0x8023: 'BadInvalidTimestamp',
    0x8024: 'BadNonceInvalid',
    0x8025: 'BadSessionIdInvalid',
    0x8026: 'BadSessionClosed',
    0x8027: 'BadSessionNotActivated',
    0x8031: 'BadNoCommunication',
    0x8032: 'BadWaitingForInitialData',
    0x8033: 'BadNodeIdInvalid',
    0x8034: 'BadNodeIdUnknown',
    0x8035: 'BadAttributeIdInvalid',
    0x803a: 'BadNotReadable',
    0x803b: 'BadNotWritable',
    0x803c: 'BadOutOfRange',
    0x803d: 'BadNotSupported',
    0x8054: 'BadSecurityModeRejected',
    0x8055: 'BadSecurityPolicyRejected',
    0x8056: 'BadTooManySessions',
    0x8058: 'BadApplicationSignatureInvalid',
    0x8073: 'BadWriteNotSupported',
    0x8074: 'BadTypeMismatch',
    0x807d: 'BadTcpServerTooBusy',
    0x807f: 'BadTcpSecureChannelUnknown',
    0x8080: 'BadTcpMessageTooLarge',
    0x8081: 'BadTcpNotEnoughResources',
    0x8082: 'BadTcpInternalError',
    0x8083: 'BadTcpEndpointUrlInvalid',
    0x8085: 'BadRequestTimeout',
    0x8086: 'BadSecureChannelClosed',
    0x8087: 'BadSecureChannelTokenUnknown',
    0x8089: 'BadConfigurationError',
    0x808a: 'BadNotConnected',
    0x808b: 'BadDeviceFailure',
    0x808c: 'BadSensorFailure',
    0x808d: 'BadOutOfService',
    0x80b7: 'BadMaxConnectionsReached',
    0x80b8: 'BadRequestTooLarge',
    0x80b9: 'BadResponseTooLarge',
    0x80e6: 'BadSecurityModeInsufficient',
    0x810e: 'BadLicenseExpired',
    0x810f: 'BadLicenseLimitsExceeded',
    0x8110: 'BadLicenseNotAvailable',
};

const REQUEST_ERROR_CODES = {
    BadTcpEndpointUrlInvalid: 'opcuaUrlRefused',
    BadSecurityPolicyRejected: 'opcuaPolicyNotOffered',
    BadCertificateTimeInvalid: 'opcuaClockWrong',
    BadInvalidTimestamp: 'opcuaClockWrong',
    BadUserAccessDenied: 'opcuaAccessDenied',
    BadTooManySessions: 'opcuaServerFull',
    BadMaxConnectionsReached: 'opcuaServerFull',
    BadTcpServerTooBusy: 'opcuaServerFull',
    BadTcpNotEnoughResources: 'opcuaServerFull',
    BadServerHalted: 'opcuaServerNotRunning',
    BadShutdown: 'opcuaServerNotRunning',
    BadSessionIdInvalid: 'opcuaSessionEnded',
    BadSessionClosed: 'opcuaSessionEnded',
    BadTooManyOperations: 'opcuaTooLarge',
    BadRequestTooLarge: 'opcuaTooLarge',
    BadResponseTooLarge: 'opcuaTooLarge',
    BadEncodingLimitsExceeded: 'opcuaTooLarge',
};

const NODE_ERROR_CODES = {
    BadNodeIdUnknown: 'opcuaNodeUnknown',
    BadNodeIdInvalid: 'opcuaNodeUnknown',
    BadAttributeIdInvalid: 'opcuaNotAVariable',
    BadUserAccessDenied: 'opcuaAccessDenied',
    BadNotReadable: 'opcuaAccessDenied',
    BadWaitingForInitialData: 'opcuaNoValue',
};

const WRITE_ERROR_CODES = {
    ...NODE_ERROR_CODES,
    BadNotWritable: 'opcuaNotWritable',
    BadWriteNotSupported: 'opcuaNotWritable',
    BadTypeMismatch: 'opcuaWriteTypeRefused',
    BadOutOfRange: 'opcuaOutOfRange',
};

// A server in front of a PLC answers these when it passed a write on and does not know what became of it.
const UNSURE_WRITE_STATUSES = [
    'Bad',
    'BadUnexpectedError',
    'BadInternalError',
    'BadCommunicationError',
    'BadNoCommunication',
    'BadTimeout',
    'BadRequestTimeout',
];

export function isGood(status) {
    return status >>> 30 === 0;
}

function isUncertain(status) {
    return status >>> 30 === 1;
}

export function statusName(status) {
    const code = status >>> 16;
    return STATUS_NAMES[code] ?? `0x${code.toString(16).toUpperCase().padStart(4, '0')}0000`;
}

function errorOf(status, codes, otherCode) {
    const name = statusName(status);
    return opcuaError(codes[name] ?? otherCode, { status: name });
}

/** For a whole request, or a connection, that the server refused. */
export function requestError(status) {
    return errorOf(status, REQUEST_ERROR_CODES, 'opcuaRefused');
}

export function valueError(status) {
    return errorOf(status, NODE_ERROR_CODES, isUncertain(status) ? 'opcuaValueUncertain' : 'opcuaValueBad');
}

/** `timeout` tells the link that the write may have been applied. */
export function writeError(status) {
    const name = statusName(status);
    if (isUncertain(status) || UNSURE_WRITE_STATUSES.includes(name)) {
        return wireError('timeout', { status: name });
    }
    return errorOf(status, { ...REQUEST_ERROR_CODES, ...WRITE_ERROR_CODES }, 'opcuaRefused');
}
