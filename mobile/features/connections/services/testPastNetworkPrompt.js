import { wait } from '@lineside/core/clock.js';
import { AppState } from 'react-native';

// The relay is tried only after a gateway's host has failed.
const UNREACHED = ['connectFailed', 'connectTimeout', 'gatewayUnreachable', 'relayNeedsPro'];
// The connect can fail a moment before the prompt appears.
const PROMPT_DELAY_MS = 500;

/**
 * On iOS the first connect raises the local-network prompt, and fails while it shows. So if a `test` reached nothing
 * and the app was interrupted meanwhile, it runs once more when the app is active again.
 */
export async function testPastNetworkPrompt(test, clock) {
    let wasInterrupted = false;
    let subscription;
    const activeAgain = new Promise((resolve) => {
        subscription = AppState.addEventListener('change', (appState) => {
            wasInterrupted = true;
            if (appState === 'active') {
                resolve();
            }
        });
    });
    try {
        const result = await test();
        if (!UNREACHED.includes(result.error?.code)) {
            return result;
        }
        await wait(clock, PROMPT_DELAY_MS);
        return wasInterrupted ? await activeAgain.then(test) : result;
    } finally {
        subscription.remove();
    }
}
