import type {Unsubscribe} from './subscription';

export interface PushChannel {
  /** Returns this phone's random wake address, which is the same until `unregister`. */
  register(): Promise<string>;
  /** Returns the APNs device token, or null on Android. Rejects if APNs gives none. */
  getDeviceToken(): Promise<string | null>;
  /** On Android, holds the wake connection of the registered address in a foreground service. */
  setInstantDelivery(isEnabled: boolean): Promise<void>;
  /**
   * Calls `handler` on every wake-up: push, background refresh, calendar change, boot or alarm.
   * The system keeps the process alive until the returned promise settles.
   */
  onWake(handler: () => Promise<void>): Unsubscribe;
  /** Discards the wake address and ends instant delivery. */
  unregister(): Promise<void>;
}
