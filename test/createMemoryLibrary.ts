import type {Template, TemplateChange, TemplateLookup} from '@keychime/protocol';

export type MemoryLibrary = ReturnType<typeof createMemoryLibrary>;

/** Returns a `TemplateLibrary` in memory that also records the replaced versions. */
export function createMemoryLibrary(initialTemplates: Template[] = []) {
  const records = new Map(initialTemplates.map(template => [template.id, template]));
  const replacedTemplates: Template[] = [];

  return {
    replacedTemplates,
    listTemplates: () => [...records.values()],
    getTemplate: (templateId: string) => records.get(templateId),
    putTemplate(template: Template) {
      records.set(template.id, template);
    },
    async updateTemplates(computeChanges: (getTemplate: TemplateLookup) => TemplateChange[]) {
      for (const {template, replacedTemplate} of computeChanges(id => records.get(id))) {
        records.set(template.id, template);
        if (replacedTemplate) {
          replacedTemplates.push(replacedTemplate);
        }
      }
    },
  };
}
