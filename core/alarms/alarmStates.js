// The four states, as changes to an event. Each returns the same event if it changes nothing.

const STATE_AFTER_CLEAR = { activeUnacked: 'clearedUnacked', activeAcked: 'closed' };
const STATE_AFTER_ACK = { activeUnacked: 'activeAcked', clearedUnacked: 'closed' };

export const ALARM_STATES = ['activeUnacked', 'activeAcked', 'clearedUnacked', 'closed'];

export function isActive(event) {
    return event.state in STATE_AFTER_CLEAR;
}

export function isUnacknowledged(event) {
    return event.state in STATE_AFTER_ACK;
}

export function cleared(event, clearedAt) {
    return isActive(event) ? { ...event, state: STATE_AFTER_CLEAR[event.state], clearedAt } : event;
}

export function acknowledged(event, ackedAt, ackedBy) {
    return isUnacknowledged(event) ? { ...event, state: STATE_AFTER_ACK[event.state], ackedAt, ackedBy } : event;
}

/** An alarm that returns before it was acknowledged is the same event again. */
export function raisedAgain(event) {
    if (event.state !== 'clearedUnacked') {
        return event;
    }
    return { ...event, state: 'activeUnacked', clearedAt: null, count: event.count + 1 };
}
