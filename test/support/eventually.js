import { setTimeout as sleep } from 'node:timers/promises';

const RETRY_MS = 10;

/** Repeats `check` until it stops throwing, for what arrives over a real socket. Returns its result. */
export async function eventually(check, { timeoutMs = 10000 } = {}) {
    const deadline = Date.now() + timeoutMs;
    for (;;) {
        try {
            return await check();
        } catch (error) {
            if (Date.now() > deadline) {
                throw error;
            }
            await sleep(RETRY_MS);
        }
    }
}
