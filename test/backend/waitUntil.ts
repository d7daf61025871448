import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 30_000;

/** Polls `condition` until it returns a truthy value. A rejection counts as false. */
export async function waitUntil(condition: () => unknown): Promise<void> {
  const deadline = performance.now() + TIMEOUT_MS;
  let lastError: unknown;
  while (performance.now() < deadline) {
    try {
      if (await condition()) {
        return;
      }
    } catch (error) {
      lastError = error;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timeout after ${TIMEOUT_MS} ms waiting for condition: ${condition}`, {
    cause: lastError,
  });
}
