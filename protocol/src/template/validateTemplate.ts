import {getTokenKeys} from './templateBody';
import {isValidKeyword, normalizeKeyword} from './templateKeyword';
import {MAX_BODY_LENGTH, MAX_TITLE_LENGTH, type TemplateDraft} from './templateSchema';

export type TemplateIssue =
  | {
      code:
        | 'titleMissing'
        | 'titleTooLong'
        | 'keywordInvalid'
        | 'keywordInUse'
        | 'bodyMissing'
        | 'bodyTooLong'
        | 'actionMissing';
    }
  | {code: 'tokenUnmatched' | 'blankUnused' | 'blankDuplicated' | 'optionsMissing'; key: string};

function validateFields(draft: TemplateDraft, usedKeywords: ReadonlySet<string>): TemplateIssue[] {
  const issues: TemplateIssue[] = [];
  if (!draft.title.trim()) {
    issues.push({code: 'titleMissing'});
  } else if (draft.title.length > MAX_TITLE_LENGTH) {
    issues.push({code: 'titleTooLong'});
  }
  if (draft.keyword && !isValidKeyword(draft.keyword)) {
    issues.push({code: 'keywordInvalid'});
  } else if (draft.keyword && usedKeywords.has(normalizeKeyword(draft.keyword))) {
    issues.push({code: 'keywordInUse'});
  }
  if (!draft.body) {
    issues.push({code: 'bodyMissing'});
  } else if (draft.body.length > MAX_BODY_LENGTH) {
    issues.push({code: 'bodyTooLong'});
  }
  if (draft.isAction && !draft.desktopAction) {
    issues.push({code: 'actionMissing'});
  }
  return issues;
}

function validateBlanks({body, blanks}: TemplateDraft): TemplateIssue[] {
  const issues: TemplateIssue[] = [];
  const tokenKeys = new Set(getTokenKeys(body));
  const blankKeys = new Set<string>();
  for (const {key, type, options} of blanks) {
    if (blankKeys.has(key)) {
      issues.push({code: 'blankDuplicated', key});
    } else if (!tokenKeys.has(key)) {
      issues.push({code: 'blankUnused', key});
    } else if (type === 'choice' && !options?.length) {
      issues.push({code: 'optionsMissing', key});
    }
    blankKeys.add(key);
  }
  for (const key of tokenKeys) {
    if (!blankKeys.has(key)) {
      issues.push({code: 'tokenUnmatched', key});
    }
  }
  return issues;
}

/**
 * Returns every reason why `draft` cannot be saved. `usedKeywords` holds the normalized keywords
 * of all other live templates.
 */
export function validateTemplate(
  draft: TemplateDraft,
  usedKeywords: ReadonlySet<string>,
): TemplateIssue[] {
  return [...validateFields(draft, usedKeywords), ...validateBlanks(draft)];
}
