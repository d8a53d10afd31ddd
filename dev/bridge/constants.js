export const BRIDGE_PORT = 8790;

/** The WebSocket status that closes the far socket politely. Any other end resets it. */
export const POLITE_CLOSE = 1000;
