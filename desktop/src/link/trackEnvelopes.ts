import type {EnvelopeHandler} from './EnvelopeHandler';

/** Wraps `handler` so that a shutdown can wait for its calls in progress. */
export function trackEnvelopes(handler: EnvelopeHandler) {
  const pendingResponses = new Set<ReturnType<EnvelopeHandler>>();

  const handleEnvelope: EnvelopeHandler = envelope => {
    const response = handler(envelope);
    pendingResponses.add(response);
    return response.finally(() => pendingResponses.delete(response));
  };

  async function waitUntilIdle(): Promise<void> {
    await Promise.allSettled(pendingResponses);
  }

  return {handleEnvelope, waitUntilIdle};
}
