import { isNumeric } from './dataTypes.js';
import { ELEMENT_KINDS } from './elementKinds.js';
import { projectError } from './errors.js';

const READ_ONLY_AREAS = ['discreteInput', 'inputRegister'];

export function isReadOnlyArea(area) {
    return READ_ONLY_AREAS.includes(area);
}

/** Why a tag cannot be written, or null if it can. */
export function readOnlyError(tag) {
    if (isReadOnlyArea(tag.area)) {
        return projectError('areaReadOnly', { name: tag.name });
    }
    return tag.writable ? null : projectError('tagReadOnly', { name: tag.name });
}

/** Why an element of this kind cannot be bound to a tag, or null if it can. */
export function bindingError(kind, tag) {
    const { takes, writes } = ELEMENT_KINDS[kind];
    const sort = isNumeric(tag.dataType) ? 'number' : tag.dataType;
    if (!takes.includes(sort)) {
        return projectError('tagTypeUnsuited', { name: tag.name, dataType: tag.dataType });
    }
    return writes ? readOnlyError(tag) : null;
}
