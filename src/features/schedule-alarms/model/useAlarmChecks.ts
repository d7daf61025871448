import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {logError} from '../../../shared/lib';
import {useServices, type Permissions, type PermissionStatus} from '../../../shared/services';
import {useRescheduling} from './useRescheduling';

const SILENCING_PERMISSIONS = ['alarms', 'notifications', 'doNotDisturbAlarms'] as const;
const CHECKED_PERMISSIONS = [
  'calendar',
  ...SILENCING_PERMISSIONS,
  'fullScreenAlarms',
  'backgroundRefresh',
  'hibernationExemption',
  'liveActivities',
] as const;

export type AlarmCheck = {name: (typeof CHECKED_PERMISSIONS)[number]; status: PermissionStatus};

async function readChecks(permissions: Permissions): Promise<AlarmCheck[]> {
  const checks = await Promise.all(
    CHECKED_PERMISSIONS.map(async name => ({name, status: await permissions.getStatus(name)})),
  );
  return checks.filter(({status}) => status !== 'notApplicable');
}

/** Tracks each permission and system setting that alarms depend on. `checks` is empty while loading. */
export function useAlarmChecks() {
  const {permissions, appLifecycle} = useServices();
  const startRescheduling = useRescheduling();
  const [checks, setChecks] = useState<AlarmCheck[]>([]);
  const refreshChecks = useCallback(
    () => readChecks(permissions).then(setChecks, logError),
    [permissions],
  );

  useFocusEffect(
    useCallback(() => {
      refreshChecks();
      return appLifecycle.onForeground(refreshChecks);
    }, [appLifecycle, refreshChecks]),
  );

  async function fixCheck({name, status}: AlarmCheck) {
    const request =
      status === 'denied' ? permissions.openSettings(name) : permissions.requestPermission(name);
    await request.catch(logError);
    startRescheduling();
    await refreshChecks();
  }

  const failedChecks = checks.filter(({status}) => status !== 'granted');
  return {
    checks,
    failedChecks,
    silencingCheck: failedChecks.find(check =>
      SILENCING_PERMISSIONS.some(name => name === check.name),
    ),
    fixCheck,
  };
}
