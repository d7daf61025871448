import type {Template} from '../template';
import {createManifest, getManifestDigest} from './manifest';
import {
  MAX_SYNC_PAGE_ENTRIES,
  type ManifestEntry,
  type SyncParams,
  type SyncResult,
} from './syncSchema';
import {mergeIntoLibrary, type TemplateLibrary} from './templateLibrary';
import {takeTemplatePage} from './templatePage';

export type SendSyncRequest = (params: SyncParams) => Promise<SyncResult>;

export type SyncSummary = {
  sentCount: number;
  /** Number of local records that the sync changed. */
  changedCount: number;
  /** Local records that exceed `MAX_SYNC_PAGE_BYTES` and were not sent. */
  oversizedIds: string[];
};

/** Returns the desktop's manifest, or undefined if its library has the same `digest`. */
async function fetchManifest(
  sendRequest: SendSyncRequest,
  digest: string,
): Promise<ManifestEntry[] | undefined> {
  const entries: ManifestEntry[] = [];
  let afterId: string | undefined;
  do {
    const result = await sendRequest({step: 'compare', digest, afterId});
    if (result.type === 'equal') {
      return undefined;
    }
    if (result.type !== 'manifest') {
      throw new Error(`Sync step "compare" returned type "${result.type}"`);
    }
    if (result.nextAfterId !== undefined && result.nextAfterId <= (afterId ?? '')) {
      throw new Error(`nextAfterId "${result.nextAfterId}" does not follow afterId "${afterId}"`);
    }
    entries.push(...result.entries);
    afterId = result.nextAfterId;
  } while (afterId !== undefined);
  return entries;
}

/** Returns the ids in `manifest` whose record is absent from `otherManifest` or differs there. */
function getDifferingIds(manifest: ManifestEntry[], otherManifest: ManifestEntry[]): string[] {
  const otherHashes = new Set(otherManifest.map(entry => entry.hash));
  return manifest.filter(entry => !otherHashes.has(entry.hash)).map(entry => entry.id);
}

async function exchangeRecords(
  library: TemplateLibrary,
  sendRequest: SendSyncRequest,
  outgoingTemplates: Template[],
  incomingIds: string[],
): Promise<SyncSummary> {
  const summary: SyncSummary = {sentCount: 0, changedCount: 0, oversizedIds: []};
  let pendingTemplates = outgoingTemplates;
  let pendingIds = incomingIds;
  while (pendingTemplates.length > 0 || pendingIds.length > 0) {
    const {templates, remainingTemplates, oversizedIds} = takeTemplatePage(pendingTemplates);
    const requestedIds = pendingIds.slice(0, MAX_SYNC_PAGE_ENTRIES);
    const result = await sendRequest({step: 'exchange', templates, requestedIds});
    if (result.type !== 'records') {
      throw new Error(`Sync step "exchange" returned type "${result.type}"`);
    }
    if (result.remainingIds.length > 0 && result.remainingIds.length >= requestedIds.length) {
      throw new Error(`remainingIds is not shorter than the ${requestedIds.length} requestedIds`);
    }
    summary.sentCount += templates.length;
    summary.changedCount += await mergeIntoLibrary(library, result.templates);
    summary.oversizedIds.push(...oversizedIds);
    pendingTemplates = remainingTemplates;
    pendingIds = [...result.remainingIds, ...pendingIds.slice(requestedIds.length)];
  }
  return summary;
}

/**
 * The phone's side of one two-way sync. It can be interrupted and repeated at any point. An edit
 * made while it runs is kept, and the next call sends it.
 */
export async function syncLibrary(
  library: TemplateLibrary,
  sendRequest: SendSyncRequest,
): Promise<SyncSummary> {
  const localManifest = await createManifest(library.listTemplates());
  const remoteManifest = await fetchManifest(sendRequest, await getManifestDigest(localManifest));
  if (!remoteManifest) {
    return {sentCount: 0, changedCount: 0, oversizedIds: []};
  }
  const outgoingIds = new Set(getDifferingIds(localManifest, remoteManifest));
  return exchangeRecords(
    library,
    sendRequest,
    library.listTemplates().filter(template => outgoingIds.has(template.id)),
    getDifferingIds(remoteManifest, localManifest),
  );
}
