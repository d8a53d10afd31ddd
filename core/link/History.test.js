import { History } from './History.js';
import { thinSamples } from './thinSamples.js';

function ramp(length) {
    return Array.from({ length }, (_sample, t) => ({ t, value: t % 7 }));
}

test('a steady value is kept as the two ends of its run', () => {
    const history = new History(1000);

    [0, 10, 20, 30].forEach((t) => history.record(t, 5));

    expect(history.samplesUntil(30).map((sample) => sample.t)).toEqual([0, 30]);
});

test('samples from before the window are left out', () => {
    const history = new History(100);

    ramp(500).forEach(({ t, value }) => history.record(t, value));

    expect(history.samplesUntil(499)).toEqual(ramp(500).slice(399));
});

test('setting the clock back drops what would lie in the future', () => {
    const history = new History(1000);

    [100, 200, 300, 150].forEach((t) => history.record(t, t));

    expect(history.samplesUntil(150).map((sample) => sample.t)).toEqual([100, 150]);
});

test('thinning leaves about as many samples as asked', () => {
    expect(thinSamples(ramp(6000), 100).length).toBeLessThanOrEqual(102);
});

test('thinning keeps a spike of one sample', () => {
    const samples = ramp(6000);
    samples[3333].value = 99;

    expect(thinSamples(samples, 100)).toContainEqual({ t: 3333, value: 99 });
});

test('thinning keeps a gap and both its edges', () => {
    const samples = ramp(6000);
    samples[3333].value = null;

    expect(thinSamples(samples, 100)).toEqual(expect.arrayContaining(samples.slice(3332, 3335)));
});
