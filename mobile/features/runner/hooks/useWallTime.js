import { useSyncExternalStore } from 'react';
import useServices from '../../../hooks/useServices';
import { everySecond, SECOND_MS } from '../utils/everySecond';

const STOPPED = { read: () => 0, subscribe: () => () => {} };

// One timer serves every caller, so that 500 ages count up in one render and not in 500.
const tickers = new WeakMap();

function createTicker(clock) {
    const listeners = new Set();
    const read = () => (Math.floor(clock.wallNow() / SECOND_MS) + 1) * SECOND_MS;
    const msToNext = () => read() - clock.wallNow();
    let stop = null;

    function subscribe(listener) {
        if (listeners.size === 0) {
            stop = everySecond(clock, msToNext, () => listeners.forEach((each) => each()));
        }
        listeners.add(listener);
        return () => {
            listeners.delete(listener);
            if (listeners.size === 0) {
                stop();
            }
        };
    }

    return { read, subscribe };
}

function tickerOf(clock) {
    if (!tickers.has(clock)) {
        tickers.set(clock, createTicker(clock));
    }
    return tickers.get(clock);
}

/** While `isTicking`, the end of the wall clock's current second, with a render at each. Otherwise 0. */
export default function useWallTime(isTicking) {
    const { clock } = useServices().platform;
    const { read, subscribe } = isTicking ? tickerOf(clock) : STOPPED;
    return useSyncExternalStore(subscribe, read);
}
