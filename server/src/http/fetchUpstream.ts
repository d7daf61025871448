import {BackendError} from '@keychime/protocol';
import type {z} from 'zod';
import {describeError} from '../describeError';

/** Longer than a client waits, so that a cold provider's answer is cached for the client's retry. */
const UPSTREAM_TIMEOUT_MS = 20_000;

type UpstreamResponse = {
  status: number;
  /** Throws `upstreamFailure` unless the status is 200 and the body is JSON that fits `schema`. */
  parseBody<Body>(schema: z.ZodType<Body>): Body;
};

/** Calls another server. Error messages name `serviceName` and never quote `url` or the body. */
export async function fetchUpstream(
  serviceName: string,
  url: string,
  init?: RequestInit,
): Promise<UpstreamResponse> {
  function throwFailure(reason: string): never {
    throw new BackendError('upstreamFailure', `${serviceName} ${reason}`);
  }

  const signal = AbortSignal.timeout(UPSTREAM_TIMEOUT_MS);
  const response = await fetch(url, {...init, signal}).catch(error =>
    throwFailure(`is unreachable: ${describeError(error)}`),
  );
  const body = await response.json().catch(() => undefined);

  return {
    status: response.status,
    parseBody(schema) {
      if (response.status !== 200) {
        throwFailure(`answered with status ${response.status}`);
      }
      const result = schema.safeParse(body);
      return result.success ? result.data : throwFailure('answered with an invalid body');
    },
  };
}
