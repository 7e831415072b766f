const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 5 * 60_000;

/** Doubles with each failure. The jitter keeps phones from retrying together after an outage. */
export function calculateRetryDelayMs(failureCount: number, jitter = Math.random()): number {
  const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + jitter / 2);
}
