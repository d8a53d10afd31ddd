export const SECOND_MS = 1000;

/** Calls `onTick` at each full second, which is `msToNext()` away, until the returned function is called. */
export function everySecond(clock, msToNext, onTick) {
    let timer = clock.setTimeout(function tick() {
        timer = clock.setTimeout(tick, msToNext());
        onTick();
    }, msToNext());
    return () => clock.clearTimeout(timer);
}
