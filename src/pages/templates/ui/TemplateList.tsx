import type {Template} from '@keychime/protocol';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {Notice, SectionLabel} from '../../../shared/ui';
import {useFavoriteReordering} from '../model/useFavoriteReordering';
import {DamagedDataBanner} from './DamagedDataBanner';
import {TEMPLATE_LIST_PROPS} from './listProps';
import {TemplateRow} from './TemplateRow';

export const TemplateList = memo(function TemplateList({
  onOpenMenu,
}: {
  onOpenMenu(template: Template): void;
}) {
  const {templates, favoriteCount, reorderFavorites} = useFavoriteReordering();
  return (
    <ReorderableList
      {...TEMPLATE_LIST_PROPS}
      data={templates}
      onReorder={reorderFavorites}
      ListHeaderComponent={
        <>
          <DamagedDataBanner />
          {favoriteCount > 0 && <SectionLabel>{t('templates.favorites')}</SectionLabel>}
        </>
      }
      ListFooterComponent={<Notice text={t('templates.longPressHint')} />}
      ListFooterComponentStyle={styles.footer}
      renderItem={({item, index}) => (
        <>
          {index === favoriteCount && <SectionLabel>{t('templates.all')}</SectionLabel>}
          <TemplateRow
            template={item}
            isDraggable={item.isFavorite && favoriteCount > 1}
            onOpenMenu={onOpenMenu}
          />
        </>
      )}
    />
  );
});

const styles = StyleSheet.create({footer: {paddingTop: spacing.lg}});
