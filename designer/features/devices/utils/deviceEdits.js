import { idsOf, withChanged, withRemoved } from '../../../utils/lists';
import { protocolFields } from '../../../utils/newItems';
import { withFittingArea } from '../../tags/utils/tagEdits';
import { withoutLogin } from './withoutLogin';

export function tagIdsOn(project, deviceId) {
    return idsOf(project.tags.filter((tag) => tag.deviceId === deviceId));
}

export function withDeviceChanged(project, device, changes) {
    return withChanged(project, 'devices', device.id, withoutLogin({ ...device, ...changes }));
}

/** The device gets the protocol's usual port and options, and its tags the area that the protocol asks for. */
export function withProtocol(project, device, protocol) {
    const tags = project.tags.map((tag) => (tag.deviceId === device.id ? withFittingArea(tag, protocol) : tag));
    return { ...withDeviceChanged(project, device, protocolFields(protocol)), tags };
}

/** A device's tags go with it. */
export function withoutDevice(project, deviceId) {
    return withRemoved(withRemoved(project, 'devices', [deviceId]), 'tags', tagIdsOn(project, deviceId));
}
