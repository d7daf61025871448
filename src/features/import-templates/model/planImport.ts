import {
  isTemplateRecord,
  normalizeKeyword,
  blankDraftSchema,
  type Template,
  type TemplateDraft,
  type TemplateFileEntry,
} from '@keychime/protocol';
import {createKeywordAllocator} from '../lib/createKeywordAllocator';
import type {
  ImportedTemplate,
  ImportNote,
  ParsedTemplateFile,
  SkippedEntry,
} from '../lib/importResult';

const BLANK_FIELDS = Object.keys(blankDraftSchema.shape);

/** What happens to an entry that has the keyword or the id of a different stored template. */
export type ConflictPolicy = 'keepBoth' | 'replace';

export type ImportItem = {
  entry: TemplateFileEntry;
  notes: ImportNote[];
  replacedTemplate?: Template;
};

export type ImportPlan = {
  items: ImportItem[];
  skippedEntries: SkippedEntry[];
  conflictCount: number;
};

/** Ignores ids and the numeric suffix that an earlier import can have added to the keyword. */
function getContentSignature({
  title,
  keyword = '',
  body,
  blanks,
  shareTypes,
  isAction,
  desktopAction,
}: TemplateDraft): string {
  const baseKeyword = keyword.replace(/\d{1,20}$/, '');
  return JSON.stringify(
    [title, baseKeyword, body, blanks, shareTypes, isAction, desktopAction],
    BLANK_FIELDS,
  );
}

/** Separates the entries whose content `library` already has. */
function matchStoredContent(templates: ImportedTemplate[], library: Template[]) {
  const libraryTitles = new Set(library.map(({title}) => title));
  const libraryBySignature = new Map(
    library.map(template => [getContentSignature(template), template]),
  );
  const newTemplates: ImportedTemplate[] = [];
  const matchedTemplates: Template[] = [];
  for (const template of templates) {
    const match =
      libraryTitles.has(template.title) && libraryBySignature.get(getContentSignature(template));
    if (match) {
      matchedTemplates.push(match);
    } else {
      newTemplates.push(template);
    }
  }
  return {newTemplates, matchedTemplates};
}

/** Decides what importing `file` does to `records`, which includes tombstones. */
export function planImport(
  file: ParsedTemplateFile,
  records: ReadonlyMap<string, Template>,
  conflictPolicy: ConflictPolicy,
): ImportPlan {
  const library = [...records.values()].filter(template => !template.deleted);
  const libraryByKeyword = new Map(
    library.map(template => [normalizeKeyword(template.keyword ?? ''), template]),
  );
  const {newTemplates, matchedTemplates} = matchStoredContent(file.templates, library);
  const allocateKeyword = createKeywordAllocator([...library, ...newTemplates]);
  /** Stored templates that already correspond to an entry, so no other entry can replace them. */
  const claimedIds = new Set(matchedTemplates.map(({id}) => id));
  let conflictCount = 0;

  function claimReplacedTemplate(
    entry: TemplateFileEntry,
    keywordOwner?: Template,
  ): Template | undefined {
    const record = isTemplateRecord(entry) ? records.get(entry.id) : undefined;
    const candidate = record && !record.deleted ? record : keywordOwner;
    if (!candidate || claimedIds.has(candidate.id)) {
      return undefined;
    }
    const isNewerRevision =
      isTemplateRecord(entry) && candidate === record && entry.updatedAt > record.updatedAt;
    if (!isNewerRevision) {
      conflictCount++;
      if (conflictPolicy === 'keepBoth') {
        return undefined;
      }
    }
    claimedIds.add(candidate.id);
    return candidate;
  }

  const items = newTemplates.map(({importNotes = [], ...entry}): ImportItem => {
    const notes = [...importNotes];
    const keywordOwner = entry.keyword
      ? libraryByKeyword.get(normalizeKeyword(entry.keyword))
      : undefined;
    const replacedTemplate = claimReplacedTemplate(entry, keywordOwner);
    if (replacedTemplate) {
      notes.push({code: 'replacesTemplate', detail: replacedTemplate.title});
    }
    if (entry.keyword && keywordOwner && keywordOwner !== replacedTemplate) {
      notes.push({code: 'keywordInUse', detail: entry.keyword});
      entry.keyword = allocateKeyword(entry.keyword);
    }
    return {entry, notes, replacedTemplate};
  });

  const storedEntries = matchedTemplates.map(({title}): SkippedEntry => ({
    name: title,
    reason: 'alreadyInLibrary',
  }));
  return {items, skippedEntries: [...file.skippedEntries, ...storedEntries], conflictCount};
}
