import { useStore } from 'zustand';
import useRuntime from '../../../hooks/useRuntime';

/** `{ alarmId, connectionId }` of a tapped push whose screen is not showing yet, or null. */
export default function useTappedPush() {
    return useStore(useRuntime().pushes.store, ({ tapped }) => tapped);
}
