import {createContext, useContext} from 'react';
import type {AlarmScheduler} from './alarms';
import type {Billing} from './billing';
import type {CalendarReader} from './calendar';
import type {
  BlobStorage,
  Files,
  NearbyTransport,
  PhotoPicker,
  Printer,
  ShareSheet,
  Wallet,
} from './files';
import type {NativeEventQueue} from './nativeEvents';
import type {DesktopDiscovery, Http, NetworkStatus} from './network';
import type {Permissions} from './permissions';
import type {PushChannel} from './push';
import type {KeyValueStorage, SecureStorage} from './storage';
import type {AppLifecycle, Clipboard, Clock, Device, Haptics, Notifications} from './system';
import type {TemplateHost} from './templateHost';
import type {PlatformViews} from './views';

/** Every platform capability of the app. An entry point builds this object once. */
export type Services = {
  /** Included in system backups. */
  storage: KeyValueStorage;
  /** Excluded from system backups: event data, pairings, passes and caches. */
  deviceStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  blobStorage: BlobStorage;

  clock: Clock;
  device: Device;
  appLifecycle: AppLifecycle;
  permissions: Permissions;
  nativeEvents: NativeEventQueue;
  notifications: Notifications;
  haptics: Haptics;
  views: PlatformViews;

  clipboard: Clipboard;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  files: Files;
  nearby: NearbyTransport;
  templateHost: TemplateHost;

  calendar: CalendarReader;
  alarmScheduler: AlarmScheduler;
  printer: Printer;

  network: NetworkStatus;
  http: Http;
  discovery: DesktopDiscovery;
  push: PushChannel;
  billing: Billing;
  wallet: Wallet;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext ancestor.');
  }
  return services;
}
