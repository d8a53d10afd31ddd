import { FLOOD_WINDOW_MS, isDue } from './folding.js';

/** Plays `[second, severity]` alarms for five minutes, and gives each push as `[second, number of alarms]`. */
function pushesFor(alarms) {
    const notices = alarms.map(([second, severity]) => ({ severity, receivedAt: second * 1000, pushedAt: null }));
    const pushes = [];
    for (let now = 0; now <= 300000; now += 500) {
        const waiting = notices.filter(({ receivedAt, pushedAt }) => receivedAt <= now && pushedAt === null);
        const recent = notices.filter(({ pushedAt }) => pushedAt !== null && pushedAt > now - FLOOD_WINDOW_MS);
        if (waiting.length > 0 && isDue({ waiting, recent, now })) {
            waiting.forEach((notice) => (notice.pushedAt = now));
            pushes.push([now / 1000, waiting.length]);
        }
    }
    return pushes;
}

function warnings(count, secondsApart) {
    return Array.from({ length: count }, (_, index) => [index * secondsApart, 'warning']);
}

test('a few alarms some seconds apart are each pushed after a second', () => {
    expect(pushesFor(warnings(3, 10))).toEqual([
        [1, 1],
        [11, 1],
        [21, 1],
    ]);
});

test('a flood that lasts is pushed after five seconds, and then once a minute', () => {
    expect(pushesFor(warnings(240, 0.5))).toEqual([
        [5, 11],
        [65, 120],
        [125, 109],
    ]);
});

test('the first critical does not wait behind a flood of warnings', () => {
    expect(pushesFor([...warnings(20, 0), [10, 'critical']])).toEqual([
        [1, 20],
        [11, 1],
    ]);
});
