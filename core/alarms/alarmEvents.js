export const HISTORY_LIMIT = 1000;

/** The `condition` of the alarm that an unreachable device raises. Its `tagName` is the device's name. */
export const NO_CONNECTION = 'noConnection';

export function noConnectionId(deviceId) {
    return `${NO_CONNECTION}:${deviceId}`;
}

/** An event carries a copy of what it shows, so it outlives its definition. Its times are epoch milliseconds. */
export function newEvent(fields) {
    return {
        id: null,
        definitionId: null,
        state: 'activeUnacked',
        count: 1,
        severity: null,
        text: '',
        advice: '',
        tagId: null,
        tagName: '',
        unit: '',
        condition: null,
        threshold: null,
        valueAtTrigger: null,
        leadUp: [],
        raisedAt: null,
        clearedAt: null,
        ackedAt: null,
        ackedBy: null,
        ...fields,
    };
}

export function tagAlarmFields(definition, tag) {
    const { id: definitionId, severity, text, advice, condition, threshold = null } = definition;
    const { id: tagId, name: tagName, unit } = tag;
    return { definitionId, severity, text, advice, condition, threshold, tagId, tagName, unit };
}

export function noConnectionFields(device) {
    return {
        definitionId: noConnectionId(device.id),
        severity: 'warning',
        text: `No connection to ${device.name}`,
        advice: '',
        condition: NO_CONNECTION,
        tagId: null,
        tagName: device.name,
    };
}
