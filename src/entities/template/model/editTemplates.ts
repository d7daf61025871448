import {
  createTemplate,
  createTombstone,
  findUnusedKeyword,
  normalizeKeyword,
  reviseTemplate,
  toTemplateDraft,
  type Template,
  type TemplateDraft,
} from '@keychime/protocol';
import {createId, type AppThunk} from '../../../shared/lib';
import {selectTemplate, selectUsedKeywords} from './templateSelectors';
import {updateTemplates} from './templateStorage';

function assignUnusedKeyword(
  draft: TemplateDraft,
  usedKeywords: ReadonlySet<string>,
): TemplateDraft {
  return {
    ...toTemplateDraft(draft),
    keyword: draft.keyword && findUnusedKeyword(draft.keyword, usedKeywords),
  };
}

/** Adds all of `drafts` or none. A keyword that is in use gets a numeric suffix. */
export const addTemplates =
  (drafts: TemplateDraft[]): AppThunk =>
  (dispatch, getState, {clock}) =>
    dispatch(
      updateTemplates(() => {
        const context = {now: clock.getNow(), createId};
        const usedKeywords = new Set(selectUsedKeywords(getState()));
        return drafts.map(draft => {
          const template = createTemplate(assignUnusedKeyword(draft, usedKeywords), context);
          usedKeywords.add(normalizeKeyword(template.keyword ?? ''));
          return {template};
        });
      }),
    );

/**
 * Replaces the content of `baseTemplate`, the version from which the edit started. A version that a
 * sync stored in the meantime remains restorable.
 */
export const editTemplate =
  (baseTemplate: Template, draft: TemplateDraft): AppThunk =>
  (dispatch, _getState, {clock}) =>
    dispatch(
      updateTemplates(getRecord => {
        const record = getRecord(baseTemplate.id) ?? baseTemplate;
        return [
          {
            template: reviseTemplate(record, toTemplateDraft(draft), {
              now: clock.getNow(),
              createId,
            }),
            replacedTemplate: record.updatedAt === baseTemplate.updatedAt ? undefined : record,
          },
        ];
      }),
    );

export const deleteTemplate =
  (templateId: string): AppThunk =>
  (dispatch, getState, {clock}) =>
    dispatch(
      updateTemplates(() => {
        const template = selectTemplate(getState(), templateId);
        return template ? [{template: createTombstone(template, clock.getNow())}] : [];
      }),
    );

/** Makes a template live again with the content of `deletedVersion`. */
export const restoreTemplate =
  (deletedVersion: Template): AppThunk =>
  (dispatch, getState, {clock}) =>
    dispatch(
      updateTemplates(getRecord => {
        const tombstone = getRecord(deletedVersion.id);
        const draft = assignUnusedKeyword(deletedVersion, selectUsedKeywords(getState()));
        return tombstone?.deleted
          ? [{template: reviseTemplate(tombstone, draft, {now: clock.getNow(), createId})}]
          : [];
      }),
    );
