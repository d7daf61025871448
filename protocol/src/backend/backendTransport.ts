import type {z} from 'zod';
import {BackendError, backendErrorBodySchema} from './BackendError';
import {backendUrlSchema} from './backendUrl';
import {BACKEND_TIMEOUT_MS} from './relayFormat';

export type BackendClientOptions = {
  backendUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
};

/** Resolves with a 2xx response and throws a `BackendError` for any other. */
type SendRequest = (path: string, init?: RequestInit) => Promise<Response>;

async function readError(response: Response): Promise<BackendError> {
  const body = backendErrorBodySchema.safeParse(await response.json().catch(() => null));
  return body.success
    ? new BackendError(body.data.code, body.data.message)
    : new BackendError('unreachable', `Unexpected response with HTTP status ${response.status}`);
}

export function createBackendTransport({backendUrl, fetch}: BackendClientOptions) {
  const baseUrl = backendUrlSchema.parse(backendUrl);

  /** Runs `exchange` under one timeout, which also covers reading response bodies. */
  async function runExchange<Result>(
    exchange: (sendRequest: SendRequest) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), BACKEND_TIMEOUT_MS);
    try {
      return await exchange(async (path, init) => {
        const response = await fetch(baseUrl + path, {...init, signal: controller.signal});
        if (!response.ok) {
          throw await readError(response);
        }
        return response;
      });
    } catch (error) {
      if (controller.signal.aborted) {
        throw new BackendError('timeout', `No response within ${BACKEND_TIMEOUT_MS} ms`);
      }
      throw error instanceof BackendError ? error : new BackendError('unreachable', String(error));
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    runExchange,

    requestJson<Body>(schema: z.ZodType<Body>, path: string, init?: RequestInit): Promise<Body> {
      return runExchange(async sendRequest => {
        const response = await sendRequest(path, init);
        return schema.parse(await response.json());
      });
    },

    async requestWithoutResult(path: string, init: RequestInit): Promise<void> {
      await runExchange(sendRequest => sendRequest(path, init));
    },
  };
}
