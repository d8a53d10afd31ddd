import FakeTimers from '@sinonjs/fake-timers';

const WALL_START_MS = Date.UTC(2027, 0, 1, 8);

/** A clock that moves only when the test says `await clock.advance(ms)`. */
export function createManualClock() {
    const timers = FakeTimers.createClock(0);
    return {
        now: () => timers.now,
        wallNow: () => WALL_START_MS + timers.now,
        setTimeout: (callback, delayMs) => timers.setTimeout(callback, Math.max(0, delayMs)),
        clearTimeout: (timer) => timers.clearTimeout(timer),
        advance: (ms) => timers.tickAsync(ms),
    };
}
