import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';

function queryOf(params) {
    return new URLSearchParams(Object.entries(params).sort()).toString();
}

/**
 * The link that the editor shows. A second one, such as a scanned QR code, arrives as new parameters of the same
 * screen, so no guard against leaving sees it. Over unsaved input it waits for `followWaiting` or `dropWaiting`.
 */
export default function useEditorLink(hasUnsavedInput) {
    const navigation = useNavigation();
    const newest = useLocalSearchParams();
    const [params, setParams] = useState(newest);
    const isAnotherWaiting = queryOf(newest) !== queryOf(params);

    if (isAnotherWaiting && !hasUnsavedInput) {
        setParams(newest);
    }

    return {
        params,
        query: queryOf(params),
        isAnotherWaiting,
        followWaiting: () => setParams(newest),
        dropWaiting: () => navigation.replaceParams(params),
    };
}
