import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

/** iOS only. Android starts the headless task `KeychimeBackgroundTask` instead. */
export interface Spec extends TurboModule {
  /** Returns the ids of the requested tasks that are not finished. */
  getPendingTaskIds(): Promise<string[]>;
  finishTask(taskId: string, isSuccessful: boolean): void;
  readonly onTaskRequested: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('KeychimeBackgroundTask');
