import {toTemplateDraft, type Template, type TemplateChange} from '@keychime/protocol';
import type {RecordTable} from './RecordTable';

const MAX_VERSION_COUNT = 5;

function isSameDraft(left: Template, right: Template): boolean {
  return JSON.stringify(toTemplateDraft(left)) === JSON.stringify(toTemplateDraft(right));
}

/** The versions that a sync replaced, by template id. Each can be the only copy of an edit. */
export class TemplateHistory {
  constructor(private readonly table: RecordTable<Template[]>) {}

  /** Returns the most recently replaced version first. */
  listVersions(templateId: string): Template[] {
    return this.table.getRecord(templateId) ?? [];
  }

  addVersions(changes: TemplateChange[]): void {
    const versions = changes.flatMap(({template, replacedTemplate}) =>
      replacedTemplate && !replacedTemplate.deleted && !isSameDraft(replacedTemplate, template)
        ? replacedTemplate
        : [],
    );
    this.table.putRecords(
      versions.map(version => [
        version.id,
        [version, ...this.listVersions(version.id)].slice(0, MAX_VERSION_COUNT),
      ]),
    );
  }

  deleteVersions(templateIds: Set<string>): void {
    this.table.deleteRecords(versions => versions.some(({id}) => templateIds.has(id)));
  }
}
