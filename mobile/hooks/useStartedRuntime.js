import { useEffect, useState } from 'react';
import { startRuntime } from '../services/startRuntime';
import { createQueue } from '../utils/createQueue';

const STARTING = { runtime: null, error: null };

// A run has closed its sockets and its database before the next one opens them. The queue outlives the component,
// since Android mounts the whole app afresh when the system's text size changes.
const enqueue = createQueue();

/** Runs the app for as long as the caller is mounted. Returns `{ runtime, error, retry }`. */
export default function useStartedRuntime(services) {
    const [start, setStart] = useState(STARTING);
    const [attempt, setAttempt] = useState(1);

    useEffect(() => {
        let runtime = null;
        enqueue(async () => {
            runtime = await startRuntime(services);
            setStart({ runtime, error: null });
        }).catch((error) => setStart({ runtime: null, error }));
        return () => {
            enqueue(() => runtime?.stop());
        };
    }, [services, attempt]);

    function retry() {
        setStart(STARTING);
        setAttempt(attempt + 1);
    }

    return { ...start, retry };
}
