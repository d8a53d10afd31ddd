/** A reason not to start that the person at the console can mend. It is printed without a stack. */
export class StartError extends Error {}

export function listenError(cause, settingNames) {
    return new StartError(`Cannot open a port (${cause.message}). Free it, or change ${settingNames}.`, { cause });
}
