import {BACKEND_TIMEOUT_MS} from '@keychime/protocol';
import {MINUTE_MS} from './durations';

export const DEFAULT_LIMITS = {
  /** For one client on one route. */
  requestsPerMinute: 120,
  maxSockets: 10_000,
  /** Phones behind a carrier's NAT count as one client. */
  maxSocketsPerClient: 200,
  maxBufferedBytes: 256 * 1024 * 1024,
  replyTimeoutMs: BACKEND_TIMEOUT_MS,
  /** Each ping wakes the radio of a phone in instant mode, so it is infrequent. */
  pingIntervalMs: 4 * MINUTE_MS,
  maintenanceIntervalMs: MINUTE_MS,
};

export type ServerLimits = typeof DEFAULT_LIMITS;
