import {compare, validateStrict} from 'compare-versions';
import {z} from 'zod';
import {backendSecretSchema, MAX_RELAY_ENVELOPE_BYTES, RELAY_CONTENT_TYPE} from '../backend';

export const LINK_PROTOCOL_VERSION = 1;

/** The version that this repository's desktop companion reports. */
export const DESKTOP_VERSION = '1.0.0';
export const MIN_DESKTOP_VERSION_FOR_PASSES = '1.0.0';

export const MAX_ENVELOPE_BYTES = MAX_RELAY_ENVELOPE_BYTES;
export const FILE_CHUNK_BYTES = 256 * 1024;
export const MAX_DOWNLOAD_BYTES = 50 * 1024 * 1024;
export const MAX_CLOCK_SKEW_MS = 5 * 60_000;
export const MAX_DEVICE_NAME_LENGTH = 60;

export const LINK_PATH = '/link';
export const ENVELOPE_CONTENT_TYPE = RELAY_CONTENT_TYPE;

/** A public key, private key or pairing secret: 32 bytes in canonical unpadded base64url. */
export const linkKeySchema = backendSecretSchema;

/** Control characters are refused because the desktop prints a phone's name in a terminal. */
export const deviceNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_DEVICE_NAME_LENGTH)
  .regex(/^\P{Cc}*$/u, 'Expected no control characters');

export const desktopVersionSchema = z.string().refine(validateStrict, 'Expected a SemVer version');

export function hasPassSupport(desktopVersion: string): boolean {
  return compare(desktopVersion, MIN_DESKTOP_VERSION_FOR_PASSES, '>=');
}
