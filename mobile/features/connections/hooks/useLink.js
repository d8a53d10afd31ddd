import { useStore } from 'zustand';
import useRuntime from '../../../hooks/useRuntime';

/** The live connection, or null without a project. Editing the connection or installing a project replaces it. */
export default function useLink(connectionId) {
    return useStore(useRuntime().links.store, (links) => links[connectionId]?.link ?? null);
}
