import {templateSchema, type Template} from '../template';

const FAVORITE_KEYS = ['isFavorite', 'favOrder', 'favoriteUpdatedAt'];
const RECORD_KEYS = Object.keys({
  ...templateSchema.shape,
  ...templateSchema.shape.blanks.element.shape,
}).sort();
const CONTENT_KEYS = RECORD_KEYS.filter(key => !FAVORITE_KEYS.includes(key));

/** Returns `template` as JSON with sorted keys, which is the same text on every device. */
export function serializeRecord(template: Template): string {
  return JSON.stringify(template, RECORD_KEYS);
}

/** Like `serializeRecord`, without the favourite state. */
export function serializeContent(template: Template): string {
  return JSON.stringify(template, CONTENT_KEYS);
}
