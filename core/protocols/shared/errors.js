import { defineErrors } from '../../errors.js';

export const WIRE_ERRORS = {
    connectFailed: 'Could not connect. Check the address and port, and that the device is on and on this network.',
    connectTimeout: 'Nothing answered at this address. Check the address, the network and any firewall.',
    connectionLost: 'The connection was lost.',
    timeout: 'The device did not answer in time.',
    badReply: 'The device sent a reply that cannot be read. Check the protocol and the port.',
    writeNotSent: 'The command could not be sent in time, so it was dropped. Nothing was written.',
    writeUncertain: 'The device reported a fault during the write. It may have been applied, so check the machine.',
    characterUnsupported: 'The device cannot store “{{character}}”. Use Western European letters, digits and signs.',
    typeMismatch:
        'The device holds {{deviceType}} here, but the tag is {{dataType}}. Correct the type in the designer.',
};

const LINK_FAILURES = ['timeout', 'connectionLost', 'badReply'];

export const wireError = defineErrors(WIRE_ERRORS);

/** `reason` says what was wrong with the bytes, for whoever debugs the device. */
export function badReply(reason) {
    return wireError('badReply', { reason });
}

/** Whether a request got no answer that says what became of it. */
export function isLinkFailure(error) {
    return LINK_FAILURES.includes(error.code);
}

/** Rethrows the error of a read that prepares a write. Whatever became of that read, the write has not left. */
export function failBeforeWrite(error) {
    throw isLinkFailure(error) ? wireError('writeNotSent') : error;
}
