const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const PARENT_CHECK_MS = 500;

/** The listener may be called more than once. */
export function onStopRequest(listener) {
    SIGNALS.forEach((signal) => process.on(signal, listener));

    // npm hands a signal to the shell that it runs us in, and Debian's ends without passing it on.
    if (process.env.npm_lifecycle_event) {
        const shell = process.ppid;
        setInterval(() => process.ppid !== shell && listener(), PARENT_CHECK_MS).unref();
    }
}
