import {
  createTemplate,
  type BlankDraft,
  type Template,
  type TemplateDraft,
} from '@keychime/protocol';
import type {SnapshotInput} from '../model/buildTemplateSnapshot';

export function createBlank(key: string, fields: Partial<BlankDraft> = {}): BlankDraft {
  return {key, label: '', type: 'text', source: 'none', required: false, ...fields};
}

export function createDraft(fields: Partial<TemplateDraft> = {}): TemplateDraft {
  return {title: 'Title', body: 'Body', blanks: [], shareTypes: [], isAction: false, ...fields};
}

export function createStoredTemplate(id: string, fields: Partial<TemplateDraft>): Template {
  return createTemplate(createDraft(fields), {now: 0, createId: () => id});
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
