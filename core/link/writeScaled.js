import { rawOfValue } from '../project/scaling.js';
import { refused } from './outcomes.js';

/** Hands a scaled value's raw form to `writeRaw`, or refuses a value that does not fit the tag. */
export async function writeScaled(tag, value, writeRaw) {
    let raw;
    try {
        raw = rawOfValue(tag, value);
    } catch (error) {
        return refused(error);
    }
    return writeRaw(raw);
}
