import {useCallback, useEffect, useState} from 'react';

export const SLOW_STORE_TIMEOUT_MS = 10_000;

/** Tracks the latest request to the app store. A slow request continues and can still succeed. */
export function useStoreRequest() {
  const [activeRequest, setActiveRequest] = useState<Promise<unknown>>();
  const [slowRequest, setSlowRequest] = useState<Promise<unknown>>();

  useEffect(() => {
    if (!activeRequest) {
      return;
    }
    const timer = setTimeout(() => setSlowRequest(activeRequest), SLOW_STORE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [activeRequest]);

  const trackRequest = useCallback(<Result>(request: Promise<Result>) => {
    setActiveRequest(request);
    return request.finally(() =>
      setActiveRequest(latestRequest => (latestRequest === request ? undefined : latestRequest)),
    );
  }, []);

  const isSlow = activeRequest !== undefined && activeRequest === slowRequest;
  return {trackRequest, isSlow, isWaiting: activeRequest !== undefined && !isSlow};
}
