function extremesOf(samples) {
    const lowest = samples.reduce((kept, sample) => (sample.value < kept.value ? sample : kept));
    const highest = samples.reduce((kept, sample) => (sample.value > kept.value ? sample : kept));
    return [lowest, highest];
}

/** Cuts samples down to about `count`, keeping the peaks, the troughs, both ends and the edges of every gap. */
export function thinSamples(samples, count) {
    if (samples.length <= count) {
        return samples;
    }
    const groupSize = Math.ceil((2 * samples.length) / count);
    const extremes = new Set();
    for (let start = 0; start < samples.length; start += groupSize) {
        const group = samples.slice(start, start + groupSize).filter((sample) => sample.value !== null);
        if (group.length > 0) {
            extremesOf(group).forEach((sample) => extremes.add(sample));
        }
    }
    const isMissing = (index) => (samples[index]?.value ?? null) === null;
    return samples.filter(
        (sample, index) => extremes.has(sample) || isMissing(index - 1) || isMissing(index) || isMissing(index + 1),
    );
}
