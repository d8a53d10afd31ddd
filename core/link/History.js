export const TREND_WINDOW_MS = 10 * 60 * 1000;

// Old samples go in batches, as taking one off the front of an array moves all the rest.
const TRIM_BATCH = 32;

/** One tag's recent numbers, on the wall clock. A null value is a gap. */
export class History {
    #windowMs;
    #times = [];
    // A gap is held as NaN, which keeps this an array of plain doubles.
    #numbers = [];

    constructor(windowMs) {
        this.#windowMs = windowMs;
    }

    record(t, value) {
        const times = this.#times;
        const numbers = this.#numbers;
        const number = value ?? NaN;
        // The clock was set back: what now lies in the future cannot be drawn.
        while (times.length > 0 && times[times.length - 1] > t) {
            times.pop();
            numbers.pop();
        }
        if (times.length === 0 && value === null) {
            return;
        }
        const last = times.length - 1;
        if (last > 0 && Object.is(numbers[last], number) && Object.is(numbers[last - 1], number)) {
            times[last] = t;
            return;
        }
        times.push(t);
        numbers.push(number);
        if (last >= TRIM_BATCH && times[TRIM_BATCH] < t - this.#windowMs) {
            times.splice(0, TRIM_BATCH);
            numbers.splice(0, TRIM_BATCH);
        }
    }

    /** The `{ t, value }` samples of the window that ends at `now`. */
    samplesUntil(now) {
        const start = now - this.#windowMs;
        const samples = [];
        this.#times.forEach((t, index) => {
            const number = this.#numbers[index];
            const isLevelIntoWindow = this.#times[index + 1] > start && this.#numbers[index + 1] === number;
            if (t >= start || isLevelIntoWindow) {
                samples.push({ t: Math.max(t, start), value: Number.isNaN(number) ? null : number });
            }
        });
        return samples;
    }
}
