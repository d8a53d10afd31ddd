import { createManualClock } from '@lineside/test/support/manualClock.js';
import { Holds } from './holds.js';

function holdJog() {
    const clock = createManualClock();
    const endedAt = [];
    const holds = new Holds(clock, () => endedAt.push(clock.now()));
    holds.begin('Jog');
    return { holds, clock, endedAt };
}

test('a hold ends 600 ms after its last keep-alive', async () => {
    const { holds, clock, endedAt } = holdJog();
    await clock.advance(500);

    holds.keepAlive(['Jog'], 20);
    await clock.advance(5000);

    expect(endedAt).toEqual([1100]);
});

test('a keep-alive that was 600 ms on its way does not count', async () => {
    const { holds, clock, endedAt } = holdJog();
    await clock.advance(500);

    holds.keepAlive(['Jog'], 600);
    await clock.advance(5000);

    expect(endedAt).toEqual([600]);
});

test('a ping that leaves the button out ends its hold at once, however late it is', async () => {
    const { holds, clock, endedAt } = holdJog();

    holds.keepAlive([], 9000);
    await clock.advance(5000);

    expect(endedAt).toEqual([0]);
});
