import {hash} from 'node:crypto';
import type {PassSummary} from '@keychime/protocol';
import {computeHash} from '../lib/computeHash';
import {unzipEntries} from '../lib/unzipEntries';
import {describePass} from './describePass';
import {readPassJson} from './readPassJson';

const MAX_PASS_BYTES = 10 * 1024 * 1024;
const MAX_BUNDLE_BYTES = 50 * 1024 * 1024;
/** Apple Wallet's limit for a `.pkpasses` bundle. */
const MAX_BUNDLE_PASS_COUNT = 10;

export type ParsedPass = {
  summary: Omit<PassSummary, 'receivedAt'>;
  /** The unmodified `.pkpass` file; its signature covers the content. */
  bytes: Uint8Array;
};

function parsePass(bytes: Uint8Array): ParsedPass {
  if (bytes.length > MAX_PASS_BYTES) {
    throw new Error(`The pass has ${bytes.length} bytes; the limit is ${MAX_PASS_BYTES}.`);
  }
  const pass = readPassJson(bytes);
  const contentHash = hash('sha256', bytes);
  const identity = pass.serialNumber ? [pass.passTypeIdentifier, pass.serialNumber] : contentHash;
  return {
    bytes,
    summary: {
      ...describePass(pass),
      id: computeHash(JSON.stringify(identity)),
      contentHash,
      fileId: `pass-${contentHash}`,
      size: bytes.length,
    },
  };
}

/** Parses a `.pkpass` file or a `.pkpasses` bundle, distinguished by content. */
export function parsePasses(archive: Uint8Array): ParsedPass[] {
  const bundledFiles = Object.values(unzipEntries(archive, /\.pkpass$/i, MAX_BUNDLE_BYTES));
  if (bundledFiles.length > MAX_BUNDLE_PASS_COUNT) {
    throw new Error(
      `The bundle has ${bundledFiles.length} passes; the limit is ${MAX_BUNDLE_PASS_COUNT}.`,
    );
  }
  return (bundledFiles.length > 0 ? bundledFiles : [archive]).map(parsePass);
}
