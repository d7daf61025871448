import {
  findUnusedKeyword,
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
  truncateText,
  type TemplateDraft,
  type TemplateIssue,
} from '@keychime/protocol';
import {t} from '../../../shared/i18n';
import {addBlank, createBlank, insertToken, removeBlank} from './draftEdits';

const SUGGESTED_TITLE_WORD_COUNT = 3;

type IssueFix = {label: string; fixedDraft: TemplateDraft};

function suggestTitle(body: string): string {
  const words = body.replace(/[{}]/g, '').trim().split(/\s+/, SUGGESTED_TITLE_WORD_COUNT);
  return truncateText(words.join(' '), MAX_TITLE_LENGTH) || t('editor.fixes.untitled');
}

/** Returns the one-tap fixes for `issue`, the recommended one first. */
export function getIssueFixes(
  issue: TemplateIssue,
  draft: TemplateDraft,
  usedKeywords: ReadonlySet<string>,
): IssueFix[] {
  const createFix = (label: string, changes: Partial<TemplateDraft>) => ({
    label,
    fixedDraft: {...draft, ...changes},
  });
  const suggestValue = (field: 'title' | 'keyword' | 'body', value: string) =>
    createFix(t('editor.fixes.use', {value}), {[field]: value});

  switch (issue.code) {
    case 'titleMissing':
      return [suggestValue('title', suggestTitle(draft.body))];
    case 'titleTooLong':
      return [
        createFix(t('editor.fixes.shorten'), {title: truncateText(draft.title, MAX_TITLE_LENGTH)}),
      ];
    case 'keywordInvalid':
    case 'keywordInUse': {
      const word = draft.keyword?.replace(/\s/g, '').replace(/^;/, '');
      return [
        word
          ? suggestValue('keyword', findUnusedKeyword(`;${word}`, usedKeywords))
          : createFix(t('editor.fixes.removeKeyword'), {keyword: undefined}),
      ];
    }
    case 'bodyMissing':
      return draft.title.trim() ? [suggestValue('body', draft.title.trim())] : [];
    case 'bodyTooLong':
      return [
        createFix(t('editor.fixes.shorten'), {body: truncateText(draft.body, MAX_BODY_LENGTH)}),
      ];
    case 'actionMissing':
      return [createFix(t('editor.fixes.turnOffAction'), {isAction: false})];
    case 'tokenUnmatched':
      return [
        createFix(
          t('editor.fixes.addBlank', {key: issue.key}),
          addBlank(draft, createBlank(issue.key)),
        ),
      ];
    case 'blankUnused':
      return [
        createFix(t('editor.fixes.insertToken', {key: issue.key}), insertToken(draft, issue.key)),
        createFix(t('editor.fixes.removeBlank', {key: issue.key}), removeBlank(draft, issue.key)),
      ];
    case 'blankDuplicated': {
      const firstBlank = draft.blanks.find(blank => blank.key === issue.key);
      const blanks = draft.blanks.filter(blank => blank === firstBlank || blank.key !== issue.key);
      return [createFix(t('editor.fixes.keepFirstBlank'), {blanks})];
    }
    case 'optionsMissing': {
      const blanks = draft.blanks.map(blank =>
        blank.key === issue.key ? {...blank, type: 'text' as const, options: undefined} : blank,
      );
      return [createFix(t('editor.fixes.makeText'), {blanks})];
    }
  }
}
