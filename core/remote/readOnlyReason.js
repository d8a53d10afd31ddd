import { remoteError } from './errors.js';
import { mayOperate } from './server/roles.js';

/**
 * Why a phone whose project has this checksum may not write, or null if it may, from the facts of a `hello`. The
 * gateway enforces it, and the phone shows it.
 */
export function readOnlyReason({ project, role, isRemoteControlOn }, checksum) {
    if (!project) {
        return remoteError('gatewayHasNoProject');
    }
    if (project.checksum !== checksum) {
        return remoteError('projectChanged');
    }
    if (!mayOperate(role)) {
        return remoteError('viewerRole');
    }
    return isRemoteControlOn ? null : remoteError('remoteControlOff');
}
