import fc from 'fast-check';
import { GatewayClock } from './GatewayClock.js';

const SEEDED = { seed: 6455 };
const delays = fc.array(fc.tuple(fc.nat(5000), fc.nat(5000)), { minLength: 1 });
const offsets = fc.integer({ min: -1e9, max: 1e9 });

function createLink(aheadMs) {
    const link = {
        time: 0,
        aheadMs,
        gatewayNow: () => link.time + link.aheadMs,
        ping(upMs, downMs) {
            const sentAt = link.time;
            const stamped = link.gatewayNow() + upMs;
            link.time += upMs + downMs;
            link.clock.noteFrame(stamped);
            link.clock.notePingSentAt(sentAt);
        },
    };
    link.clock = new GatewayClock({ now: () => link.time });
    return link;
}

function afterAnyPings(check) {
    const property = fc.property(offsets, delays, (aheadMs, pings) => {
        const link = createLink(aheadMs);
        pings.forEach(([upMs, downMs]) => link.ping(upMs, downMs));
        check(link);
    });
    fc.assert(property, SEEDED);
}

test('whatever the delays, a frame never looks younger than it is', () => {
    afterAnyPings((link) => expect(link.clock.toLocal(link.gatewayNow())).toBeLessThanOrEqual(link.time));
});

test('whatever the delays, a deadline is never later than it was meant', () => {
    afterAnyPings((link) => expect(link.clock.deadlineIn(2000)).toBeLessThanOrEqual(link.gatewayNow() + 2000));
});

test('a slow ping does not spoil what a quick one taught', () => {
    const link = createLink(5000);
    link.ping(5, 5);

    link.ping(900, 5);

    expect(link.clock.lagMs).toBeCloseTo(10, 1);
});

test('a gateway whose clock runs fast is followed', () => {
    const link = createLink(5000);

    for (let second = 0; second < 3600; second++) {
        link.time += 1000;
        link.aheadMs += 0.1;
        link.ping(5, 500);
    }

    expect(link.clock.lagMs).toBeCloseTo(505, 0);
});

test('after the phone slept, the clock is learnt afresh', () => {
    const link = createLink(5000);
    link.ping(5, 5);
    link.aheadMs += 300000;

    link.ping(5, 400);

    expect(link.clock.lagMs).toBe(405);
});
