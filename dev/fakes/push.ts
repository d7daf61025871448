import {generateBackendSecret} from '@keychime/protocol';
import {logError} from '../../src/shared/lib';
import type {Services, Unsubscribe} from '../../src/shared/services';
import {connectWakeSocket} from './connectWakeSocket';
import {createFakeState, type StateStorage} from './fakeState';

const APNS_DEVICE_TOKEN = '0f'.repeat(32);

type Options = Pick<Services, 'device' | 'http' | 'network'> & {stateStorage: StateStorage};

/** In instant mode it holds the backend's wake connection; on iOS that stands in for APNs. */
export function createFakePushChannel({stateStorage, device, http, network}: Options) {
  const address = createFakeState<string | null>(stateStorage, 'wakeAddress', null);
  const wakeHandlers = new Set<() => Promise<void>>();
  let requestedUrl: string | undefined;
  let connection: {url: string; disconnect: Unsubscribe} | undefined;

  async function triggerWake() {
    await Promise.all([...wakeHandlers].map(handler => handler()));
  }

  async function updateConnection() {
    const url = (await network.getConnectionType()) === 'offline' ? undefined : requestedUrl;
    if (url !== connection?.url) {
      connection?.disconnect();
      connection = url
        ? {url, disconnect: connectWakeSocket(url, () => triggerWake().catch(logError))}
        : undefined;
    }
  }

  function setInstantDelivery(isEnabled: boolean) {
    const socketUrl = isEnabled ? http.backendUrl?.replace(/^http/, 'ws') : undefined;
    requestedUrl = socketUrl && `${socketUrl}/wake/${address.getValue()}/connection`;
    return updateConnection();
  }

  network.onChange(updateConnection);

  return {
    triggerWake,
    setInstantDelivery,
    async register() {
      const registeredAddress = address.getValue() ?? generateBackendSecret();
      address.setValue(registeredAddress);
      return registeredAddress;
    },
    getDeviceToken: async () => (device.platform === 'ios' ? APNS_DEVICE_TOKEN : null),
    onWake(handler: () => Promise<void>) {
      wakeHandlers.add(handler);
      return () => wakeHandlers.delete(handler);
    },
    async unregister() {
      address.setValue(null);
      await setInstantDelivery(false);
    },
  };
}
