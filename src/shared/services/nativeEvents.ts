import type {Unsubscribe} from './subscription';

/** `imageUri` is a `file://` copy in the app's storage. */
export type SharedContent = {text?: string; imageUri?: string};

export type NativeEventPayload =
  | {type: 'alarmRang'; alarmIds: string[]}
  | {type: 'alarmStopped'; alarmIds: string[]}
  | {type: 'alarmSnoozed'; alarmIds: string[]; snoozedUntil: number}
  /** The group's time passed without ringing, for example while the phone was off. */
  | {type: 'alarmMissed'; alarmIds: string[]}
  /** The group rang until `expiresAt` without being stopped. */
  | {type: 'alarmExpired'; alarmIds: string[]}
  /** From the native ringing screen, which also stops the group. */
  | {type: 'eventPauseRequested'; alarmIds: string[]}
  | {type: 'runningLateRequested'; alarmIds: string[]}
  /** From an App Intent. The system has authenticated the user, so it needs no confirmation. */
  | {type: 'pauseRequested'; period: 'nextEvent' | 'hour' | 'evening'}
  /** An unparsed `keychime://` link from any origin. */
  | {type: 'linkOpened'; url: string}
  /** From the exported Android broadcast receiver. `token` is unverified. */
  | {type: 'automationRequested'; url: string; token: string}
  /** `templateId` is present if the user chose a sharing shortcut. */
  | {type: 'contentShared'; content: SharedContent; templateId?: string}
  /** `fileUri` is a `file://` copy, absent if the file was unreadable or larger than 10 MB. */
  | {type: 'fileOpened'; fileName: string; byteCount: number; fileUri?: string}
  /** From "Fill blanks" on the Android keyboard, or a draft of the iOS share extension. */
  | {
      type: 'fillRequested';
      origin: 'keyboard' | 'share';
      templateId: string;
      /** Entered text by blank key. */
      values?: Record<string, string>;
      content?: SharedContent;
    };

/** `occurredAt` is epoch milliseconds. */
export type NativeEvent = NativeEventPayload & {id: string; occurredAt: number};

/** A persistent queue. An event stays in it, also across restarts, until it is acknowledged. */
export interface NativeEventQueue {
  /** Returns the events in order of occurrence. */
  getPendingEvents(): Promise<NativeEvent[]>;
  acknowledgeEvents(eventIds: string[]): Promise<void>;
  onEventQueued(listener: () => void): Unsubscribe;
}
