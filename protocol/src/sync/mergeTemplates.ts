import type {Template} from '../template';
import {serializeContent} from './canonicalTemplate';

export type TemplateChange = {
  /** The record to store. */
  template: Template;
  /** The stored record whose content lost the merge. Absent for a new id or a favourite change. */
  replacedTemplate?: Template;
};

export type TemplateLookup = (templateId: string) => Template | undefined;

function hasNewerContent(candidate: Template, stored: Template): boolean {
  return candidate.updatedAt === stored.updatedAt
    ? serializeContent(candidate) > serializeContent(stored)
    : candidate.updatedAt > stored.updatedAt;
}

function hasNewerFavorite(candidate: Template, stored: Template): boolean {
  const difference =
    candidate.favoriteUpdatedAt - stored.favoriteUpdatedAt ||
    Number(candidate.isFavorite) - Number(stored.isFavorite) ||
    (candidate.favOrder ?? -1) - (stored.favOrder ?? -1);
  return difference > 0;
}

/**
 * Merges `received` into the `stored` record with the same id; undefined means no change. Content
 * and favourite state are two last-writer-wins registers, so the order of merges is irrelevant.
 */
export function mergeTemplate(
  stored: Template | undefined,
  received: Template,
): TemplateChange | undefined {
  if (!stored) {
    return {template: received};
  }
  const isContentNewer = hasNewerContent(received, stored);
  const isFavoriteNewer = hasNewerFavorite(received, stored);
  if (!isContentNewer && !isFavoriteNewer) {
    return undefined;
  }
  const {isFavorite, favOrder, favoriteUpdatedAt} = isFavoriteNewer ? received : stored;
  return {
    template: {...(isContentNewer ? received : stored), isFavorite, favOrder, favoriteUpdatedAt},
    replacedTemplate: isContentNewer ? stored : undefined,
  };
}
