// What the entry point hands in, and what is made from it before any service starts.
export const SETTINGS = Symbol('settings');
export const PLATFORM = Symbol('platform');
export const IDENTITY = Symbol('identity');
