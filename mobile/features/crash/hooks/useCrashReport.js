import { useStore } from 'zustand';
import useRuntime from '../../../hooks/useRuntime';

/** `{ report, isUnseen }`, where `report` is that of the last crash, or null. */
export default function useCrashReport() {
    return useStore(useRuntime().crashes.store);
}
