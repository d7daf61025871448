import {generateBackendSecret} from '@keychime/protocol';
import type {Notifications, PushChannel} from '../services';
import {http} from './network';
import {registerBackgroundTask} from './registerBackgroundTask';
import NativePush from './specs/NativeKeychimePush';
import {secureStorage} from './storage';

const WAKE_ADDRESS_KEY = 'wakeAddress';

async function getWakeAddress(): Promise<string> {
  const storedAddress = await secureStorage.getSecret(WAKE_ADDRESS_KEY);
  if (storedAddress) {
    return storedAddress;
  }
  const address = generateBackendSecret();
  await secureStorage.setSecret(WAKE_ADDRESS_KEY, address);
  return address;
}

export function createPushChannel(): PushChannel {
  const wakeHandlers = new Set<() => Promise<void>>();
  registerBackgroundTask(async () => {
    await Promise.all([...wakeHandlers].map(handler => handler()));
  });

  return {
    register: getWakeAddress,
    getDeviceToken: async () => (await NativePush.getDeviceToken()) ?? null,
    async setInstantDelivery(isEnabled) {
      const socketUrl = http.backendUrl?.replace(/^http/, 'ws');
      await NativePush.setWakeConnectionUrl(
        isEnabled && socketUrl ? `${socketUrl}/wake/${await getWakeAddress()}/connection` : null,
      );
    },
    onWake(handler) {
      wakeHandlers.add(handler);
      return () => wakeHandlers.delete(handler);
    },
    async unregister() {
      await NativePush.setWakeConnectionUrl(null);
      await secureStorage.removeSecret(WAKE_ADDRESS_KEY);
    },
  };
}

export const notifications: Notifications = {
  showNotification: ({id, title, body, url}) => NativePush.showNotification(id, title, body, url),
};
