import {randomUUID} from 'node:crypto';
import {
  createTemplate,
  createTombstone,
  reviseTemplate,
  type Template,
  type TemplateChange,
  type TemplateDraft,
  type TemplateFileEntry,
  type TemplateLibrary,
  type TemplateLookup,
} from '@keychime/protocol';
import {UserError} from '../errors';
import {getTemplateProblems, getUsedKeywords} from '../templates/getTemplateProblems';
import {planImport, type ImportOutcome} from '../templates/planImport';
import type {RecordTable} from './RecordTable';

export class TemplateStore implements TemplateLibrary {
  constructor(
    private readonly table: RecordTable<Template>,
    private readonly getNow: () => number,
  ) {}

  listTemplates(): Template[] {
    return this.table.listRecords();
  }

  listLiveTemplates(): Template[] {
    return this.listTemplates().filter(template => !template.deleted);
  }

  async updateTemplates(
    computeChanges: (getTemplate: TemplateLookup) => TemplateChange[],
  ): Promise<void> {
    const changes = computeChanges(id => this.table.getRecord(id));
    this.putTemplates(changes.map(change => change.template));
  }

  /** Creates a template, or replaces the content of the one with `templateId`. */
  saveTemplate(draft: TemplateDraft, templateId?: string): Template {
    const context = {now: this.getNow(), createId: randomUUID};
    const template = templateId
      ? reviseTemplate(this.getTemplate(templateId), draft, context)
      : createTemplate(draft, context);
    const otherTemplates = this.listLiveTemplates().filter(({id}) => id !== template.id);
    const problems = getTemplateProblems(template, getUsedKeywords(otherTemplates));
    if (problems.length > 0) {
      throw new UserError(problems.join('\n'));
    }
    this.putTemplates([template]);
    return template;
  }

  importTemplates(entries: TemplateFileEntry[]): ImportOutcome[] {
    const context = {now: this.getNow(), createId: randomUUID};
    const {templates, outcomes} = planImport(entries, this.listTemplates(), context);
    this.putTemplates(templates);
    return outcomes;
  }

  deleteTemplate(templateId: string): void {
    this.putTemplates([createTombstone(this.getTemplate(templateId), this.getNow())]);
  }

  private getTemplate(templateId: string): Template {
    const template = this.table.getRecord(templateId);
    if (!template) {
      throw new UserError(`There is no template with the id ${templateId}.`);
    }
    return template;
  }

  private putTemplates(templates: Template[]): void {
    this.table.putRecords(templates.map(template => [template.id, template]));
  }
}
