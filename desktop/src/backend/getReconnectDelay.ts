const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/**
 * Returns the exponential backoff in milliseconds after `failureCount` consecutive failures.
 * `jitter`, from 0 to 1, spreads the desktops that one server restart disconnects together.
 */
export function getReconnectDelay(failureCount: number, jitter: number): number {
  return (Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) * (1 + jitter)) / 2;
}
