import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

/** Backs `NativeEventQueue`. */
export interface Spec extends TurboModule {
  /** Returns `NativeEvent[]` as JSON. */
  getPendingEvents(): Promise<string>;
  acknowledgeEvents(eventIds: string[]): Promise<void>;
  readonly onEventQueued: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeychimeEventQueue');
