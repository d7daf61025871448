import type {
  HapticEffect,
  Http,
  KeyValueStorage,
  PlatformViews,
  Services,
} from '../../src/shared/services';
import {createFakeAlarmServices} from './alarms';
import {createFakeBilling} from './billing';
import {createFakePlatform, type FakePlatformOptions} from './createFakePlatform';
import {createFakeState} from './fakeState';
import {createFakeNetworkServices} from './network';
import {createFakePushChannel} from './push';
import {
  createFakeBlobStorage,
  createFakeSecureStorage,
  injectStorageFaults,
  type StorageCondition,
} from './storage';
import {createFakeClipboard, createFakeNotifications, createFakeTemplateHost} from './system';
import {createFakeTransferServices} from './transfer';
import {createFakeWallet} from './wallet';

export type FakeServicesOptions = FakePlatformOptions & {
  openDatabase(name: string): KeyValueStorage;
  http: Http;
  views: PlatformViews;
};

/** Returns every service as a fake, with the controls that tests and DevToolsPanel use. */
export function createFakeServices({
  openDatabase,
  http,
  views,
  ...platformOptions
}: FakeServicesOptions) {
  const platform = createFakePlatform(platformOptions);
  const {stateStorage, recordEffect} = platform;
  const storageCondition = createFakeState<StorageCondition>(
    stateStorage,
    'storageCondition',
    'working',
  );
  const openFallibleDatabase = (name: string) =>
    injectStorageFaults(openDatabase(name), storageCondition);
  const playedEffects: HapticEffect[] = [];
  const networkServices = createFakeNetworkServices(stateStorage, http);

  const services = {
    ...platform,
    ...networkServices,
    ...createFakeAlarmServices(platform),
    ...createFakeTransferServices(platform),
    views,
    storageCondition,
    storage: openFallibleDatabase('keychime'),
    deviceStorage: openFallibleDatabase('keychime-device'),
    secureStorage: createFakeSecureStorage(openDatabase('keychain')),
    blobStorage: createFakeBlobStorage(openFallibleDatabase('blobs')),
    clipboard: createFakeClipboard(),
    notifications: createFakeNotifications(recordEffect),
    templateHost: createFakeTemplateHost(stateStorage),
    push: createFakePushChannel({...platform, ...networkServices}),
    billing: createFakeBilling(platform),
    haptics: {playedEffects, playEffect: (effect: HapticEffect) => playedEffects.push(effect)},
    photoPicker: {pickPhoto: async (): Promise<string | null> => 'file:///cache/photo.jpg'},
    shareSheet: {
      shareMessage: async ({text, imageUris}: {text: string; imageUris: string[]}) =>
        recordEffect(`Shared “${text}” with ${imageUris.length} photo(s)`),
    },
    wallet: createFakeWallet(platform),
  };
  return services satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
