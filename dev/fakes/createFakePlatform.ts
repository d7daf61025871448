import type {RegionalSettings} from '../../src/shared/services';
import {createFakeState, type StateStorage} from './fakeState';
import {
  createFakeAppLifecycle,
  createFakeClock,
  createFakeDevice,
  createFakeEventQueue,
  createFakePermissions,
} from './system';

const MAX_EFFECT_COUNT = 20;

export type FakePlatformOptions = {
  stateStorage: StateStorage;
  getSystemTime(): number;
  regionalSettings: RegionalSettings;
};

/** Creates the parts of the fake operating system that the other fakes depend on. */
export function createFakePlatform({
  stateStorage,
  getSystemTime,
  regionalSettings,
}: FakePlatformOptions) {
  /** Newest first. */
  const effects = createFakeState<string[]>(stateStorage, 'effects', []);
  const recordEffect = (description: string) =>
    effects.setValue([description, ...effects.getValue()].slice(0, MAX_EFFECT_COUNT));
  const clock = createFakeClock(stateStorage, getSystemTime);
  const appLifecycle = createFakeAppLifecycle(recordEffect);

  return {
    stateStorage,
    effects,
    recordEffect,
    clock,
    appLifecycle,
    device: createFakeDevice(stateStorage, regionalSettings),
    permissions: createFakePermissions(stateStorage, appLifecycle.enterForeground),
    nativeEvents: createFakeEventQueue(stateStorage, clock),
  };
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;
