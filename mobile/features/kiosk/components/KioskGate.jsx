import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import useRuntime from '../../../hooks/useRuntime';

function BackToRunner({ connectionId }) {
    const router = useRouter();
    useFocusEffect(useCallback(() => router.dismissTo(`/runner/${connectionId}`), [connectionId, router]));
    return null;
}

/**
 * Wraps every screen, and renders none that the lock forbids. `Stack.Protected` goes by a route's name, so it cannot
 * tell one connection's Runner from another's.
 */
export default function KioskGate({ route, children }) {
    const { kiosk } = useRuntime();
    const path = `/${route.name.replace('[connectionId]', encodeURIComponent(route.params?.connectionId))}`;
    const returnTo = useStore(kiosk.store, ({ lockedTo }) => (kiosk.allows(path) ? null : lockedTo));
    return returnTo === null ? children : <BackToRunner connectionId={returnTo} />;
}
