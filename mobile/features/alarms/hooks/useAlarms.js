import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import useRuntime from '../../../hooks/useRuntime';
import { newestFirst } from '../utils/alarmLists';

/** One connection's events, or without an id those of all, the newest first. */
export default function useAlarms(connectionId) {
    const isWanted = (id) => connectionId === undefined || id === connectionId;
    const histories = useStore(
        useRuntime().alarms.store,
        useShallow((byConnection) =>
            Object.keys(byConnection)
                .filter(isWanted)
                .map((id) => byConnection[id]),
        ),
    );
    return useMemo(() => histories.flat().sort(newestFirst), [histories]);
}
