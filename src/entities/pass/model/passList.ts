import {MAX_RECENT_PASSES, passSummarySchema, type PassSummary} from '@keychime/protocol';
import {z} from 'zod';

/** Bounds the stored record. A desktop lists only its own last ten passes. */
const MAX_REMOVED_IDS = 500;

const passSchema = passSummarySchema.extend({
  desktopId: z.string(),
  /** The name of the original file in `BlobStorage`. */
  fileRef: z.string(),
  /** The `contentHash` of each earlier version. */
  replacedHashes: z.array(z.string()),
  isAnnounced: z.boolean(),
  /** Null until a wallet has received this version. */
  walletStatus: z.enum(['added', 'opened']).nullable(),
});

export const passListSchema = z.object({
  /** Newest first. */
  passes: z.array(passSchema),
  /** The ids that have left `passes`, newest first. */
  removedIds: z.array(z.string()),
});

export type Pass = z.infer<typeof passSchema>;
export type PassList = z.infer<typeof passListSchema>;
export type DownloadedPass = PassSummary & Pick<Pass, 'desktopId' | 'fileRef'>;

export const isUpdatedPass = (pass: Pass) => pass.replacedHashes.length > 0;

/** Returns true for a new pass that fits into `list`, and for a newer version of a listed pass. */
export function isMissingFromList({passes, removedIds}: PassList, summary: PassSummary): boolean {
  const listedPass = passes.find(({id}) => id === summary.id);
  if (listedPass) {
    // Two desktops can hold different versions of one pass.
    const knownHashes = [listedPass.contentHash, ...listedPass.replacedHashes];
    return (
      !knownHashes.includes(summary.contentHash) && summary.receivedAt >= listedPass.receivedAt
    );
  }
  const newerPassCount = passes.filter(({receivedAt}) => receivedAt > summary.receivedAt).length;
  return newerPassCount < MAX_RECENT_PASSES && !removedIds.includes(summary.id);
}

/** Adds `download` or replaces its earlier version. It precedes passes with the same `receivedAt`. */
export function addPassToList({passes, removedIds}: PassList, download: DownloadedPass): PassList {
  const replacedPass = passes.find(({id}) => id === download.id);
  const pass: Pass = {
    ...download,
    replacedHashes: replacedPass ? [replacedPass.contentHash, ...replacedPass.replacedHashes] : [],
    isAnnounced: false,
    walletStatus: null,
  };
  const otherPasses = passes.filter(({id}) => id !== pass.id);
  const sortedPasses = [
    ...otherPasses.filter(({receivedAt}) => receivedAt > pass.receivedAt),
    pass,
    ...otherPasses.filter(({receivedAt}) => receivedAt <= pass.receivedAt),
  ];
  const overflowIds = sortedPasses.slice(MAX_RECENT_PASSES).map(({id}) => id);
  return {
    passes: sortedPasses.slice(0, MAX_RECENT_PASSES),
    removedIds: [...overflowIds, ...removedIds].slice(0, MAX_REMOVED_IDS),
  };
}
