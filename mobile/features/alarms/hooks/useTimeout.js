import { useEffect, useEffectEvent } from 'react';
import useServices from '../../../hooks/useServices';

/** Calls `onElapsed` once, `delayMs` after the first render. A new `restartKey` starts the wait again. */
export default function useTimeout(onElapsed, delayMs, restartKey) {
    const { clock } = useServices().platform;
    const handleElapsed = useEffectEvent(onElapsed);

    useEffect(() => {
        const timer = clock.setTimeout(() => handleElapsed(), delayMs);
        return () => clock.clearTimeout(timer);
    }, [clock, delayMs, restartKey]);
}
