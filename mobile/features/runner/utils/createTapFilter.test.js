import { createManualClock } from '@lineside/test/support/manualClock.js';
import { createTapFilter } from './createTapFilter';

test.each([
    ['soon after, on the same spot, is', { afterMs: 499, x: 110 }, true],
    ['soon after, elsewhere, is not', { afterMs: 100, x: 160 }, false],
    ['half a second later is not', { afterMs: 500, x: 100 }, false],
])('a touch %s the second half of a double tap', async (_case, { afterMs, x }, isSecond) => {
    const clock = createManualClock();
    const taps = createTapFilter(clock);
    taps.noteTouch({ x: 100, y: 100 });
    await clock.advance(afterMs);

    taps.noteTouch({ x, y: 100 });

    expect(taps.isSecondTouch()).toBe(isSecond);
});

test('Stop is taken straight after Start', () => {
    const taps = createTapFilter(createManualClock());
    taps.takeCommand({ label: 'Start' });

    expect(taps.takeCommand({ label: 'Stop' })).toBe(true);
});
