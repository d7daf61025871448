import type {Template} from '@keychime/protocol';
import {memo} from 'react';
import {Keyboard, StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {selectDesktops} from '../../../entities/desktop';
import {selectHasKeywordConflict, TemplateSummary} from '../../../entities/template';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {Notice, RowPressable} from '../../../shared/ui';
import {useFavoriteMoves} from '../model/useFavoriteMoves';
import {RunActionButton} from './RunActionButton';
import {DragHandle} from './DragHandle';

type Props = {template: Template; isDraggable?: boolean; onOpenMenu(template: Template): void};

export const TemplateRow = memo(function TemplateRow({template, isDraggable, onOpenMenu}: Props) {
  const navigation = useAppNavigation();
  const hasKeywordConflict = useAppSelector(state => selectHasKeywordConflict(state, template));
  const isRunnable = useAppSelector(state => template.isAction && selectDesktops(state).length > 0);
  const openMenu = () => onOpenMenu(template);
  const actions = [
    {label: t('templates.more'), onPress: openMenu},
    ...useFavoriteMoves(template.id),
  ];

  function openFillSheet() {
    Keyboard.dismiss();
    navigation.navigate('FillSheet', {templateId: template.id});
  }

  function runAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
    actions.find(({label}) => label === nativeEvent.actionName)?.onPress();
  }

  return (
    <View style={styles.row}>
      <RowPressable
        onPress={openFillSheet}
        onLongPress={openMenu}
        accessibilityActions={actions.map(({label}) => ({name: label, label}))}
        onAccessibilityAction={runAccessibilityAction}
        style={styles.summary}>
        <TemplateSummary template={template} showsActionIcon={template.isAction && !isRunnable}>
          {hasKeywordConflict && (
            <Notice icon="warning-box" text={t('templates.keywordConflict')} />
          )}
        </TemplateSummary>
      </RowPressable>
      {isRunnable && <RunActionButton template={template} onFill={openFillSheet} />}
      {isDraggable && (
        <DragHandle label={t('templates.reorder', {title: template.title})} onActivate={openMenu} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  summary: {flex: 1, paddingVertical: spacing.sm + 2},
});
