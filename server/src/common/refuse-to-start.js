/** Ends the process with a sentence that the person who started it can act on. */
export function refuseToStart(reason) {
    console.error(reason);
    process.exit(1);
}
