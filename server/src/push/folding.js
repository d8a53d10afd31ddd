// When a gateway's new alarms become a push, and what one push says of many.
import { MINUTE_MS } from '../common/time.js';

const QUIET_MS = 1000;
const LONGEST_GATHER_MS = 5000;
const FLOOD_ALARMS = 5;
const BETWEEN_CRITICALS_MS = 10000;
export const FLOOD_WINDOW_MS = MINUTE_MS;

function isCritical({ severity }) {
    return severity === 'critical';
}

/** `waiting` are the notices not yet pushed, oldest first. `recent` are those pushed within the flood window. */
export function isDue({ waiting, recent, now }) {
    const isGathered = now - waiting.at(-1).receivedAt >= QUIET_MS || now - waiting[0].receivedAt >= LONGEST_GATHER_MS;
    const isFlood = recent.length >= FLOOD_ALARMS;
    const isTurnOfCriticals = recent.filter(isCritical).every(({ pushedAt }) => now - pushedAt >= BETWEEN_CRITICALS_MS);
    return isGathered && (!isFlood || (waiting.some(isCritical) && isTurnOfCriticals));
}

/** Adds up the counts. The alarm that a tap opens is the first critical, or else the first. */
export function foldSummaries(summaries) {
    const { alarmId, text } = summaries.find(({ criticals }) => criticals > 0) ?? summaries[0];
    return {
        alarmId,
        text,
        criticals: summaries.reduce((sum, { criticals }) => sum + criticals, 0),
        warnings: summaries.reduce((sum, { warnings }) => sum + warnings, 0),
    };
}

export function summarise(notices) {
    return foldSummaries(
        notices.map(({ alarmId, text, severity }) => ({
            alarmId,
            text,
            criticals: severity === 'critical' ? 1 : 0,
            warnings: severity === 'warning' ? 1 : 0,
        })),
    );
}
