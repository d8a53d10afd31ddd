import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import useServices from './useServices';

/**
 * Calls `onElapsed` after `delayMs` in the foreground, so that nothing times out while nobody can see it. A new
 * `restartKey` starts the wait again, and so does a return to the app.
 */
export default function useTimeout(onElapsed, delayMs, restartKey) {
    const { clock } = useServices().platform;
    const handleElapsed = useEffectEvent(onElapsed);

    useEffect(() => {
        let timer = null;
        function restart(appState) {
            clock.clearTimeout(timer);
            if (appState !== 'background') {
                timer = clock.setTimeout(() => handleElapsed(), delayMs);
            }
        }
        const subscription = AppState.addEventListener('change', restart);
        restart(AppState.currentState);
        return () => {
            subscription.remove();
            clock.clearTimeout(timer);
        };
    }, [clock, delayMs, restartKey]);
}
