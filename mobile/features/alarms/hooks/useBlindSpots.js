import { useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import useRuntime from '../../../hooks/useRuntime';
import { blindSpotOf } from '../utils/blindSpotOf';

const MOST_TAGS_NAMED = 3;

function alarmTagIdsOf({ project }) {
    return [...new Set(project.alarms.map(({ tagId }) => tagId))];
}

function unreadableTagsOf({ link, values }) {
    const tagIds = alarmTagIdsOf(link).filter((tagId) => values.getState().get(tagId)?.quality === 'bad');
    const nameOf = (tagId) => link.project.tags.find(({ id }) => id === tagId).name;
    const names = tagIds.slice(0, MOST_TAGS_NAMED).map(nameOf).join(', ');
    return tagIds.length > MOST_TAGS_NAMED ? `${names} (+${tagIds.length - MOST_TAGS_NAMED})` : names;
}

function allOf(stops) {
    return () => stops.forEach((stop) => stop());
}

/** Which of these connections may be missing alarms right now, each as `{ connection, reason, names }`. */
export default function useBlindSpots(connections) {
    const { store } = useRuntime().links;
    const linked = useStore(
        store,
        useShallow((entries) => connections.filter(({ id }) => id in entries)),
    );
    const entries = useStore(
        store,
        useShallow((all) => connections.map(({ id }) => all[id]).filter(Boolean)),
    );

    useFocusEffect(useCallback(() => allOf(entries.map(({ link }) => link.watch(alarmTagIdsOf(link)))), [entries]));
    const unreadableTags = useSyncExternalStore(
        useCallback((onChange) => allOf(entries.map(({ values }) => values.subscribe(onChange))), [entries]),
        useShallow(() => entries.map(unreadableTagsOf)),
    );

    return linked.flatMap((connection, index) => {
        const blindSpot = blindSpotOf(entries[index].status, unreadableTags[index]);
        return blindSpot ? [{ connection, ...blindSpot }] : [];
    });
}
