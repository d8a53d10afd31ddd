// The built server with a clock that its parent process can move forward.
import { systemClock } from '@lineside/core/clock.js';
import { runServer } from '@lineside/server/dist/run-server.js';
import { readSettingsOrExit } from '@lineside/server/dist/settings.js';

const LONGEST_PAUSE_OF_A_ROUND_MS = 2000;

const skipped = { timerMs: 0, dateMs: Number(process.env.SKIPPED_DATE_MS) };
const timers = new Set();

function arm(timer) {
    systemClock.clearTimeout(timer.handle);
    timers.add(timer);
    timer.handle = systemClock.setTimeout(() => {
        timers.delete(timer);
        timer.callback();
    }, timer.dueAt - clock.now());
    return timer;
}

const clock = {
    now: () => systemClock.now() + skipped.timerMs,
    wallNow: () => systemClock.wallNow() + skipped.dateMs,
    setTimeout: (callback, delayMs) => arm({ callback, delayMs, dueAt: clock.now() + delayMs }),
    clearTimeout(timer) {
        systemClock.clearTimeout(timer?.handle);
        timers.delete(timer);
    },
};

process.on('message', ({ timerMs = 0, dateMs = 0, startsRounds = false }) => {
    skipped.timerMs += timerMs;
    skipped.dateMs += dateMs;
    for (const timer of timers) {
        if (startsRounds && timer.delayMs <= LONGEST_PAUSE_OF_A_ROUND_MS) {
            timer.dueAt = clock.now();
        }
        arm(timer);
    }
    process.send('skipped');
});
process.on('disconnect', () => process.exit());

await runServer({ settings: readSettingsOrExit(), clock });
