/** Returns `enqueue(job)`, which runs async jobs one at a time and gives each caller its own job's outcome. */
export function createQueue() {
    let idle = Promise.resolve();
    return (job) => {
        const outcome = idle.then(() => job());
        idle = Promise.allSettled([outcome]);
        return outcome;
    };
}
