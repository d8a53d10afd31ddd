/**
 * `now` is monotonic and decides every deadline and every value's freshness. `wallNow` is the date in epoch
 * milliseconds, for what people read.
 */
export const systemClock = {
    now: () => performance.now(),
    wallNow: () => Date.now(),
    setTimeout: (callback, delayMs) => setTimeout(callback, Math.max(0, delayMs)),
    clearTimeout: (timer) => clearTimeout(timer),
};

export function wait(clock, delayMs) {
    return new Promise((resolve) => clock.setTimeout(resolve, delayMs));
}
