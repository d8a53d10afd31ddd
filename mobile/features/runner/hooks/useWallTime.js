import { useCallback, useSyncExternalStore } from 'react';
import useServices from '../../../hooks/useServices';
import { everySecond, SECOND_MS } from '../utils/everySecond';

const neverTick = () => () => {};

/** The end of the wall clock's current second. It renders its caller each second while `isTicking`, and is else 0. */
export default function useWallTime(isTicking) {
    const { clock } = useServices().platform;
    const endOfSecond = useCallback(() => (Math.floor(clock.wallNow() / SECOND_MS) + 1) * SECOND_MS, [clock]);
    const subscribe = useCallback(
        (onTick) => everySecond(clock, () => endOfSecond() - clock.wallNow(), onTick),
        [clock, endOfSecond],
    );
    return useSyncExternalStore(isTicking ? subscribe : neverTick, () => (isTicking ? endOfSecond() : 0));
}
