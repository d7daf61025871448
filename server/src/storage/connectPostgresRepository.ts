import type {WakeRegistration} from '@keychime/protocol';
import {Pool} from 'pg';
import {describeError} from '../describeError';
import {migrateDatabase} from './migrateDatabase';
import type {Repository, WakeTarget} from './Repository';

const CONNECTION_TIMEOUT_MS = 3000;
const QUERY_TIMEOUT_MS = 30_000;

type RegistrationRow = {mode: WakeRegistration['mode']; apns_device_token: string | null};

function createPostgresRepository(pool: Pool): Repository {
  return {
    async saveRegistration({address, mode, apnsDeviceToken, nextWakeAt, expiresAt}) {
      await pool.query(
        `WITH replaced AS (
           DELETE FROM wake_registrations WHERE apns_device_token = $3 AND address <> $1
         )
         INSERT INTO wake_registrations (address, mode, apns_device_token, next_wake_at, expires_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (address) DO UPDATE SET mode = $2, apns_device_token = $3, expires_at = $5`,
        [address, mode, apnsDeviceToken, new Date(nextWakeAt), new Date(expiresAt)],
      );
    },

    async findRegistration(address, now) {
      const {rows} = await pool.query<RegistrationRow>(
        `SELECT mode, apns_device_token FROM wake_registrations
         WHERE address = $1 AND expires_at > $2`,
        [address, new Date(now)],
      );
      const [row] = rows;
      return row ? {mode: row.mode, apnsDeviceToken: row.apns_device_token ?? undefined} : null;
    },

    async deleteRegistration(address) {
      await pool.query('DELETE FROM wake_registrations WHERE address = $1', [address]);
    },

    async claimDueWakeTargets(now, nextWakeAt, limit) {
      const {rows} = await pool.query<WakeTarget>(
        `WITH due AS (
           SELECT address FROM wake_registrations
           WHERE apns_device_token IS NOT NULL AND next_wake_at <= $1 AND expires_at > $1
           ORDER BY next_wake_at LIMIT $3
           FOR UPDATE SKIP LOCKED
         )
         UPDATE wake_registrations SET next_wake_at = $2
         FROM due WHERE wake_registrations.address = due.address
         RETURNING due.address, apns_device_token AS "apnsDeviceToken"`,
        [new Date(now), new Date(nextWakeAt), limit],
      );
      return rows;
    },

    async rescheduleWakeUp(address, nextWakeAt) {
      await pool.query('UPDATE wake_registrations SET next_wake_at = $2 WHERE address = $1', [
        address,
        new Date(nextWakeAt),
      ]);
    },

    async saveCachedValue(key, {value, fetchedAt}, expiresAt) {
      await pool.query(
        `INSERT INTO cached_values (key, value, fetched_at, expires_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (key) DO UPDATE SET value = $2, fetched_at = $3, expires_at = $4`,
        [key, JSON.stringify(value), new Date(fetchedAt), new Date(expiresAt)],
      );
    },

    async findCachedValue(key, now) {
      const {rows} = await pool.query<{value: unknown; fetched_at: Date}>(
        'SELECT value, fetched_at FROM cached_values WHERE key = $1 AND expires_at > $2',
        [key, new Date(now)],
      );
      const [row] = rows;
      return row ? {value: row.value, fetchedAt: row.fetched_at.getTime()} : null;
    },

    async deleteExpiredRecords(now) {
      await pool.query(
        `WITH expired_values AS (
           DELETE FROM cached_values WHERE key IN (
             SELECT key FROM cached_values WHERE expires_at <= $1 FOR UPDATE SKIP LOCKED
           )
         )
         DELETE FROM wake_registrations WHERE address IN (
           SELECT address FROM wake_registrations WHERE expires_at <= $1 FOR UPDATE SKIP LOCKED
         )`,
        [new Date(now)],
      );
    },

    isAvailable: () =>
      pool.query('SELECT 1').then(
        () => true,
        () => false,
      ),

    close: () => pool.end(),
  };
}

/** Connects to PostgreSQL and applies pending migrations. */
export async function connectPostgresRepository(
  databaseUrl: string,
  writeLog: (message: string) => void,
): Promise<Repository> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // An idle connection emits `error` when PostgreSQL restarts. The pool then replaces it.
  pool.on('error', error => writeLog(`A database connection was lost: ${describeError(error)}`));
  try {
    await migrateDatabase(pool);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return createPostgresRepository(pool);
}
