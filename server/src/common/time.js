export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function dateNow(clock) {
    return new Date(clock.wallNow());
}

export function dateIn(clock, durationMs) {
    return new Date(clock.wallNow() + durationMs);
}

export function dateAgo(clock, durationMs) {
    return dateIn(clock, -durationMs);
}
