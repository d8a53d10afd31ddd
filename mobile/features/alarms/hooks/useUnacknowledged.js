import { isUnacknowledged } from '@lineside/core/alarms/alarmStates.js';
import { useMemo } from 'react';
import { SEVERITY_COLORS } from '../../../constants/colors';
import { mostUrgentFirst } from '../utils/alarmLists';
import useAlarms from './useAlarms';

/** The `count` of one connection's unacknowledged alarms, or of all, and the `color` of the most severe. */
export default function useUnacknowledged(connectionId) {
    const events = useAlarms(connectionId);
    return useMemo(() => {
        const waiting = events.filter(isUnacknowledged).sort(mostUrgentFirst);
        return { count: waiting.length, color: SEVERITY_COLORS[waiting[0]?.severity] };
    }, [events]);
}
