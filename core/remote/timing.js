export const PING_INTERVAL_MS = 1000;

/** Either end drops a link that runs this far behind. */
export const MAX_LAG_MS = 10000;

export const KEEP_ALIVE_INTERVAL_MS = 150;

/** The gateway releases a held button after this long without a keep-alive. */
export const HOLD_TIMEOUT_MS = 600;
