/** A failure whose message tells a developer what to do, and so is shown without its stack. */
export class DevError extends Error {}
