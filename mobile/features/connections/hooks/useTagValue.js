import { createStore, useStore } from 'zustand';
import useRuntime from '../../../hooks/useRuntime';

const NO_VALUES = createStore(() => new Map());
const UNREAD = { raw: null, value: null, quality: 'stale', error: null, timestamp: null };

/** One tag's `{ raw, value, quality, error, timestamp }`. The caller renders again only when this tag changes. */
export default function useTagValue(connectionId, tagId) {
    const values = useStore(useRuntime().links.store, (links) => links[connectionId]?.values ?? NO_VALUES);
    return useStore(values, (tagValues) => tagValues.get(tagId) ?? UNREAD);
}
