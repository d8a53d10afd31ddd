import { isReadOnlyArea } from '@lineside/core/project/binding.js';
import { areaOfReference } from '@lineside/core/protocols/modbus/address.js';
import { holdsBits } from '@lineside/core/protocols/modbus/codec.js';
import { byId, withChanged } from '../../../utils/lists';

/** A Modbus reference names its own area, and no other protocol has one. */
export function withFittingArea(tag, protocol) {
    const area = protocol === 'modbus' ? (areaOfReference(String(tag.address)) ?? tag.area) : 'other';
    return { ...tag, area };
}

/** Changes a tag, and with it what can be only one way: the area of a new address, and that area's type and access. */
export function withTagChanged(project, tag, changes) {
    let changed = { ...tag, ...changes };
    if ('address' in changes || 'deviceId' in changes) {
        changed = withFittingArea(changed, byId(project.devices).get(changed.deviceId)?.protocol);
    }
    if (changed.area !== tag.area) {
        changed.dataType = holdsBits(changed.area) ? 'bool' : changed.dataType;
        changed.writable = changed.writable && !isReadOnlyArea(changed.area);
    }
    return withChanged(project, 'tags', tag.id, changed);
}
