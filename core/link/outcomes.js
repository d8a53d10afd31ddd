/** The device holds what was written. */
export const CONFIRMED = { outcome: 'confirmed', error: null };

/** The write left, and may or may not have taken effect. */
export function notConfirmed(error) {
    return { outcome: 'notConfirmed', error };
}

/** The write certainly had no effect. */
export function refused(error) {
    return { outcome: 'refused', error };
}
