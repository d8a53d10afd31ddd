import { RowRefusal } from './errors.js';
import { withoutNoise } from './numbers.js';

export const SCALING_FIELDS = ['rawLow', 'rawHigh', 'scaledLow', 'scaledHigh'];

/** The `{ scale, offset }` that take a record's raw range to its scaled range. */
export function linearScaling(record, numberIn) {
    const [rawLow, rawHigh, scaledLow, scaledHigh] = SCALING_FIELDS.map((field) => numberIn(record, field));
    const scale = (scaledHigh - scaledLow) / (rawHigh - rawLow);
    const offset = (scaledLow * rawHigh - scaledHigh * rawLow) / (rawHigh - rawLow);
    if (!Number.isFinite(scale)) {
        throw new RowRefusal('The linear scaling is incomplete. Give both ranges, each with two different ends.');
    }
    return { scale: withoutNoise(scale), offset: withoutNoise(offset) };
}
