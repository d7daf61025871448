import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Backs `DesktopDiscovery`. */
export interface Spec extends TurboModule {
  /** Returns `DiscoveredDesktop[]` as JSON. `desktopId` is the TXT entry `id`. */
  discoverDesktops(timeoutMs: number): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeychimeDiscovery');
