export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

/** Instants are ISO strings in UTC everywhere, so they compare correctly as strings. */
export function formatInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function getInstant(clock: Clock, offsetMs = 0): string {
  return formatInstant(clock.now() + offsetMs);
}
