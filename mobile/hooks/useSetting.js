import { useStore } from 'zustand';
import useRuntime from './useRuntime';

/** One stored setting. `useRuntime().settings.change()` changes it. */
export default function useSetting(name) {
    return useStore(useRuntime().settings.store, (settings) => settings[name]);
}
