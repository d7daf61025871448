import {AccessibilityInfo} from 'react-native';
import {moveFavorite, selectFavorites} from '../../../entities/template';
import {t} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../../shared/lib';
import {useErrorReporting, type MenuItem} from '../../../shared/ui';

/** Returns the Move up and Move down actions that apply, as an alternative to dragging. */
export function useFavoriteMoves(templateId: string): MenuItem[] {
  const dispatch = useAppDispatch();
  const runOperation = useErrorReporting();
  const index = useAppSelector(state =>
    selectFavorites(state).findIndex(({id}) => id === templateId),
  );
  const isLast = useAppSelector(state => selectFavorites(state).at(-1)?.id === templateId);

  const moveToIndex = (targetIndex: number) =>
    runOperation(async () => {
      await dispatch(moveFavorite(templateId, targetIndex));
      AccessibilityInfo.announceForAccessibility(t('templates.moved', {position: targetIndex + 1}));
    });

  const moves: MenuItem[] = [];
  if (index > 0) {
    moves.push({
      icon: 'arrow-up',
      label: t('templates.menu.moveUp'),
      onPress: () => moveToIndex(index - 1),
    });
  }
  if (index >= 0 && !isLast) {
    moves.push({
      icon: 'arrow-down',
      label: t('templates.menu.moveDown'),
      onPress: () => moveToIndex(index + 1),
    });
  }
  return moves;
}
