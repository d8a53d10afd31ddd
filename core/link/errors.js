import { defineErrors, LinesideError } from '../errors.js';

export const LINK_ERRORS = {
    offline: 'Offline',
    valueNotFresh: 'The value is not up to date, so nothing was sent.',
    writeNotHeld: 'The device holds {{value}}.',
    writeUnanswered: 'The device did not answer. The write may have been applied, so check the machine.',
    writeNotReadBack: 'The device took the write, but it could not be read back. Check the machine.',
    buttonBusy: 'This button is still pressed, or its release is still on the way.',
    releasedBeforeSent: 'The button was let go before the command left, so nothing was sent.',
    storageFailed: 'Could not save to storage. Free some space.',
    storageUnreadable: 'The stored alarms could not be read. Restart the app.',
    unexpected: 'Something went wrong inside Lineside.',
};

export const linkError = defineErrors(LINK_ERRORS);

/** Gives a fault in our own code a code and a sentence too, and keeps it as the cause. */
export function explained(error) {
    return error instanceof LinesideError ? error : Object.assign(linkError('unexpected'), { cause: error });
}
