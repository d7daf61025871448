import {templateDraftSchema, type Template, type TemplateDraft} from './templateSchema';

export type RevisionContext = {now: number; createId: () => string};

/** Keeps a revision newer than its predecessor when the local clock is behind. */
function getNextTimestamp(previousTimestamp: number, now: number): number {
  return Math.max(now, previousTimestamp + 1);
}

/** Returns the user-written fields of `template`, without ids and sync metadata. */
export function toTemplateDraft(template: TemplateDraft): TemplateDraft {
  return templateDraftSchema.parse(template);
}

export function createTemplate(draft: TemplateDraft, {now, createId}: RevisionContext): Template {
  const id = createId();
  return {
    ...draft,
    id,
    blanks: draft.blanks.map(blank => ({...blank, id: createId(), templateId: id})),
    isFavorite: false,
    favoriteUpdatedAt: 0,
    updatedAt: now,
    syncVersion: 1,
    deleted: false,
  };
}

/** Replaces the content of `template` with `draft`. A tombstone becomes a live template again. */
export function reviseTemplate(
  template: Template,
  draft: TemplateDraft,
  {now, createId}: RevisionContext,
): Template {
  const blankIdsByKey = new Map(template.blanks.map(blank => [blank.key, blank.id]));
  return {
    ...draft,
    id: template.id,
    blanks: draft.blanks.map(blank => ({
      ...blank,
      id: blankIdsByKey.get(blank.key) ?? createId(),
      templateId: template.id,
    })),
    isFavorite: template.isFavorite,
    favOrder: template.favOrder,
    favoriteUpdatedAt: template.favoriteUpdatedAt,
    updatedAt: getNextTimestamp(template.updatedAt, now),
    syncVersion: template.syncVersion + 1,
    deleted: false,
  };
}

export function createTombstone(template: Template, now: number): Template {
  return {
    ...template,
    keyword: undefined,
    body: '',
    blanks: [],
    shareTypes: [],
    isAction: false,
    desktopAction: undefined,
    updatedAt: getNextTimestamp(template.updatedAt, now),
    syncVersion: template.syncVersion + 1,
    deleted: true,
  };
}

/** Sets the favourite position. An undefined `favOrder` removes the template from favourites. */
export function reviseFavorite(
  template: Template,
  favOrder: number | undefined,
  now: number,
): Template {
  return {
    ...template,
    isFavorite: favOrder !== undefined,
    favOrder,
    favoriteUpdatedAt: getNextTimestamp(template.favoriteUpdatedAt, now),
  };
}
