import {useEffect, useState} from 'react';
import {useServices, type RegionalSettings} from '../services';

export function useRegionalSettings(): RegionalSettings {
  const {device, appLifecycle} = useServices();
  const [settings, setSettings] = useState(() => device.getRegionalSettings());
  useEffect(
    () => appLifecycle.onForeground(() => setSettings(device.getRegionalSettings())),
    [appLifecycle, device],
  );
  return settings;
}
