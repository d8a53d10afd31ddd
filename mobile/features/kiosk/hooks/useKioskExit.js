import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import useRuntime from '../../../hooks/useRuntime';
import useIsLocked from './useIsLocked';
import useLockedBackButton from './useLockedBackButton';

/**
 * Locks the app to a Runner each time it is opened, if a PIN is set. `leave()` calls `onLeave`, but while locked it
 * sets `isAskingPin` and waits for the lock to open.
 */
export default function useKioskExit(connectionId, onLeave) {
    const { kiosk } = useRuntime();
    const isLocked = useIsLocked();
    const [wantsToLeave, setWantsToLeave] = useState(false);
    const handleUnlocked = useEffectEvent(onLeave);
    const leave = () => (isLocked ? setWantsToLeave(true) : onLeave());

    useLockedBackButton(leave);
    useFocusEffect(
        useCallback(() => {
            kiosk.lockTo(connectionId);
            return () => setWantsToLeave(false);
        }, [connectionId, kiosk]),
    );

    // In an effect, since the other routes exist only once the open lock has been rendered.
    useEffect(() => {
        if (wantsToLeave && !isLocked) {
            handleUnlocked();
        }
    }, [isLocked, wantsToLeave]);

    return { isAskingPin: wantsToLeave && isLocked, leave, stay: () => setWantsToLeave(false) };
}
