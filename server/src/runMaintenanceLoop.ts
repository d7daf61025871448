import {setTimeout} from 'node:timers/promises';
import type {ServerDependencies} from './dependencies';
import {describeError} from './describeError';
import {sendDueWakeUps} from './wake/sendWakeUps';

/** Deletes expired records and sends due wake-ups every `intervalMs`, until `signal` aborts. */
export async function runMaintenanceLoop(
  dependencies: ServerDependencies,
  intervalMs: number,
  signal: AbortSignal,
): Promise<void> {
  const {repository, getNow, writeLog} = dependencies;
  while (!signal.aborted) {
    try {
      await repository.deleteExpiredRecords(getNow());
      await sendDueWakeUps(dependencies, signal);
    } catch (error) {
      writeLog(`Maintenance failed: ${describeError(error)}`);
    }
    // Rejects only when `signal` aborts.
    await setTimeout(intervalMs, undefined, {signal}).catch(() => {});
  }
}
