import {backendUrlSchema} from '@keychime/protocol';
import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {logError} from '../lib';
import type {ConnectionType, DesktopDiscovery, Http, NetworkStatus} from '../services';
import NativeDevice from './specs/NativeKeychimeDevice';
import NativeDiscovery from './specs/NativeKeychimeDiscovery';

// The default reachability probe contacts a Google server.
NetInfo.configure({reachabilityShouldRun: () => false});

function toConnectionType({type}: NetInfoState): ConnectionType {
  if (type === 'none') {
    return 'offline';
  }
  return type === 'cellular' ? 'cellular' : 'local';
}

/** An invalid build setting disables the backend features instead of the whole app. */
function readBackendUrl(): string | null {
  const {data, error} = backendUrlSchema
    .optional()
    .safeParse(NativeDevice.getBackendUrl() || undefined);
  if (error) {
    logError(error);
  }
  return data ?? null;
}

export const network: NetworkStatus = {
  // The cached state can be stale after the process was suspended.
  getConnectionType: async () => toConnectionType(await NetInfo.refresh()),
  async getNetworkId() {
    const state = await NetInfo.fetch();
    // The SSID needs the location permission, so the /24 prefix of the address is the identifier.
    return (state.type === 'wifi' && state.details.ipAddress?.replace(/\.\d+$/, '')) || null;
  },
  onChange(listener) {
    let previousNetworkKey: string | undefined;
    return NetInfo.addEventListener(state => {
      // NetInfo also reports the initial state, each refresh and changes of signal strength.
      const networkKey = `${state.type} ${state.type === 'wifi' ? state.details.ipAddress : ''}`;
      const hasChanged = previousNetworkKey !== undefined && previousNetworkKey !== networkKey;
      previousNetworkKey = networkKey;
      if (hasChanged) {
        listener(toConnectionType(state));
      }
    });
  },
};

export const http: Http = {backendUrl: readBackendUrl(), fetch};

export const discovery: DesktopDiscovery = {
  discoverDesktops: async timeoutMs =>
    JSON.parse(await NativeDiscovery.discoverDesktops(timeoutMs)),
};
