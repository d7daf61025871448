import type {Template} from '@keychime/protocol';
import {createSelector} from '@reduxjs/toolkit';
import {selectTemplates} from '../../../entities/template';

function canReceiveSharedText({blanks, shareTypes}: Template): boolean {
  return (
    shareTypes.includes('text') &&
    blanks.some(({source, type}) => source === 'shared' && type !== 'photo')
  );
}

/**
 * Excludes acting templates, which would send event data to a desktop. Templates that can take the
 * event title come first.
 */
export const selectMessageTemplates = createSelector(selectTemplates, templates =>
  templates
    .filter(({isAction}) => !isAction)
    .sort(
      (left, right) => Number(canReceiveSharedText(right)) - Number(canReceiveSharedText(left)),
    ),
);
