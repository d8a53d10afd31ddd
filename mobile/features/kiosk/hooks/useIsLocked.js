import { useStore } from 'zustand';
import useRuntime from '../../../hooks/useRuntime';

/** Whether the kiosk lock holds the app on one connection. */
export default function useIsLocked() {
    return useStore(useRuntime().kiosk.store, ({ lockedTo }) => lockedTo !== null);
}
