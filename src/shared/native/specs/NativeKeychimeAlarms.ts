import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Backs `AlarmScheduler`. */
export interface Spec extends TurboModule {
  /** `planJson` is an `AlarmPlan`. */
  setPlan(planJson: string): Promise<void>;
  getRingingGroupIds(): Promise<string[]>;
  stopGroup(groupId: string): Promise<void>;
  snoozeGroup(groupId: string, snoozedUntil: number): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeychimeAlarms');
