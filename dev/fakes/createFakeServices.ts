import type {
  HapticEffect,
  Http,
  KeyValueStorage,
  PlatformViews,
  Services,
  WalletResult,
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
  const {stateStorage, clock, recordEffect} = platform;
  const storageCondition = createFakeState<StorageCondition>(
    stateStorage,
    'storageCondition',
    'working',
  );
  const openFallibleDatabase = (name: string) =>
    injectStorageFaults(openDatabase(name), storageCondition);
  const playedEffects: HapticEffect[] = [];
  const walletResult = createFakeState<WalletResult>(stateStorage, 'walletResult', 'added');
  const receivedPasses: Uint8Array[] = [];

  const services = {
    ...platform,
    ...createFakeNetworkServices(stateStorage, http),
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
    push: createFakePushChannel(stateStorage),
    billing: createFakeBilling(stateStorage, clock, recordEffect),
    haptics: {playedEffects, playEffect: (effect: HapticEffect) => playedEffects.push(effect)},
    photoPicker: {pickPhoto: async (): Promise<string | null> => 'file:///cache/photo.jpg'},
    shareSheet: {
      shareMessage: async ({text, imageUris}: {text: string; imageUris: string[]}) =>
        recordEffect(`Shared “${text}” with ${imageUris.length} photo(s)`),
    },
    wallet: {
      walletResult,
      receivedPasses,
      async addPass(bytes: Uint8Array) {
        receivedPasses.push(bytes);
        recordEffect(`The wallet received a pass of ${bytes.length} bytes`);
        return walletResult.getValue();
      },
    },
  };
  return services satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
