import {AppState, Linking, Platform} from 'react-native';
import {getDeviceName, getVersion} from 'react-native-device-info';
import {trigger as triggerHapticFeedback} from 'react-native-haptic-feedback';
import {z} from 'zod';
import {
  PERMISSION_STATUSES,
  type AppLifecycle,
  type Clock,
  type Device,
  type Haptics,
  type NativeEventQueue,
  type Permissions,
  type TemplateHost,
} from '../services';
import NativeDevice from './specs/NativeKeychimeDevice';
import NativeEventQueueModule from './specs/NativeKeychimeEventQueue';
import NativePermissions from './specs/NativeKeychimePermissions';
import NativeTemplateHost from './specs/NativeKeychimeTemplateHost';
import {toUnsubscribe} from './toUnsubscribe';

const HAPTIC_FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
} as const;

const permissionStatusSchema = z.enum(PERMISSION_STATUSES);

export const clock: Clock = {getNow: () => Date.now()};

export const device: Device = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: getVersion(),
  getDeviceName,
  getRegionalSettings: () => JSON.parse(NativeDevice.getRegionalSettings()),
};

export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',
  onForeground: listener =>
    toUnsubscribe(
      AppState.addEventListener('change', state => {
        if (state === 'active') {
          listener();
        }
      }),
    ),
  returnToCallingApp: () => NativeDevice.returnToCallingApp(),
  openUrl: url => Linking.openURL(url),
};

export const haptics: Haptics = {
  playEffect: effect => triggerHapticFeedback(HAPTIC_FEEDBACK_TYPES[effect]),
};

export const permissions: Permissions = {
  getStatus: async name => permissionStatusSchema.parse(await NativePermissions.getStatus(name)),
  requestPermission: async name =>
    permissionStatusSchema.parse(await NativePermissions.requestPermission(name)),
  openSettings: name => NativePermissions.openSettings(name),
};

export const nativeEvents: NativeEventQueue = {
  getPendingEvents: async () => JSON.parse(await NativeEventQueueModule.getPendingEvents()),
  acknowledgeEvents: eventIds => NativeEventQueueModule.acknowledgeEvents(eventIds),
  onEventQueued: listener => toUnsubscribe(NativeEventQueueModule.onEventQueued(listener)),
};

export const templateHost: TemplateHost = NativeTemplateHost;
