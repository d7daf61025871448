import {useCallback, useEffect, useState} from 'react';
import {useServices, type PermissionName, type PermissionStatus} from '../services';
import {logError} from './logError';

/** Tracks a permission, also after a visit to the system settings. `status` is null while loading. */
export function usePermission(name: PermissionName) {
  const {permissions, appLifecycle} = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const refreshStatus = () => permissions.getStatus(name).then(setStatus, logError);
    refreshStatus();
    return appLifecycle.onForeground(refreshStatus);
  }, [appLifecycle, name, permissions]);

  /** Shows the system prompt, or opens the system settings if the prompt is no longer available. */
  const requestPermission = useCallback(async (): Promise<PermissionStatus> => {
    if ((await permissions.getStatus(name)) === 'denied') {
      await permissions.openSettings(name);
      return 'denied';
    }
    const result = await permissions.requestPermission(name);
    setStatus(result);
    return result;
  }, [name, permissions]);

  return {status, requestPermission};
}
