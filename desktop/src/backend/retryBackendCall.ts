import {setTimeout} from 'node:timers/promises';
import {BackendError, type BackendErrorCode} from '@keychime/protocol';
import {getReconnectDelay} from './getReconnectDelay';

/** With the backoff, the retries last about an hour. */
const MAX_RETRY_COUNT = 160;

const TRANSIENT_ERROR_CODES: BackendErrorCode[] = [
  'internalError',
  'overloaded',
  'rateLimited',
  'timeout',
  'unreachable',
  'upstreamFailure',
];

/** Repeats `call` with backoff after each transient `BackendError`, until `signal` aborts. */
export async function retryBackendCall(
  call: () => Promise<void>,
  signal: AbortSignal,
): Promise<void> {
  for (let retryCount = 0; retryCount < MAX_RETRY_COUNT; retryCount++) {
    try {
      return await call();
    } catch (error) {
      if (!(error instanceof BackendError && TRANSIENT_ERROR_CODES.includes(error.code))) {
        throw error;
      }
    }
    await setTimeout(getReconnectDelay(retryCount, Math.random()), undefined, {signal});
  }
  return call();
}
