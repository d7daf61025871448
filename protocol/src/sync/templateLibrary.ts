import type {Template} from '../template';
import {mergeTemplate, type TemplateChange, type TemplateLookup} from './mergeTemplates';

/** The storage that either side supplies to sync. Records must be treated as immutable. */
export type TemplateLibrary = {
  /** Returns every record, tombstones included. */
  listTemplates(): readonly Template[];
  /**
   * Calls `computeChanges` with the current records and stores its result. No other write may run
   * between that call and the store, or an edit made during a sync would be overwritten.
   */
  updateTemplates(computeChanges: (getTemplate: TemplateLookup) => TemplateChange[]): Promise<void>;
};

/** Merges `receivedTemplates`, whose ids are distinct, and returns the number of changed records. */
export async function mergeIntoLibrary(
  library: TemplateLibrary,
  receivedTemplates: Template[],
): Promise<number> {
  let changes: TemplateChange[] = [];
  if (receivedTemplates.length > 0) {
    await library.updateTemplates(getTemplate => {
      changes = receivedTemplates.flatMap(
        received => mergeTemplate(getTemplate(received.id), received) ?? [],
      );
      return changes;
    });
  }
  return changes.length;
}
