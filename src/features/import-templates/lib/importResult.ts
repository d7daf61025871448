import type {TemplateFileEntry} from '@keychime/protocol';

/** A difference between an entry and its template. `detail` is the macro, keyword or title. */
export type ImportNote = {
  code:
    | 'manualBlank'
    | 'macroRemoved'
    | 'cursorRemoved'
    | 'keptAsText'
    | 'optionIgnored'
    | 'keyPressAsText'
    | 'randomAsChoice'
    | 'sectionAlwaysIncluded'
    | 'extraKeywordsRemoved'
    | 'keywordRepeated'
    | 'keywordInUse'
    | 'replacesTemplate';
  detail: string;
};

export type SkipReason =
  | 'script'
  | 'regexTrigger'
  | 'richContent'
  | 'externalFile'
  | 'emptyBody'
  | 'bodyTooLong'
  | 'nestingTooDeep'
  | 'extraColumns'
  | 'invalidEntry'
  | 'duplicateEntry'
  | 'alreadyInLibrary';

/** `name` is the entry's title or keyword, or `#` and its one-based position. */
export type SkippedEntry = {name: string; reason: SkipReason};

export type ImportedTemplate = TemplateFileEntry & {importNotes?: ImportNote[]};

export type ParsedTemplateFile = {templates: ImportedTemplate[]; skippedEntries: SkippedEntry[]};

/** Aborts the conversion of one entry. */
export class SkippedEntryError extends Error {
  readonly reason: SkipReason;

  constructor(reason: SkipReason) {
    super(`The entry cannot be imported: ${reason}.`);
    this.reason = reason;
  }
}
