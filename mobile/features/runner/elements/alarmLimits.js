import { conditionHolds } from '@lineside/core/alarms/conditions.js';
import { SEVERITIES } from '@lineside/core/project/schema.js';

/** The alarms that are a line on a scale. */
export function limitsOf(alarms) {
    return alarms.filter(({ condition, threshold }) => ['gt', 'lt'].includes(condition) && Number.isFinite(threshold));
}

/** The most severe alarm whose condition a value meets, or null. */
export function worstAlarmAt(alarms, value) {
    const met = alarms.filter((alarm) => value !== null && conditionHolds(alarm, Number(value), false));
    return met.sort((a, b) => SEVERITIES.indexOf(b.severity) - SEVERITIES.indexOf(a.severity))[0] ?? null;
}
