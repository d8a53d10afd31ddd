/** Rejects with `lateError` if `work(signal)` has not settled in time, and tells the work to stop. */
export function withDeadline({ clock, timeoutMs, lateError }, work) {
    return new Promise((resolve, reject) => {
        const controller = new AbortController();
        const timer = clock.setTimeout(() => {
            reject(lateError);
            controller.abort();
        }, timeoutMs);
        work(controller.signal)
            .then(resolve, reject)
            .finally(() => clock.clearTimeout(timer));
    });
}
