import {
  BackendError,
  LinkError,
  type BackendErrorCode,
  type LinkErrorCode,
} from '@keychime/protocol';

export type ConnectionFailure =
  | 'offline'
  | 'unreachable'
  | 'phoneUnpaid'
  | 'desktopUnpaid'
  | 'noBackend'
  | 'localNetworkDenied'
  | 'unpaired';

export class DesktopUnavailableError extends Error {
  readonly reason: ConnectionFailure;
  /** True if the desktop may have received and run the request. */
  readonly wasRequestSent: boolean;

  constructor(reason: ConnectionFailure, wasRequestSent = false) {
    super(`The desktop is unavailable with reason "${reason}"`);
    this.name = 'DesktopUnavailableError';
    this.reason = reason;
    this.wasRequestSent = wasRequestSent;
  }
}

const LINK_FAILURES: Partial<Record<LinkErrorCode, ConnectionFailure>> = {
  unpaired: 'unpaired',
  unreachable: 'unreachable',
  rejected: 'unreachable',
  invalidReply: 'unreachable',
};

const BACKEND_FAILURES: Partial<Record<BackendErrorCode, ConnectionFailure>> = {
  phoneUnpaid: 'phoneUnpaid',
  desktopUnpaid: 'desktopUnpaid',
  notConfigured: 'noBackend',
};

/** Returns undefined if `error` is not about the connection, such as a result that no longer exists. */
export function getConnectionFailure(error: unknown): ConnectionFailure | undefined {
  if (error instanceof DesktopUnavailableError) {
    return error.reason;
  }
  if (error instanceof BackendError) {
    return BACKEND_FAILURES[error.code] ?? 'unreachable';
  }
  return error instanceof LinkError ? LINK_FAILURES[error.code] : undefined;
}

export function hasLinkErrorCode(error: unknown, code: LinkErrorCode): boolean {
  return error instanceof LinkError && error.code === code;
}
