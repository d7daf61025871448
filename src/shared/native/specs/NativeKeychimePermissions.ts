import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Backs `Permissions`. `name` is a `PermissionName`; results are a `PermissionStatus`. */
export interface Spec extends TurboModule {
  getStatus(name: string): Promise<string>;
  requestPermission(name: string): Promise<string>;
  openSettings(name: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeychimePermissions');
