import { useEffect, useState } from 'react';
import { startRuntime } from '../services/startRuntime';
import { createQueue } from '../utils/createQueue';

const STARTING = { runtime: null, error: null };

/** Runs the app for as long as the caller is mounted. Returns `{ runtime, error, retry }`. */
export default function useStartedRuntime(services) {
    const [start, setStart] = useState(STARTING);
    const [attempt, setAttempt] = useState(1);
    // A run has closed its sockets and its database before the next one opens them.
    const [enqueue] = useState(createQueue);

    useEffect(() => {
        let runtime = null;
        enqueue(async () => {
            runtime = await startRuntime(services);
            setStart({ runtime, error: null });
        }).catch((error) => setStart({ runtime: null, error }));
        return () => {
            enqueue(() => runtime?.stop());
        };
    }, [services, attempt, enqueue]);

    function retry() {
        setStart(STARTING);
        setAttempt(attempt + 1);
    }

    return { ...start, retry };
}
