import { useCallback, useSyncExternalStore } from 'react';
import useServices from '../../../hooks/useServices';
import { everySecond, SECOND_MS } from '../utils/everySecond';

/** Counts whole seconds down to a deadline on the monotonic clock. It is 0 from then on, and without a deadline. */
export default function useSecondsUntil(deadline) {
    const { clock } = useServices().platform;
    const remainingMs = useCallback(() => Math.max(0, (deadline ?? 0) - clock.now()), [clock, deadline]);
    const subscribe = useCallback(
        (onTick) => everySecond(clock, () => remainingMs() % SECOND_MS || SECOND_MS, onTick),
        [clock, remainingMs],
    );
    return useSyncExternalStore(subscribe, () => Math.ceil(remainingMs() / SECOND_MS));
}
