import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

const INTERVAL_MS = 5 * 60 * 1000;

/**
 * Runs `round` now and at every later chance of reaching the server: on wake, on a network change, and every five
 * minutes. Chances that come during a round make one more. Returns the function that stops it.
 */
export function startRounds(clock, round) {
    let timer = null;
    let isRunning = false;
    let isDue = false;

    async function run() {
        clock.clearTimeout(timer);
        timer = clock.setTimeout(run, INTERVAL_MS);
        isDue = true;
        while (isDue && !isRunning) {
            isDue = false;
            isRunning = true;
            await round();
            isRunning = false;
        }
    }

    const subscriptions = [
        AppState.addEventListener('change', (appState) => appState === 'active' && run()),
        addNetworkStateListener(run),
    ];
    run();

    return () => {
        isDue = false;
        clock.clearTimeout(timer);
        subscriptions.forEach((subscription) => subscription.remove());
    };
}
