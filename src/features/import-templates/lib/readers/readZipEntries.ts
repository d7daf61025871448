import {assertExpandedSize, parseFileSyntax} from '@keychime/protocol';
import {unzipSync, type UnzipFileFilter} from 'fflate';

/** Returns the path and content of each entry whose path matches `pathPattern`. */
export function readZipEntries(bytes: Uint8Array, pathPattern: RegExp): [string, Uint8Array][] {
  const extractEntries = (filter: UnzipFileFilter) =>
    parseFileSyntax('ZIP', () => unzipSync(bytes, {filter}));

  // The first pass reads only the directory. fflate never allocates more than a declared size.
  let expandedSize = 0;
  extractEntries(({size, originalSize}) => {
    expandedSize += Math.max(size, originalSize);
    return false;
  });
  assertExpandedSize(expandedSize);

  return Object.entries(extractEntries(({name}) => pathPattern.test(name)));
}
