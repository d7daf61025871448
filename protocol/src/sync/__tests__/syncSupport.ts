import {answerSyncRequest, syncLibrary, syncParamsSchema, syncResultSchema} from '..';
import type {SendSyncRequest, TemplateLibrary} from '..';
import {createTemplate, reviseTemplate, type Template, type TemplateDraft} from '../../template';

function createDraft(body: string): TemplateDraft {
  return {title: 'Title', body, blanks: [], shareTypes: [], isAction: false};
}

export function createRecord(id: string, body = 'Original', now = 1000): Template {
  return createTemplate(createDraft(body), {now, createId: () => id});
}

export function editBody(template: Template, body: string, now: number): Template {
  return reviseTemplate(template, createDraft(body), {now, createId: () => 'blank'});
}

/** Returns a transport to `desktop` that serializes and validates both messages. */
export function createTransport(desktop: TemplateLibrary): SendSyncRequest {
  const copyAsJson = (message: object) => JSON.parse(JSON.stringify(message));
  return async params => {
    const result = await answerSyncRequest(desktop, syncParamsSchema.parse(copyAsJson(params)));
    return syncResultSchema.parse(copyAsJson(result));
  };
}

export function syncPair(phone: TemplateLibrary, desktop: TemplateLibrary) {
  return syncLibrary(phone, createTransport(desktop));
}

export function listSortedTemplates(library: TemplateLibrary): Template[] {
  return [...library.listTemplates()].sort((left, right) => (left.id < right.id ? -1 : 1));
}
