import {isValidDateFormat, parseTemplateBody, type Blank, type Template} from '@keychime/protocol';
import {
  formatCachedValue,
  getValueQuery,
  MAX_CACHE_AGE_MS,
  type CacheValue,
} from '../../../entities/cached-value';
import {getBlankLabel} from '../../../entities/template';
import {getAppearance, type ThemeName} from '../../../shared/config';
import type {PasteReadyResult} from './pasteReadyResultSlice';

/** TemplateSnapshot.kt and TemplateSnapshot.swift mirror this format and reject another version. */
const SNAPSHOT_VERSION = 1;

export type SnapshotInput = {
  /** In display order. */
  templates: Template[];
  cachedValues: CacheValue[];
  pasteReadyResult: PasteReadyResult | null;
  userName: string;
  themeName: ThemeName;
  locale: string;
};

export type TemplateSnapshot = ReturnType<typeof buildTemplateSnapshot>;

function buildCachedValue(blank: Blank, {cachedValues, locale}: SnapshotInput) {
  const query = getValueQuery(blank);
  const entry = query && cachedValues.find(({key}) => key === query.cacheKey);
  return (
    entry && {
      text: formatCachedValue(entry, blank, locale),
      expiresAt: entry.fetchedAt + MAX_CACHE_AGE_MS,
    }
  );
}

function buildBlank(blank: Blank, input: SnapshotInput) {
  return {
    key: blank.key,
    label: getBlankLabel(blank),
    type: blank.type,
    source: blank.source,
    isRequired: blank.required,
    defaultValue: blank.defaultValue,
    options: blank.options,
    // The native formatters accept only a valid format; without one they use `medium`.
    dateFormat: isValidDateFormat(blank.dateFormat ?? '') ? blank.dateFormat : undefined,
    dayOffset: blank.dayOffset,
    cachedValue: buildCachedValue(blank, input),
  };
}

function buildTemplate(template: Template, input: SnapshotInput) {
  const segments = parseTemplateBody(template.body).map(segment =>
    segment.kind === 'text' ? {text: segment.text} : {key: segment.key},
  );
  const getSegmentIndex = (blank: Blank) => segments.findIndex(({key}) => key === blank.key);
  // The native forms ask for blanks in this order, as the Fill Sheet does.
  const blanks = [...template.blanks].sort((a, b) => getSegmentIndex(a) - getSegmentIndex(b));
  return {
    id: template.id,
    title: template.title,
    keyword: template.keyword || undefined,
    isFavorite: template.isFavorite,
    isAction: template.isAction,
    shareTypes: template.shareTypes,
    segments,
    blanks: blanks.map(blank => buildBlank(blank, input)),
  };
}

/** Returns all that the keyboards, the share extension and the intents need without JavaScript. */
export function buildTemplateSnapshot(input: SnapshotInput) {
  return {
    version: SNAPSHOT_VERSION,
    locale: input.locale,
    userName: input.userName,
    appearance: getAppearance(input.themeName),
    pasteReadyResult: input.pasteReadyResult,
    templates: input.templates.map(template => buildTemplate(template, input)),
  };
}
