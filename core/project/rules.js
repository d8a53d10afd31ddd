import { LinesideError } from '../errors.js';
import { PROTOCOLS } from '../protocols/protocols.js';
import { bindingError } from './binding.js';
import { ELEMENT_KINDS } from './elementKinds.js';
import { projectError } from './errors.js';
import { rawOfValue } from './scaling.js';

// The rules that a schema cannot state. Each takes a parsed item and returns its faults as `{ field, error }`.

const TWO_STATE_KINDS = ['switch', 'pushButton', 'lamp'];

function fault(field, code) {
    return { field, error: projectError(code) };
}

function faultsOf(field, check) {
    try {
        check();
        return [];
    } catch (error) {
        if (error instanceof LinesideError) {
            return [{ field, error }];
        }
        throw error;
    }
}

export function tagFaults(tag, device) {
    const faults = tag.scale === 0 ? [fault('scale', 'scaleZero')] : [];
    if (!device) {
        return [...faults, fault('deviceId', 'deviceMissing')];
    }
    if (device.protocol !== 'modbus' && tag.area !== 'other') {
        faults.push(fault('area', 'areaNotOther'));
    }
    return [...faultsOf('address', () => PROTOCOLS[device.protocol].parseAddress(tag)), ...faults];
}

function stateValueFaults(element, tag) {
    const faults = ['onValue', 'offValue'].flatMap((field) => faultsOf(field, () => rawOfValue(tag, element[field])));
    if (faults.length === 0 && rawOfValue(tag, element.onValue) === rawOfValue(tag, element.offValue)) {
        return [fault('offValue', 'onEqualsOff')];
    }
    return faults;
}

function bindingFaults(element, tag) {
    if (!tag) {
        const wanted = ELEMENT_KINDS[element.kind].needsTag || element.tagId !== undefined;
        return wanted ? [fault('tagId', 'tagMissing')] : [];
    }
    const error = bindingError(element.kind, tag);
    if (error) {
        return [{ field: 'tagId', error }];
    }
    return TWO_STATE_KINDS.includes(element.kind) ? stateValueFaults(element, tag) : [];
}

export function elementFaults(element, { tag, targetScreen }) {
    if (element.kind === 'navigationButton') {
        return targetScreen ? [] : [fault('targetScreenId', 'screenMissing')];
    }
    const faults = bindingFaults(element, tag);
    if (element.min > element.max) {
        faults.push(fault('min', 'minAboveMax'));
    }
    if (element.kind === 'pushButton' && element.critical && element.action === 'hold') {
        faults.push(fault('action', 'criticalHold'));
    }
    return faults;
}

export function alarmFaults(alarm, tag) {
    const faults = [];
    if (!tag) {
        faults.push(fault('tagId', 'tagMissing'));
    } else if (tag.dataType === 'string') {
        faults.push({ field: 'tagId', error: projectError('tagTypeUnsuited', { name: tag.name, dataType: 'string' }) });
    }
    if (alarm.condition !== 'true' && alarm.threshold === undefined) {
        faults.push(fault('threshold', 'fieldMissing'));
    }
    return faults;
}
