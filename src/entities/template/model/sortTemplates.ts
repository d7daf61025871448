import type {Template} from '@keychime/protocol';
import {foldText} from '../../../shared/lib';

const NUMBER_WIDTH = 10;

function getSortKey({id, title, isFavorite, favOrder = 0}: Template): string {
  const key = isFavorite ? `a${favOrder}` : `b${foldText(title)}`;
  // Padding sorts "Room 9" before "Room 10".
  return `${key.replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'))}\0${id}`;
}

/**
 * Returns favourites by `favOrder`, then the other templates by title; the id breaks ties. It compares
 * precomputed keys because each Intl.Collator comparison is a platform call on Hermes.
 */
export function sortTemplates(templates: Template[]): Template[] {
  return templates
    .map(template => ({template, key: getSortKey(template)}))
    .sort((left, right) => (left.key < right.key ? -1 : 1))
    .map(({template}) => template);
}
