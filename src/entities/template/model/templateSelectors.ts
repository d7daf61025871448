import {normalizeKeyword, type Template} from '@keychime/protocol';
import {createSelector} from '@reduxjs/toolkit';
import {createTemplateSearch} from './searchTemplates';
import {sortTemplates} from './sortTemplates';

const NO_VERSIONS: Template[] = [];

/** Returns every record by id, tombstones included. The map changes identity on each write. */
export const selectTemplateRecords = (state: RootState) => state.templates.records;

/** Returns undefined for an unknown or deleted template. */
export function selectTemplate(state: RootState, templateId: string): Template | undefined {
  const record = selectTemplateRecords(state).get(templateId);
  return record?.deleted ? undefined : record;
}

/** Returns the live templates in display order: favourites, then A to Z. */
export const selectTemplates = createSelector(selectTemplateRecords, records =>
  sortTemplates([...records.values()].filter(template => !template.deleted)),
);

export const selectTemplateSearch = createSelector(selectTemplates, createTemplateSearch);

export const selectFavorites = createSelector(selectTemplates, templates =>
  templates.filter(template => template.isFavorite),
);

/** Returns the number of live templates for each normalized keyword. A sync can make it exceed 1. */
const selectKeywordCounts = createSelector(selectTemplates, templates => {
  const counts = new Map<string, number>();
  for (const {keyword} of templates) {
    if (keyword) {
      const normalizedKeyword = normalizeKeyword(keyword);
      counts.set(normalizedKeyword, (counts.get(normalizedKeyword) ?? 0) + 1);
    }
  }
  return counts;
});

export function selectHasKeywordConflict(state: RootState, {keyword}: Template): boolean {
  return (selectKeywordCounts(state).get(normalizeKeyword(keyword ?? '')) ?? 0) > 1;
}

/** Returns the normalized keywords of all live templates except `excludedId`. */
export const selectUsedKeywords = createSelector(
  [selectTemplates, (_state: RootState, excludedId?: string) => excludedId],
  (templates, excludedId): ReadonlySet<string> =>
    new Set(
      templates.flatMap(({id, keyword}) =>
        keyword && id !== excludedId ? normalizeKeyword(keyword) : [],
      ),
    ),
);

/** Returns the restorable templates, most recently deleted first. */
export const selectRecentlyDeleted = createSelector(
  [selectTemplateRecords, (state: RootState) => state.templates.deletedTemplates],
  (records, deletedTemplates) =>
    [...deletedTemplates.values()]
      .filter(({template}) => records.get(template.id)?.deleted)
      .sort((left, right) => right.deletedAt - left.deletedAt),
);

export function selectReplacedVersions(state: RootState, templateId: string): Template[] {
  return state.templates.histories.get(templateId)?.versions ?? NO_VERSIONS;
}
