import {
  toTemplateDraft,
  validateTemplate,
  type ShareType,
  type Template,
  type TemplateDraft,
} from '@keychime/protocol';
import {useCallback, useRef, useState} from 'react';
import {
  addTemplates,
  editTemplate,
  selectTemplate,
  selectUsedKeywords,
} from '../../../entities/template';
import {useAppDispatch, useAppSelector} from '../../../shared/lib';
import {getSelectionAfterInsertion, insertToken, type TextSelection} from './draftEdits';
import {addSharedBlank} from './sharedBlanks';

const EMPTY_DRAFT: TemplateDraft = {
  title: '',
  body: '',
  blanks: [],
  shareTypes: [],
  isAction: false,
};

function createInitialDraft(template?: Template, shareType?: ShareType): TemplateDraft {
  if (template) {
    return toTemplateDraft(template);
  }
  return shareType
    ? addSharedBlank({...EMPTY_DRAFT, shareTypes: [shareType]}, shareType)
    : EMPTY_DRAFT;
}

/** Returns `draft` as it is stored. The fixed key order makes two results comparable as JSON. */
function normalizeDraft({
  title,
  keyword,
  body,
  blanks,
  shareTypes,
  isAction,
  desktopAction,
}: TemplateDraft): TemplateDraft {
  return {
    title: title.trim(),
    keyword: keyword?.trim() || undefined,
    body,
    blanks,
    shareTypes,
    isAction,
    desktopAction: isAction ? desktopAction?.trim() : undefined,
  };
}

export function useTemplateForm(templateId?: string, shareType?: ShareType) {
  const dispatch = useAppDispatch();
  const storedTemplate = useAppSelector(state =>
    templateId ? selectTemplate(state, templateId) : undefined,
  );
  const usedKeywords = useAppSelector(state => selectUsedKeywords(state, templateId));
  // A sync can change `storedTemplate` while the form is open.
  const [baseTemplate] = useState(storedTemplate);
  const [initialDraft] = useState(() => createInitialDraft(baseTemplate, shareType));
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const selectionRef = useRef<TextSelection>(undefined);
  const updateDraft = useCallback(
    (changes: Partial<TemplateDraft>) => setDraft(current => ({...current, ...changes})),
    [],
  );

  const normalizedDraft = normalizeDraft(draft);
  const issues = validateTemplate(normalizedDraft, usedKeywords);
  const hasChanges =
    JSON.stringify(normalizedDraft) !== JSON.stringify(normalizeDraft(initialDraft));

  return {
    draft,
    storedTemplate,
    usedKeywords,
    hasChanges,
    isSaveBlocked: isSubmitted && issues.length > 0,
    /** Until the first save attempt, only unmatched tokens are reported. */
    visibleIssues: issues.filter(issue => isSubmitted || issue.code === 'tokenUnmatched'),
    updateDraft,
    setDraft,
    setBodySelection(selection: TextSelection) {
      selectionRef.current = selection;
    },
    insertTokenAtCursor(key: string) {
      const selection = selectionRef.current;
      // An input reports no selection change when its text is set from code.
      selectionRef.current = selection && getSelectionAfterInsertion(draft, key, selection);
      setDraft(current => insertToken(current, key, selection));
    },
    /** Returns false if the draft is invalid. Rejects if the write fails. */
    async submitForm(): Promise<boolean> {
      setIsSubmitted(true);
      if (issues.length > 0) {
        return false;
      }
      if (!baseTemplate) {
        await dispatch(addTemplates([normalizedDraft]));
      } else if (hasChanges || !storedTemplate) {
        await dispatch(editTemplate(baseTemplate, normalizedDraft));
      }
      setIsSubmitted(false);
      return true;
    },
  };
}

export type TemplateForm = ReturnType<typeof useTemplateForm>;
