// `margin` is the deadband while the alarm is active, and 0 before.
const CONDITIONS = {
    gt: (value, threshold, margin) => value > threshold - margin,
    lt: (value, threshold, margin) => value < threshold + margin,
    eq: (value, threshold, margin) => Math.abs(value - threshold) <= margin,
    true: (value) => value !== 0,
};

export function conditionHolds({ condition, threshold, deadband }, value, isActive) {
    return CONDITIONS[condition](value, threshold, isActive ? deadband : 0);
}
