import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Backs `TemplateHost`. */
export interface Spec extends TurboModule {
  publishSnapshot(snapshotJson: string): Promise<void>;
  setAutomationEnabled(isEnabled: boolean): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeychimeTemplateHost');
