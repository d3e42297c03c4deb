import { isRetryableError } from './errors';

const RETRY_COUNT = 2;
const MAX_BACKOFF_MS = 30_000;

/** Exponential backoff with jitter, so that devices do not retry in step. */
export function getBackoffMs(
  attemptIndex: number,
  baseDelayMs: number,
): number {
  const delayMs = Math.min(baseDelayMs * 2 ** attemptIndex, MAX_BACKOFF_MS);
  return delayMs * (0.75 + Math.random() / 2);
}

export async function runWithRetries<Result>(
  attempt: () => Promise<Result>,
  baseDelayMs: number,
): Promise<Result> {
  for (let attemptIndex = 0; ; attemptIndex++) {
    try {
      return await attempt();
    } catch (error) {
      if (attemptIndex === RETRY_COUNT || !isRetryableError(error)) {
        throw error;
      }
      await new Promise<void>(resolve =>
        setTimeout(resolve, getBackoffMs(attemptIndex, baseDelayMs)),
      );
    }
  }
}
