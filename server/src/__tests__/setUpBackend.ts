import {createBackendClient} from '@keychime/protocol';
import {startTestBackend, type TestBackendOptions} from '../../../test/backend';
import {trackResources} from '../../../test/backend/trackResources';

export const closeAfterTest = trackResources();

/** Starts a backend for the current test, with a client, a settable clock and a captured log. */
export async function setUpBackend(options: TestBackendOptions = {}) {
  const clock = {now: Date.parse('2027-01-11T14:00Z')};
  const logLines: string[] = [];
  const backend = closeAfterTest(
    await startTestBackend({
      getNow: () => clock.now,
      writeLog: line => logLines.push(line),
      ...options,
    }),
  );
  return {
    ...backend,
    clock,
    logLines,
    client: createBackendClient({backendUrl: backend.url, fetch}),
  };
}
