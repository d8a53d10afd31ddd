import { useStore } from 'zustand';
import useRuntime from '../../../hooks/useRuntime';

/** The project installed on a connection, with its `installedAt`, or null. */
export default function useProject(connectionId) {
    const { store } = useRuntime().connections;
    return useStore(store, ({ projects }) => (Object.hasOwn(projects, connectionId) ? projects[connectionId] : null));
}
