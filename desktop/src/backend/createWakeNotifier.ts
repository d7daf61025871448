import {BackendError, type BackendClient, type BackendErrorCode} from '@keychime/protocol';

/** Few, because `upstreamFailure` also stands for a permanent refusal by APNs. */
const RETRY_DELAYS_SECONDS = [1, 5, 30, 120, 600];

const TRANSIENT_ERROR_CODES: BackendErrorCode[] = [
  'internalError',
  'overloaded',
  'rateLimited',
  'timeout',
  'unreachable',
  'upstreamFailure',
];

/** Notifies wake addresses. One notification covers all passes, so it replaces a pending retry. */
export function createWakeNotifier(client: Pick<BackendClient, 'notifyWakeAddress'>) {
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let isClosed = false;

  async function notifyAddress(address: string, onError: (error: unknown) => void, retryCount = 0) {
    clearTimeout(retryTimers.get(address));
    try {
      await client.notifyWakeAddress(address);
    } catch (error) {
      const delaySeconds = RETRY_DELAYS_SECONDS[retryCount];
      const isTransient =
        error instanceof BackendError && TRANSIENT_ERROR_CODES.includes(error.code);
      if (!isTransient || delaySeconds === undefined || isClosed) {
        onError(error);
        return;
      }
      // A concurrent call for `address` can have set a timer since this one began.
      clearTimeout(retryTimers.get(address));
      const retry = () => notifyAddress(address, onError, retryCount + 1);
      retryTimers.set(address, setTimeout(retry, delaySeconds * 1000));
    }
  }

  return {
    notifyAddress,
    close() {
      isClosed = true;
      retryTimers.forEach(timer => clearTimeout(timer));
    },
  };
}
