import {type PushKind, requireIntegration, type ServerDependencies} from '../dependencies';
import {describeError} from '../describeError';
import {HOUR_MS, MINUTE_MS} from '../durations';
import type {WakeTarget} from '../storage/Repository';

export const WAKE_INTERVAL_MS = HOUR_MS;

const RETRY_DELAY_MS = 15 * MINUTE_MS;
const BATCH_SIZE = 100;

/** Sends one push, and deletes the registration if APNs reports its token as unregistered. */
export async function sendWakeUp(
  {integrations, repository}: ServerDependencies,
  {address, apnsDeviceToken}: WakeTarget,
  kind: PushKind,
) {
  const result = await requireIntegration(integrations, 'apns').sendPush(apnsDeviceToken, kind);
  if (result === 'unregistered') {
    await repository.deleteRegistration(address);
  }
  return result;
}

/** Sends the hourly silent push to every iPhone that is due. Stops early when APNs is throttling. */
export async function sendDueWakeUps(
  dependencies: ServerDependencies,
  signal: AbortSignal,
): Promise<void> {
  const {integrations, repository, getNow, writeLog} = dependencies;
  let hasMoreTargets = integrations.apns !== undefined;
  let postponedCount = 0;

  async function sendOrPostpone(target: WakeTarget): Promise<void> {
    if ((await sendWakeUp(dependencies, target, 'background')) === 'retryLater') {
      postponedCount++;
      await repository.rescheduleWakeUp(target.address, getNow() + RETRY_DELAY_MS);
    }
  }

  function logFailure(error: unknown): void {
    writeLog(`A wake-up failed: ${describeError(error)}`);
  }

  while (hasMoreTargets && postponedCount === 0 && !signal.aborted) {
    const now = getNow();
    const targets = await repository.claimDueWakeTargets(now, now + WAKE_INTERVAL_MS, BATCH_SIZE);
    await Promise.all(targets.map(target => sendOrPostpone(target).catch(logFailure)));
    hasMoreTargets = targets.length === BATCH_SIZE;
  }
  if (postponedCount > 0) {
    writeLog(`APNs is unreachable or throttling. Postponed wake-ups: ${postponedCount}`);
  }
}
