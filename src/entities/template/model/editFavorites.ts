import {reviseFavorite} from '@keychime/protocol';
import type {AppThunk} from '../../../shared/lib';
import {selectFavorites, selectTemplate} from './templateSelectors';
import {updateTemplates} from './templateStorage';

/** A new favourite goes after the existing ones. */
export const setFavorite =
  (templateId: string, isFavorite: boolean): AppThunk =>
  (dispatch, getState, {clock}) =>
    dispatch(
      updateTemplates(() => {
        const template = selectTemplate(getState(), templateId);
        const lastFavOrder = selectFavorites(getState()).at(-1)?.favOrder ?? -1;
        const favOrder = isFavorite ? lastFavOrder + 1 : undefined;
        return template ? [{template: reviseFavorite(template, favOrder, clock.getNow())}] : [];
      }),
    );

/** Moves a favourite to `targetIndex` and rewrites every `favOrder` as 0..n. */
export const moveFavorite =
  (templateId: string, targetIndex: number): AppThunk =>
  (dispatch, getState, {clock}) =>
    dispatch(
      updateTemplates(() => {
        const favorites = selectFavorites(getState());
        const reordered = favorites.filter(({id}) => id !== templateId);
        reordered.splice(targetIndex, 0, ...favorites.filter(({id}) => id === templateId));
        return reordered.map((template, index) => ({
          template: reviseFavorite(template, index, clock.getNow()),
        }));
      }),
    );
