import { useStore } from 'zustand';
import useRuntime from '../../../hooks/useRuntime';

/** Every saved connection, the oldest first. */
export default function useConnections() {
    return useStore(useRuntime().connections.store, ({ connections }) => connections);
}
