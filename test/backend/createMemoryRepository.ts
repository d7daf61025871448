import type {
  CachedValue,
  Repository,
  StoredRegistration,
} from '../../server/src/storage/Repository';

function findUnexpired<Value extends {expiresAt: number}>(
  records: Map<string, Value>,
  key: string,
  now: number,
): Value | null {
  const record = records.get(key);
  return record && record.expiresAt > now ? record : null;
}

export function createMemoryRepository(): Repository {
  const registrations = new Map<string, StoredRegistration>();
  const cachedValues = new Map<string, {cachedValue: CachedValue; expiresAt: number}>();

  return {
    async saveRegistration(registration) {
      const {address, apnsDeviceToken} = registration;
      const {nextWakeAt} = registrations.get(address) ?? registration;
      for (const existing of registrations.values()) {
        if (apnsDeviceToken !== undefined && existing.apnsDeviceToken === apnsDeviceToken) {
          registrations.delete(existing.address);
        }
      }
      registrations.set(address, {...registration, nextWakeAt});
    },

    async findRegistration(address, now) {
      const record = findUnexpired(registrations, address, now);
      return record && {mode: record.mode, apnsDeviceToken: record.apnsDeviceToken};
    },

    async deleteRegistration(address) {
      registrations.delete(address);
    },

    async claimDueWakeTargets(now, nextWakeAt, limit) {
      const dueRecords = [...registrations.values()]
        .filter(record => record.nextWakeAt <= now && record.expiresAt > now)
        .sort((left, right) => left.nextWakeAt - right.nextWakeAt);
      const targets = [];
      for (const record of dueRecords) {
        if (record.apnsDeviceToken !== undefined && targets.length < limit) {
          record.nextWakeAt = nextWakeAt;
          targets.push({address: record.address, apnsDeviceToken: record.apnsDeviceToken});
        }
      }
      return targets;
    },

    async rescheduleWakeUp(address, nextWakeAt) {
      const record = registrations.get(address);
      if (record) {
        record.nextWakeAt = nextWakeAt;
      }
    },

    async saveCachedValue(key, cachedValue, expiresAt) {
      cachedValues.set(key, {cachedValue, expiresAt});
    },

    findCachedValue: async (key, now) => findUnexpired(cachedValues, key, now)?.cachedValue ?? null,

    async deleteExpiredRecords(now) {
      for (const records of [registrations, cachedValues]) {
        for (const [key, {expiresAt}] of records) {
          if (expiresAt <= now) {
            records.delete(key);
          }
        }
      }
    },

    isAvailable: async () => true,

    close: async () => {},
  };
}
