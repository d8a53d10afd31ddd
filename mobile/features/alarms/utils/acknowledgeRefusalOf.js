import { mayOperate } from '@lineside/core/remote/server/roles.js';

/** Why a link takes no acknowledgement: 'offline', 'viewer' or null. A link without roles takes anybody's. */
export function acknowledgeRefusalOf(status) {
    if (status?.state !== 'online') {
        return 'offline';
    }
    return status.role && !mayOperate(status.role) ? 'viewer' : null;
}
