import { useRef, useState } from 'react';

const IDLE = { isBusy: false, error: null };

/** Async work behind a button, as `{ run, isBusy, error }`. A second tap while it runs does nothing. */
export default function useAction(work) {
    const [state, setState] = useState(IDLE);
    // State would come too late for two taps in one frame.
    const isRunning = useRef(false);

    async function run(...args) {
        if (isRunning.current) {
            return;
        }
        isRunning.current = true;
        setState({ isBusy: true, error: null });
        try {
            await work(...args);
            setState(IDLE);
        } catch (error) {
            setState({ isBusy: false, error });
        }
        isRunning.current = false;
    }

    return { ...state, run };
}
