import { useStore } from 'zustand';
import useRuntime from '../../../hooks/useRuntime';

/** The saved connection, or null. */
export default function useConnection(connectionId) {
    const { store } = useRuntime().connections;
    return useStore(store, ({ connections }) => connections.find(({ id }) => id === connectionId) ?? null);
}
