import {
  createTemplate,
  findUnusedKeyword,
  isTemplateRecord,
  mergeTemplate,
  normalizeKeyword,
  reviseTemplate,
  toTemplateDraft,
  type RevisionContext,
  type Template,
  type TemplateDraft,
  type TemplateFileEntry,
} from '@keychime/protocol';
import {getTemplateProblems, getUsedKeywords} from './getTemplateProblems';

export type ImportOutcome = {title: string; isImported: boolean; notes: string[]};

/** Leaves the keyword out, because an earlier import of the same draft may have renamed it. */
function getContentKey(draft: TemplateDraft): string {
  return JSON.stringify(toTemplateDraft({...draft, keyword: undefined}));
}

function getImportNotes(entry: TemplateDraft, {keyword}: Template): string[] {
  return [
    ...(keyword === entry.keyword ? [] : [`${entry.keyword} is in use, so it has ${keyword}.`]),
    ...(entry.isAction ? [`It runs the action "${entry.desktopAction}".`] : []),
  ];
}

/** Returns undefined if `stored` is live and at least as new as `record`. */
function restoreRecord(stored: Template, record: Template, context: RevisionContext) {
  return stored.deleted
    ? reviseTemplate(stored, record, context)
    : mergeTemplate(stored, record)?.template;
}

/**
 * Skips duplicates and invalid entries, and renames keywords that are in use. An exported record
 * keeps its id and timestamps, so that a sync with the phone that exported it adds no second copy.
 */
export function planImport(
  entries: TemplateFileEntry[],
  storedTemplates: Template[],
  context: RevisionContext,
): {templates: Template[]; outcomes: ImportOutcome[]} {
  const templatesById = new Map(storedTemplates.map(template => [template.id, template]));
  const liveTemplates = storedTemplates.filter(template => !template.deleted);
  const usedKeywords = getUsedKeywords(liveTemplates);
  const contentKeys = new Set(liveTemplates.map(getContentKey));
  const templates: Template[] = [];

  function createRecord(entry: TemplateFileEntry): Template | undefined {
    if (contentKeys.has(getContentKey(entry))) {
      return undefined;
    }
    return isTemplateRecord(entry) ? entry : createTemplate(entry, context);
  }

  function resolveKeyword(template: Template, stored: Template | undefined): Template {
    if (!template.keyword || template.keyword === stored?.keyword) {
      return template;
    }
    const keyword = findUnusedKeyword(template.keyword, usedKeywords);
    usedKeywords.add(normalizeKeyword(keyword));
    // The smallest increment is newer than the exported record, and older than any later edit.
    return keyword === template.keyword
      ? template
      : {...template, keyword, updatedAt: template.updatedAt + 1};
  }

  function importEntry(entry: TemplateFileEntry): ImportOutcome {
    const {title} = entry;
    const stored = isTemplateRecord(entry) ? templatesById.get(entry.id) : undefined;
    const record =
      stored && isTemplateRecord(entry)
        ? restoreRecord(stored, entry, context)
        : createRecord(entry);
    if (!record) {
      return {title, isImported: false, notes: ['You already have this template.']};
    }
    const problems = getTemplateProblems(record, new Set());
    if (problems.length > 0) {
      return {title, isImported: false, notes: problems};
    }
    const template = resolveKeyword({...record, deleted: false}, stored);
    templates.push(template);
    templatesById.set(template.id, template);
    return {title, isImported: true, notes: getImportNotes(record, template)};
  }

  const outcomes = entries.map(importEntry);
  return {templates, outcomes};
}
