import {AppRegistry} from 'react-native';
import {logError} from '../lib';
import NativeBackgroundTask, {type Spec} from './specs/NativeKeychimeBackgroundTask';

/** Never rejects, because Android does not finish a headless task that rejects. */
async function runTask(task: () => Promise<void>): Promise<boolean> {
  try {
    await task();
    return true;
  } catch (error) {
    logError(error);
    return false;
  }
}

function serveIosRequests(nativeModule: Spec, task: () => Promise<void>): void {
  const runningTaskIds = new Set<string>();

  async function runPendingTasks() {
    const taskIds = (await nativeModule.getPendingTaskIds()).filter(id => !runningTaskIds.has(id));
    if (taskIds.length === 0) {
      return;
    }
    taskIds.forEach(id => runningTaskIds.add(id));
    const isSuccessful = await runTask(task);
    for (const id of taskIds) {
      nativeModule.finishTask(id, isSuccessful);
      runningTaskIds.delete(id);
    }
  }

  nativeModule.onTaskRequested(() => runPendingTasks().catch(logError));
  // The request that launched the process was made before JavaScript could subscribe.
  runPendingTasks().catch(logError);
}

/** Runs `task` whenever native code asks for it, with or without a window. */
export function registerBackgroundTask(task: () => Promise<void>): void {
  if (NativeBackgroundTask) {
    serveIosRequests(NativeBackgroundTask, task);
  } else {
    AppRegistry.registerHeadlessTask('KeychimeBackgroundTask', () => async () => {
      await runTask(task);
    });
  }
}
