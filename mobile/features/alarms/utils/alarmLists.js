import { HISTORY_LIMIT } from '@lineside/core/alarms/alarmEvents.js';
import { isUnacknowledged } from '@lineside/core/alarms/alarmStates.js';
import { SEVERITIES } from '@lineside/core/project/schema.js';

export const NO_FILTER = { severities: [], isUnacknowledgedOnly: false };

/** Two connections to one gateway hold events with the same id. */
export function keyOf({ connectionId, id }) {
    return `${connectionId}/${id}`;
}

export function detailPathOf({ connectionId, id }) {
    return `/alarm/${connectionId}/${encodeURIComponent(id)}`;
}

export function isOpen(event) {
    return event.state !== 'closed';
}

export function newestFirst(a, b) {
    return b.raisedAt - a.raisedAt;
}

/** The unacknowledged first, then the most severe, then the newest. */
export function mostUrgentFirst(a, b) {
    return (
        isUnacknowledged(b) - isUnacknowledged(a) ||
        SEVERITIES.indexOf(b.severity) - SEVERITIES.indexOf(a.severity) ||
        newestFirst(a, b)
    );
}

/** No severity chosen means any. */
export function passesFilter(event, { severities, isUnacknowledgedOnly }) {
    const hasSeverity = severities.length === 0 || severities.includes(event.severity);
    return hasSeverity && (!isUnacknowledgedOnly || isUnacknowledged(event));
}

/** A connection's history after some events changed or were added. Like the database, it drops the oldest closed. */
export function withChanges(history, changed) {
    const changedIds = new Set(changed.map(({ id }) => id));
    const events = [...changed, ...history.filter(({ id }) => !changedIds.has(id))];
    // By id within one poll, so that rows keep their places when one of them changes.
    events.sort((a, b) => newestFirst(a, b) || (a.id < b.id ? -1 : 1));
    const excess = events.length - HISTORY_LIMIT;
    const dropped = new Set(excess > 0 ? events.filter((event) => !isOpen(event)).slice(-excess) : []);
    return events.filter((event) => !dropped.has(event));
}
