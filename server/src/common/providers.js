/** What `readSettings` returns. */
export const SETTINGS = Symbol('settings');

/** The clock of core/clock.js. */
export const CLOCK = Symbol('clock');
