import {createManifest, getManifestDigest} from './manifest';
import {MAX_SYNC_PAGE_ENTRIES, type SyncParams, type SyncResult} from './syncSchema';
import {mergeIntoLibrary, type TemplateLibrary} from './templateLibrary';
import {takeTemplatePage} from './templatePage';

async function compareDigest(
  library: TemplateLibrary,
  digest: string,
  afterId = '',
): Promise<SyncResult> {
  const manifest = await createManifest(library.listTemplates());
  if ((await getManifestDigest(manifest)) === digest) {
    return {type: 'equal'};
  }
  const remainingEntries = manifest.filter(entry => entry.id > afterId);
  const entries = remainingEntries.slice(0, MAX_SYNC_PAGE_ENTRIES);
  const hasNextPage = remainingEntries.length > entries.length;
  return {type: 'manifest', entries, nextAfterId: hasNextPage ? entries.at(-1)?.id : undefined};
}

function getRecordPage(library: TemplateLibrary, requestedIds: Set<string>): SyncResult {
  const {templates, remainingTemplates} = takeTemplatePage(
    library.listTemplates().filter(template => requestedIds.has(template.id)),
  );
  return {type: 'records', templates, remainingIds: remainingTemplates.map(({id}) => id)};
}

/** The desktop's side of `syncTemplates`. It keeps no state between requests. */
export async function answerSyncRequest(
  library: TemplateLibrary,
  params: SyncParams,
): Promise<SyncResult> {
  if (params.step === 'compare') {
    return compareDigest(library, params.digest, params.afterId);
  }
  await mergeIntoLibrary(library, params.templates);
  return getRecordPage(library, new Set(params.requestedIds));
}
