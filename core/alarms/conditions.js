import { addWithoutNoise } from '../project/scaling.js';

// `low` and `high` are the threshold, widened by the deadband while the alarm is active.
const CONDITIONS = {
    gt: (value, low) => value > low,
    lt: (value, _low, high) => value < high,
    eq: (value, low, high) => value >= low && value <= high,
    true: (value) => value !== 0,
};

export function conditionHolds({ condition, threshold, deadband }, value, isActive) {
    const holds = CONDITIONS[condition];
    if (isActive && deadband > 0) {
        return holds(value, addWithoutNoise(threshold, -deadband), addWithoutNoise(threshold, deadband));
    }
    return holds(value, threshold, threshold);
}
