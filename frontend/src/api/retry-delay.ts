export const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Exponential back-off. The delay is randomized within its upper half, so that clients do not retry together. */
export function computeRetryDelayMs(failureCount: number, retryAfterSeconds = 0): number {
  const upperBoundMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.max(upperBoundMs * (0.5 + Math.random() / 2), retryAfterSeconds * 1_000);
}
