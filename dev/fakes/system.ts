import {version} from '../../package.json';
import {createId} from '../../src/shared/lib';
import type {
  Clock,
  LocalNotification,
  NativeEvent,
  NativeEventPayload,
  PermissionName,
  PermissionStatus,
  RegionalSettings,
} from '../../src/shared/services';
import {createEmitter, createFakeState, type StateStorage} from './fakeState';

/** Records an effect that a phone would show outside the app. */
export type RecordEffect = (description: string) => void;

export function createFakeClock(stateStorage: StateStorage, getSystemTime: () => number) {
  const offsetMs = createFakeState(stateStorage, 'clockOffsetMs', 0);
  return {
    getNow: () => getSystemTime() + offsetMs.getValue(),
    setNow: (instant: number) => offsetMs.setValue(instant - getSystemTime()),
    advanceTime: (durationMs: number) => offsetMs.setValue(offsetMs.getValue() + durationMs),
    onTimeSet: offsetMs.subscribe,
  };
}

export function createFakeDevice(stateStorage: StateStorage, initialSettings: RegionalSettings) {
  const regionalSettings = createFakeState(stateStorage, 'regionalSettings', initialSettings);
  const platformState = createFakeState<'android' | 'ios'>(stateStorage, 'platform', 'android');
  return {
    regionalSettings,
    platformState,
    get platform() {
      return platformState.getValue();
    },
    appVersion: version,
    getDeviceName: async () => (platformState.getValue() === 'ios' ? 'iPhone' : 'Pixel 10'),
    getRegionalSettings: regionalSettings.getValue,
  };
}

export function createFakeAppLifecycle(recordEffect: RecordEffect) {
  const foregroundEvents = createEmitter();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    onForeground: foregroundEvents.subscribe,
    returnToCallingApp: () => recordEffect('Returned to the calling app'),
    openUrl: async (url: string) => recordEffect(`Opened ${url}`),
    enterBackground() {
      isForeground = false;
    },
    enterForeground() {
      isForeground = true;
      foregroundEvents.emit();
    },
  };
}

type PermissionStatuses = Record<PermissionName, PermissionStatus>;

const FRESH_INSTALL_STATUSES: PermissionStatuses = {
  calendar: 'undetermined',
  alarms: 'undetermined',
  notifications: 'undetermined',
  keyboard: 'denied',
  camera: 'undetermined',
  localNetwork: 'undetermined',
  backgroundRefresh: 'granted',
  liveActivities: 'notApplicable',
  fullScreenAlarms: 'granted',
  doNotDisturbAlarms: 'granted',
  hibernationExemption: 'granted',
};

/** Acts as a user who accepts each prompt, and who grants a permission in settings and comes back. */
export function createFakePermissions(stateStorage: StateStorage, enterForeground: () => void) {
  const statuses = createFakeState(stateStorage, 'permissions', FRESH_INSTALL_STATUSES);
  const getStatus = async (name: PermissionName) => statuses.getValue()[name];
  const setStatus = (name: PermissionName, status: PermissionStatus) =>
    statuses.setValue({...statuses.getValue(), [name]: status});
  return {
    statuses,
    getStatus,
    setStatus,
    async requestPermission(name: PermissionName) {
      if ((await getStatus(name)) === 'undetermined') {
        setStatus(name, 'granted');
      }
      return getStatus(name);
    },
    async openSettings(name: PermissionName) {
      setStatus(name, 'granted');
      enterForeground();
    },
  };
}

export function createFakeEventQueue(stateStorage: StateStorage, clock: Clock) {
  const events = createFakeState<NativeEvent[]>(stateStorage, 'nativeEvents', []);
  const queuedEvents = createEmitter();
  return {
    getPendingEvents: async () => events.getValue(),
    acknowledgeEvents: async (eventIds: string[]) =>
      events.setValue(events.getValue().filter(({id}) => !eventIds.includes(id))),
    onEventQueued: queuedEvents.subscribe,
    queueEvent(payload: NativeEventPayload) {
      events.setValue([
        ...events.getValue(),
        {...payload, id: createId(), occurredAt: clock.getNow()},
      ]);
      queuedEvents.emit();
    },
  };
}

export function createFakeClipboard() {
  let clipboardText = '';
  return {
    getText: async () => clipboardText,
    async setText(text: string) {
      clipboardText = text;
    },
  };
}

export function createFakeNotifications(recordEffect: RecordEffect) {
  const shownNotifications: LocalNotification[] = [];
  return {
    shownNotifications,
    async showNotification(notification: LocalNotification) {
      shownNotifications.push(notification);
      recordEffect(`Notification: ${notification.title}. ${notification.body}`);
    },
  };
}

export function createFakeTemplateHost(stateStorage: StateStorage) {
  const isAutomationEnabled = createFakeState(stateStorage, 'isAutomationEnabled', false);
  let publishedJson = 'null';
  return {
    isAutomationEnabled,
    getSnapshot: (): unknown => JSON.parse(publishedJson),
    async publishSnapshot(snapshotJson: string) {
      publishedJson = snapshotJson;
    },
    setAutomationEnabled: async (isEnabled: boolean) => isAutomationEnabled.setValue(isEnabled),
  };
}
