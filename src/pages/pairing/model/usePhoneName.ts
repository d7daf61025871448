import {MAX_DEVICE_NAME_LENGTH} from '@keychime/protocol';
import {useEffect, useState} from 'react';
import {logError} from '../../../shared/lib';
import {useServices} from '../../../shared/services';

/** Returns the entered name, which defaults to the name of the device, and its setter. */
export function usePhoneName() {
  const {device} = useServices();
  const [deviceName, setDeviceName] = useState('');
  const [enteredName, setEnteredName] = useState<string>();
  useEffect(() => {
    device.getDeviceName().then(setDeviceName, logError);
  }, [device]);
  return [enteredName ?? deviceName.slice(0, MAX_DEVICE_NAME_LENGTH), setEnteredName] as const;
}
