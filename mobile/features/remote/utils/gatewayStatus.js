// While another way is still being retried, these only look like a link that will come back.
const NEEDS_PERSON = ['signedOut', 'notAMember', 'relayNeedsPro'];

/** The error that keeps a remote link down and deserves a banner, or null. A mismatch outranks what came after it. */
export function blockingErrorOf({ state, error, warning }) {
    if (!error) {
        return null;
    }
    return warning ?? (state === 'error' || NEEDS_PERSON.includes(error.code) ? error : null);
}

/** The names of the devices that the gateway has lost, as one text. It is empty if there are none. */
export function lostDevicesOf({ devices = [] }) {
    return devices
        .filter(({ error }) => error)
        .map(({ name }) => name)
        .join(', ');
}
