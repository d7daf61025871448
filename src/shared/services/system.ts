import type {Unsubscribe} from './subscription';

export interface Clock {
  /** Returns epoch milliseconds. */
  getNow(): number;
}

export type RegionalSettings = {
  /** BCP 47 tag without extensions. */
  locale: string;
  /** IANA identifier. */
  timeZone: string;
  is24HourClock: boolean;
};

export interface Device {
  platform: 'android' | 'ios';
  appVersion: string;
  getDeviceName(): Promise<string>;
  /** Reads the operating system on each call, because Hermes caches the time zone. */
  getRegionalSettings(): RegionalSettings;
}

export interface AppLifecycle {
  isForeground(): boolean;
  onForeground(listener: () => void): Unsubscribe;
  /** Shows the app that the user came from. Does nothing on iOS. */
  returnToCallingApp(): void;
  openUrl(url: string): Promise<void>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export type HapticEffect = 'selection' | 'impact' | 'success';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  /** A `keychime://` link that a tap opens. */
  url: string;
};

export interface Notifications {
  showNotification(notification: LocalNotification): Promise<void>;
}
