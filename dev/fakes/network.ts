import type {ConnectionType, DiscoveredDesktop, Http} from '../../src/shared/services';
import {createFakeState, type StateStorage} from './fakeState';

const CONNECTION_TYPES = {
  homeWifi: 'local',
  otherWifi: 'local',
  cellular: 'cellular',
  offline: 'offline',
} as const;

export type NetworkName = keyof typeof CONNECTION_TYPES;

/** The backend is reachable on every network, and any other host only on the home network. */
export function createFakeNetworkServices(stateStorage: StateStorage, {backendUrl, fetch}: Http) {
  const currentNetwork = createFakeState<NetworkName>(stateStorage, 'network', 'homeWifi');
  const advertisedDesktops = createFakeState<DiscoveredDesktop[]>(
    stateStorage,
    'advertisedDesktops',
    [],
  );
  const attemptedRequests: {url: string; init?: RequestInit}[] = [];

  function isReachable(url: string): boolean {
    const isBackendRequest = backendUrl !== null && url.startsWith(`${backendUrl}/`);
    return isBackendRequest
      ? currentNetwork.getValue() !== 'offline'
      : currentNetwork.getValue() === 'homeWifi';
  }

  function assertReachable(url: string) {
    if (!isReachable(url)) {
      throw new TypeError('Network request failed');
    }
  }

  return {
    network: {
      currentNetwork,
      getConnectionType: async () => CONNECTION_TYPES[currentNetwork.getValue()],
      getNetworkId: async (): Promise<string | null> => currentNetwork.getValue(),
      onChange: (listener: (connectionType: ConnectionType) => void) =>
        currentNetwork.subscribe(name => listener(CONNECTION_TYPES[name])),
    },
    http: {
      backendUrl,
      attemptedRequests,
      async fetch(input: RequestInfo | URL, init?: RequestInit) {
        const url = String(input);
        attemptedRequests.push({url, init});
        assertReachable(url);
        const response = await fetch(url, init);
        // A network that drops during the request loses the response.
        assertReachable(url);
        return response;
      },
    },
    discovery: {
      advertisedDesktops,
      discoverDesktops: async () =>
        currentNetwork.getValue() === 'homeWifi' ? advertisedDesktops.getValue() : [],
    },
  };
}
