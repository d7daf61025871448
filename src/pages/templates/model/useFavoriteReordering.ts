import type {Template} from '@keychime/protocol';
import {useState} from 'react';
import {reorderItems, type ReorderableListReorderEvent} from 'react-native-reorderable-list';
import {moveFavorite, selectFavorites, selectTemplates} from '../../../entities/template';
import {useAppDispatch, useAppSelector} from '../../../shared/lib';
import {useErrorReporting} from '../../../shared/ui';

/** Keeps a dropped row in its new position while the order is being written. */
export function useFavoriteReordering() {
  const dispatch = useAppDispatch();
  const runOperation = useErrorReporting();
  const storedTemplates = useAppSelector(selectTemplates);
  const favoriteCount = useAppSelector(state => selectFavorites(state).length);
  const [pendingTemplates, setPendingTemplates] = useState<Template[]>();
  const templates = pendingTemplates ?? storedTemplates;

  async function reorderFavorites({from, to}: ReorderableListReorderEvent) {
    const template = templates[from];
    const targetIndex = Math.min(to, favoriteCount - 1);
    if (template) {
      setPendingTemplates(reorderItems(templates, from, targetIndex));
      await runOperation(() => dispatch(moveFavorite(template.id, targetIndex)));
      setPendingTemplates(undefined);
    }
  }

  return {templates, favoriteCount, reorderFavorites};
}
