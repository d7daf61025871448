import type {Unsubscribe} from './subscription';

/** `local` is any connection that can reach a local network, such as Wi-Fi or Ethernet. */
export type ConnectionType = 'local' | 'cellular' | 'offline';

export interface NetworkStatus {
  getConnectionType(): Promise<ConnectionType>;
  /** A hint that distinguishes most local networks without a permission. Null if unknown. */
  getNetworkId(): Promise<string | null>;
  onChange(listener: (connectionType: ConnectionType) => void): Unsubscribe;
}

export interface Http {
  /** Null if this build has no backend. */
  backendUrl: string | null;
  fetch: typeof fetch;
}

export type DiscoveredDesktop = {desktopId: string; host: string; port: number};

export interface DesktopDiscovery {
  /** Browses `_keychime._tcp` for `timeoutMs`. The results are unauthenticated hints. */
  discoverDesktops(timeoutMs: number): Promise<DiscoveredDesktop[]>;
}
