import {generateBackendSecret} from '@keychime/protocol';
import {createFakeState, type StateStorage} from './fakeState';

export function createFakePushChannel(stateStorage: StateStorage) {
  const address = createFakeState<string | null>(stateStorage, 'wakeAddress', null);
  const isInstantDelivery = createFakeState(stateStorage, 'isInstantDelivery', false);
  const wakeHandlers = new Set<() => Promise<void>>();
  return {
    async register() {
      const registeredAddress = address.getValue() ?? generateBackendSecret();
      address.setValue(registeredAddress);
      return registeredAddress;
    },
    getDeviceToken: async () => null,
    setInstantDelivery: async (isEnabled: boolean) => isInstantDelivery.setValue(isEnabled),
    onWake(handler: () => Promise<void>) {
      wakeHandlers.add(handler);
      return () => wakeHandlers.delete(handler);
    },
    async unregister() {
      isInstantDelivery.setValue(false);
      address.setValue(null);
    },
    async triggerWake() {
      await Promise.all([...wakeHandlers].map(handler => handler()));
    },
  };
}
