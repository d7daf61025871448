import {
  createTemplate,
  isTemplateRecord,
  reviseFavorite,
  reviseTemplate,
  toTemplateDraft,
  type RevisionContext,
  type Template,
  type TemplateChange,
} from '@keychime/protocol';
import type {ImportItem} from './planImport';

function getNextFavoriteOrder(records: ReadonlyMap<string, Template>): number {
  return [...records.values()]
    .filter(({isFavorite, deleted}) => isFavorite && !deleted)
    .reduce((nextOrder, {favOrder = 0}) => Math.max(nextOrder, favOrder + 1), 0);
}

/** Returns the records to store for `items`. Restored favourites follow the existing ones. */
export function createImportChanges(
  items: ImportItem[],
  records: ReadonlyMap<string, Template>,
  context: RevisionContext,
): TemplateChange[] {
  const firstFavoriteOrder = getNextFavoriteOrder(records);

  function restoreRecord(entry: Template): Template {
    const record = records.get(entry.id);
    const favOrder = entry.isFavorite ? firstFavoriteOrder + (entry.favOrder ?? 0) : undefined;
    if (!record) {
      // With its id and timestamps unchanged, a sync neither duplicates it nor reverts a later edit.
      return {...entry, favOrder};
    }
    const draft = toTemplateDraft(entry);
    return record.deleted
      ? reviseFavorite(reviseTemplate(record, draft, context), favOrder, context.now)
      : createTemplate(draft, context);
  }

  return items.map(({entry, replacedTemplate}) => {
    if (replacedTemplate) {
      return {
        template: reviseTemplate(replacedTemplate, toTemplateDraft(entry), context),
        replacedTemplate,
      };
    }
    return {
      template: isTemplateRecord(entry) ? restoreRecord(entry) : createTemplate(entry, context),
    };
  });
}
