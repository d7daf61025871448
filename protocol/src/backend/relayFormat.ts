/** The limit of one backend call, and of a whole relay round trip. */
export const BACKEND_TIMEOUT_MS = 10_000;

export const MAX_RELAY_ENVELOPE_BYTES = 1024 * 1024;

export const RELAY_CONTENT_TYPE = 'application/octet-stream';

/** A binary frame of the relay WebSocket is this many ASCII bytes of reply id, then an envelope. */
export const REPLY_ID_LENGTH = 43;

export const RELAY_HEADERS = {
  replyId: 'keychime-reply-id',
  replySecret: 'keychime-reply-secret',
  desktopSecret: 'keychime-desktop-secret',
  connectionId: 'keychime-connection-id',
} as const;

/** How long the relay holds a POST that has `RELAY_WAIT_PREFERENCE`, before it answers 202. */
export const RELAY_WAIT_MS = 1000;

/** The `Prefer` header (RFC 7240) that asks for a fast reply in the response to the POST. */
export const RELAY_WAIT_PREFERENCE = `wait=${RELAY_WAIT_MS / 1000}`;

/** The text frame that the wake WebSocket delivers. */
export const WAKE_FRAME = 'wake';
