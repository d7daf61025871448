import {createTemplate, type Template, type TemplateDraft} from '@keychime/protocol';
import {buildDraft} from '../../../../test/templateBuilders';
import type {SnapshotInput} from '../model/buildTemplateSnapshot';

export function createStoredTemplate(id: string, fields: Partial<TemplateDraft>): Template {
  return createTemplate(buildDraft(fields), {now: 0, createId: () => id});
}

export function createInput(fields: Partial<SnapshotInput>): SnapshotInput {
  return {
    templates: [],
    cachedValues: [],
    pasteReadyResult: null,
    userName: 'Sam',
    themeName: 'automatic',
    locale: 'en-GB',
    ...fields,
  };
}
