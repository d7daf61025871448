import {useEffect, useState} from 'react';
import {callDesktopControl} from '../callDesktopControl';

const POLL_INTERVAL_MS = 1000;

async function readSnapshot() {
  const isRunning = await callDesktopControl('isRunning');
  return {
    isRunning,
    effects: await callDesktopControl('listEffects'),
    pendingPhoneName: isRunning ? await callDesktopControl('getPendingPhoneName') : null,
    phones: isRunning ? await callDesktopControl('listPhones') : [],
    hasPaidTier: isRunning && (await callDesktopControl('getStatus')).hasPaidTier,
  };
}

/** Polls the dev desktop. Returns undefined until it answers, which it never does without one. */
export function useDevDesktop() {
  const [snapshot, setSnapshot] = useState<Awaited<ReturnType<typeof readSnapshot>>>();
  useEffect(() => {
    // A read fails if the desktop stops during it; the next one succeeds.
    const refreshSnapshot = () => readSnapshot().then(setSnapshot, () => undefined);
    refreshSnapshot();
    const timer = setInterval(refreshSnapshot, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return snapshot;
}
