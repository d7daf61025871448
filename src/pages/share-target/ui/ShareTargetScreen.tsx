import {FlatList, StyleSheet} from 'react-native';
import {selectTemplates, TemplateSummary} from '../../../entities/template';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import type {ScreenProps} from '../../../shared/navigation';
import {Button, EmptyState, RowPressable, Screen, SectionLabel} from '../../../shared/ui';
import {getShareTypes} from '../model/getShareTypes';
import {SharedContentCard} from './SharedContentCard';

export function ShareTargetScreen({navigation, route}: ScreenProps<'ShareTarget'>) {
  const {content} = route.params;
  const contentTypes = getShareTypes(content);
  const [shareType] = contentTypes;
  const templates = useAppSelector(selectTemplates).filter(({shareTypes}) =>
    shareTypes.some(type => contentTypes.includes(type)),
  );
  const hasMatches = templates.length > 0;

  return (
    <Screen
      title={t('transfer.share.title')}
      onClose={navigation.goBack}
      isScrollable={false}
      footer={
        <Button
          variant={hasMatches ? 'secondary' : 'primary'}
          icon="plus"
          label={t('transfer.share.create')}
          onPress={() => navigation.push('TemplateEditor', {shareType})}
        />
      }>
      <FlatList
        data={templates}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <SectionLabel isFirst>{t(`transfer.share.received.${shareType}`)}</SectionLabel>
            <SharedContentCard content={content} />
            {hasMatches && <SectionLabel>{t('transfer.share.choose')}</SectionLabel>}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="interface-essential-share-1"
            title={t(`transfer.share.noMatch.${shareType}`)}
            message={t('transfer.share.noMatchMessage')}
          />
        }
        renderItem={({item}) => (
          <RowPressable
            onPress={() =>
              navigation.replace('FillSheet', {templateId: item.id, content, origin: 'otherApp'})
            }>
            <TemplateSummary template={item} />
          </RowPressable>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1, paddingHorizontal: spacing.gutter}});
