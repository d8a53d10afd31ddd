import { parseAddress } from '@lineside/core/protocols/modbus/address.js';
import { byId } from '../../../utils/lists';

/** What a search for tags looks through. */
export function searchTextOf(tag, devices) {
    return `${tag.name} ${tag.address} ${tag.dataType} ${tag.unit ?? ''} ${byId(devices).get(tag.deviceId)?.name ?? ''}`;
}

/** Where a valid Modbus tag lies on the wire, counted from 0: "0", "100–101" or "7 bit 3". */
export function wireOffsetText(tag) {
    const { offset, count, bit } = parseAddress(tag);
    if (bit !== null) {
        return `${offset} bit ${bit}`;
    }
    return count > 1 ? `${offset}–${offset + count - 1}` : String(offset);
}
