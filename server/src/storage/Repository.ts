import type {WakeRegistration} from '@keychime/protocol';

export type CachedValue = {value: unknown; fetchedAt: number};

export type WakeTarget = {address: string; apnsDeviceToken: string};

export type StoredRegistration = WakeRegistration & {
  address: string;
  nextWakeAt: number;
  expiresAt: number;
};

/** All that the server stores. Instants are epoch milliseconds; an expired record is never read. */
export type Repository = {
  /**
   * An existing address keeps its `nextWakeAt`. Other addresses with the same device token are
   * deleted, because a phone has one address.
   */
  saveRegistration(registration: StoredRegistration): Promise<void>;
  findRegistration(address: string, now: number): Promise<WakeRegistration | null>;
  deleteRegistration(address: string): Promise<void>;
  /**
   * Returns up to `limit` due registrations that have a device token, and moves them to
   * `nextWakeAt`. Concurrent callers never receive the same registration.
   */
  claimDueWakeTargets(now: number, nextWakeAt: number, limit: number): Promise<WakeTarget[]>;
  rescheduleWakeUp(address: string, nextWakeAt: number): Promise<void>;
  saveCachedValue(key: string, cachedValue: CachedValue, expiresAt: number): Promise<void>;
  findCachedValue(key: string, now: number): Promise<CachedValue | null>;
  deleteExpiredRecords(now: number): Promise<void>;
  isAvailable(): Promise<boolean>;
  close(): Promise<void>;
};
