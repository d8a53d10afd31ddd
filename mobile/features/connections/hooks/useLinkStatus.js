import { DEFAULT_POLL_MS } from '@lineside/core/link/timing.js';
import { useStore } from 'zustand';
import useRuntime from '../../../hooks/useRuntime';

const UNLINKED = {
    state: 'offline',
    error: null,
    retryAt: null,
    slowCycleMs: null,
    pollMs: DEFAULT_POLL_MS,
    owedReleases: [],
    storageError: null,
    readOnlyReason: null,
};

/** The link's status. A connection without a link is offline. */
export default function useLinkStatus(connectionId) {
    return useStore(useRuntime().links.store, (links) => links[connectionId]?.status ?? UNLINKED);
}
