import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Backs `PushChannel` and `Notifications`. A wake-up runs the background task. */
export interface Spec extends TurboModule {
  /** Returns the APNs device token in lower-case hexadecimal, or null on Android. */
  getDeviceToken(): Promise<string | null>;
  /** Android holds a WebSocket to `url`, also after a restart, until it is set to null. */
  setWakeConnectionUrl(url: string | null): Promise<void>;
  /** A tap queues a `linkOpened` event with `url`. */
  showNotification(notificationId: string, title: string, body: string, url: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeychimePush');
