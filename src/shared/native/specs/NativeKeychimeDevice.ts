import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Backs `Device`, `AppLifecycle` and `Http`. */
export interface Spec extends TurboModule {
  /** Returns `RegionalSettings` as JSON. */
  getRegionalSettings(): string;
  /** Returns the build setting KEYCHIME_BACKEND_URL, or an empty string. */
  getBackendUrl(): string;
  /** Returns the path of an existing directory that is excluded from system backups. */
  getBlobDirectory(): string;
  returnToCallingApp(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeychimeDevice');
