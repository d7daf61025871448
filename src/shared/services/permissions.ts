/** A permission, or a system setting that the app depends on in the same way. */
export const PERMISSION_NAMES = [
  'calendar',
  // iOS: AlarmKit authorization. Android: exact alarms.
  'alarms',
  // Android: includes the alarm channel not being blocked.
  'notifications',
  // The Keychime keyboard is enabled.
  'keyboard',
  'camera',
  'localNetwork',
  // iOS: Background App Refresh. Android: exemption from battery optimization.
  'backgroundRefresh',
  // iOS only.
  'liveActivities',
  // Android only.
  'fullScreenAlarms',
  // Android only: Do Not Disturb admits alarms.
  'doNotDisturbAlarms',
  // Android only: exemption from hibernation of unused apps.
  'hibernationExemption',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `undetermined`: a request shows the system prompt. `notApplicable`: absent on this platform. */
export const PERMISSION_STATUSES = ['granted', 'denied', 'undetermined', 'notApplicable'] as const;

export type PermissionStatus = (typeof PERMISSION_STATUSES)[number];

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if `name` has one, and returns the resulting status. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the system settings page that is closest to `name`. */
  openSettings(name: PermissionName): Promise<void>;
}
