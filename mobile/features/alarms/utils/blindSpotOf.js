/**
 * Why a link may be missing alarms right now, as `{ reason, names }`, or null if it sees them all. `unreadableTags`
 * names its alarm tags that have no value. Only a link through a gateway has `gatewayProject`, `devices` and
 * `hasCaughtUp`.
 */
export function blindSpotOf({ state, storageError, gatewayProject, hasCaughtUp = true, devices = [] }, unreadableTags) {
    const devicesDown = devices.filter((device) => device.state !== 'online');
    if (state !== 'online') {
        return { reason: 'linkDown' };
    }
    if (gatewayProject === null) {
        return { reason: 'noProject' };
    }
    if (storageError) {
        return { reason: 'notSaving' };
    }
    if (!hasCaughtUp) {
        return { reason: 'catchingUp' };
    }
    if (devicesDown.length > 0) {
        return { reason: 'devicesDown', names: devicesDown.map(({ name }) => name).join(', ') };
    }
    return unreadableTags ? { reason: 'unreadableTags', names: unreadableTags } : null;
}
