import fc from 'fast-check';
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

function series(severity, count, secondsApart) {
    return Array.from({ length: count }, (_, index) => [index * secondsApart, severity]);
}

test('a few alarms some seconds apart are each pushed after a second', () => {
    expect(pushesFor(series('warning', 3, 10))).toEqual([
        [1, 1],
        [11, 1],
        [21, 1],
    ]);
});

test('a lasting flood of warnings is pushed after five seconds, and then once a minute', () => {
    expect(pushesFor(series('warning', 240, 0.5))).toEqual([
        [5, 11],
        [65, 120],
        [125, 109],
    ]);
});

test('the first critical does not wait behind a flood of warnings', () => {
    expect(pushesFor([...series('warning', 20, 0), [10, 'critical']])).toEqual([
        [1, 20],
        [11, 1],
    ]);
});

test('a lasting flood of criticals is pushed every ten seconds', () => {
    expect(pushesFor(series('critical', 60, 0.5))).toEqual([
        [5, 11],
        [15, 20],
        [25, 20],
        [35, 9],
    ]);
});

test('whatever came before it, a critical is pushed within ten seconds', () => {
    const alarm = fc.tuple(fc.nat(120), fc.constantFrom('warning', 'critical'));
    const property = fc.property(fc.array(alarm, { minLength: 5, maxLength: 60, size: 'max' }), (alarms) => {
        const pushes = pushesFor(alarms.toSorted(([a], [b]) => a - b));

        for (const [raisedAt] of alarms.filter(([, severity]) => severity === 'critical')) {
            const [pushedAt] = pushes.find(([second]) => second >= raisedAt);
            expect(pushedAt - raisedAt).toBeLessThanOrEqual(10);
        }
    });

    fc.assert(property, { seed: 1, numRuns: 50 });
});
