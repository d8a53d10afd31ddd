import { linkError } from '@lineside/core/link/errors.js';

/** Why a control takes no command now, or null. The link checks again when it sends. */
export function refusalOf(status, tagValue) {
    if (status.readOnlyReason) {
        return status.readOnlyReason;
    }
    if (status.state !== 'online') {
        return linkError('offline');
    }
    return tagValue.quality === 'good' ? null : (tagValue.error ?? linkError('valueNotFresh'));
}
