import {getTokenKeys, type BlankDraft, type TemplateDraft} from '@keychime/protocol';

export function buildBlank(key: string, fields: Partial<BlankDraft> = {}): BlankDraft {
  return {key, label: '', type: 'text', source: 'none', required: true, ...fields};
}

/** Unless `fields` has blanks, each token of the body gets a required text blank. */
export function buildDraft(fields: Partial<TemplateDraft> = {}): TemplateDraft {
  const body = fields.body ?? 'Hello';
  const blanks = getTokenKeys(body).map(key => buildBlank(key));
  return {title: 'Greeting', body, blanks, shareTypes: [], isAction: false, ...fields};
}
