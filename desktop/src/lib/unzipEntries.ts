import {unzipSync} from 'fflate';

const MAX_ENTRY_COUNT = 10_000;

/** Extracts the entries that match `namePattern`. Throws before exceeding `maxTotalBytes`. */
export function unzipEntries(
  archive: Uint8Array,
  namePattern: RegExp,
  maxTotalBytes: number,
): Record<string, Uint8Array> {
  let entryCount = 0;
  let totalBytes = 0;
  return unzipSync(archive, {
    filter: ({name, size, originalSize}) => {
      entryCount += 1;
      if (entryCount > MAX_ENTRY_COUNT) {
        throw new Error(`The archive has more than ${MAX_ENTRY_COUNT} entries.`);
      }
      if (!namePattern.test(name) || name.startsWith('__MACOSX/')) {
        return false;
      }
      // fflate never writes past the declared size, so a false header cannot exhaust memory.
      totalBytes += Math.max(size, originalSize);
      if (totalBytes > maxTotalBytes) {
        throw new Error(`The archive expands to more than ${maxTotalBytes} bytes.`);
      }
      return true;
    },
  });
}
