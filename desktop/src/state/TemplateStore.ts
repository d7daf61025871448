import {randomUUID} from 'node:crypto';
import {
  createTemplate,
  createTombstone,
  reviseTemplate,
  type RevisionContext,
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
import type {TemplateHistory} from './TemplateHistory';

export class TemplateStore implements TemplateLibrary {
  constructor(
    private readonly table: RecordTable<Template>,
    readonly history: TemplateHistory,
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
    this.applyChanges(computeChanges(id => this.table.getRecord(id)));
  }

  /** Creates a template, or replaces the content of the one with `templateId`. */
  saveTemplate(draft: TemplateDraft, templateId?: string): Template {
    const context = this.createContext();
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

  /** Like a merge, this accepts a keyword that is in use, and keeps the content that it replaces. */
  restoreVersion(version: Template): void {
    const replacedTemplate = this.getTemplate(version.id);
    const template = reviseTemplate(replacedTemplate, version, this.createContext());
    this.applyChanges([{template, replacedTemplate}]);
  }

  importTemplates(entries: TemplateFileEntry[]): ImportOutcome[] {
    const {templates, outcomes} = planImport(entries, this.listTemplates(), this.createContext());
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

  private createContext(): RevisionContext {
    return {now: this.getNow(), createId: randomUUID};
  }

  private applyChanges(changes: TemplateChange[]): void {
    this.history.addVersions(changes);
    this.putTemplates(changes.map(change => change.template));
  }

  private putTemplates(templates: Template[]): void {
    this.table.putRecords(templates.map(template => [template.id, template]));
    const tombstones = templates.filter(template => template.deleted);
    this.history.deleteVersions(new Set(tombstones.map(({id}) => id)));
  }
}
