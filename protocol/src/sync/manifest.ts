import {utf8ToBytes} from '@noble/hashes/utils.js';
import {base64urlnopad} from '@scure/base';
import type {Template} from '../template';
import {serializeRecord} from './canonicalTemplate';
import type {ManifestEntry} from './syncSchema';

// WebCrypto is native on the phone, where a SHA-256 in JavaScript would block the interpreter.
declare const crypto: {
  subtle: {digest(algorithm: 'SHA-256', data: Uint8Array): Promise<ArrayBuffer>};
};

const HASH_BYTE_LENGTH = 16;

const entryCache = new WeakMap<Template, ManifestEntry>();

async function hashText(text: string): Promise<string> {
  const hash = await crypto.subtle.digest('SHA-256', utf8ToBytes(text));
  return base64urlnopad.encode(new Uint8Array(hash, 0, HASH_BYTE_LENGTH));
}

async function createManifestEntry(template: Template): Promise<ManifestEntry> {
  const {id, updatedAt, favoriteUpdatedAt} = template;
  const entry = {id, updatedAt, favoriteUpdatedAt, hash: await hashText(serializeRecord(template))};
  entryCache.set(template, entry);
  return entry;
}

/** Returns one entry per record, ordered by the UTF-16 code units of the id. */
export async function createManifest(templates: readonly Template[]): Promise<ManifestEntry[]> {
  const entries = await Promise.all(
    templates.map(template => entryCache.get(template) ?? createManifestEntry(template)),
  );
  return entries.sort((left, right) => (left.id < right.id ? -1 : 1));
}

export function getManifestDigest(manifest: ManifestEntry[]): Promise<string> {
  return hashText(manifest.map(entry => entry.hash).join(''));
}
