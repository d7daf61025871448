import {
  createTemplate,
  findUnusedKeyword,
  normalizeKeyword,
  toTemplateDraft,
  type RevisionContext,
  type Template,
  type TemplateDraft,
} from '@keychime/protocol';
import {getTemplateProblems, getUsedKeywords} from './getTemplateProblems';

export type ImportOutcome = {title: string; isImported: boolean; notes: string[]};

/** Leaves the keyword out, because an earlier import of the same draft may have renamed it. */
function getContentKey(draft: TemplateDraft): string {
  return JSON.stringify(toTemplateDraft({...draft, keyword: undefined}));
}

function getImportNotes(draft: TemplateDraft, {keyword}: Template): string[] {
  return [
    ...(keyword === draft.keyword ? [] : [`${draft.keyword} is in use, so it has ${keyword}.`]),
    ...(draft.isAction ? [`It runs the action "${draft.desktopAction}".`] : []),
  ];
}

/** Skips duplicates and invalid drafts, and renames keywords that are in use. */
export function planImport(
  drafts: TemplateDraft[],
  liveTemplates: Template[],
  context: RevisionContext,
): {templates: Template[]; outcomes: ImportOutcome[]} {
  const usedKeywords = getUsedKeywords(liveTemplates);
  const contentKeys = new Set(liveTemplates.map(getContentKey));
  const templates: Template[] = [];
  const outcomes: ImportOutcome[] = [];

  for (const draft of drafts) {
    const keyword = draft.keyword && findUnusedKeyword(draft.keyword, usedKeywords);
    const template = createTemplate({...draft, keyword}, context);
    const contentKey = getContentKey(draft);
    const problems = contentKeys.has(contentKey)
      ? ['You already have this template.']
      : getTemplateProblems(template, usedKeywords);
    if (problems.length > 0) {
      outcomes.push({title: draft.title, isImported: false, notes: problems});
      continue;
    }
    templates.push(template);
    outcomes.push({title: draft.title, isImported: true, notes: getImportNotes(draft, template)});
    contentKeys.add(contentKey);
    if (keyword) {
      usedKeywords.add(normalizeKeyword(keyword));
    }
  }
  return {templates, outcomes};
}
