import {useMemo, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {createTemplateSearch, TemplateSummary} from '../../../entities/template';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import type {ScreenProps} from '../../../shared/navigation';
import {
  Button,
  Card,
  EmptyState,
  Notice,
  RowPressable,
  Screen,
  SearchField,
  SectionLabel,
  Text,
} from '../../../shared/ui';
import {selectMessageTemplates} from '../model/selectMessageTemplates';

export function RunningLateScreen({navigation, route}: ScreenProps<'RunningLate'>) {
  const {eventTitle} = route.params;
  const templates = useAppSelector(selectMessageTemplates);
  const searchTemplates = useMemo(() => createTemplateSearch(templates), [templates]);
  const [query, setQuery] = useState('');
  const hasTemplates = templates.length > 0;

  const fillTemplate = (templateId: string) =>
    navigation.navigate('FillSheet', {templateId, content: {text: eventTitle}, origin: 'event'});

  return (
    <Screen title={t('alarms.runningLate.title')} onBack={navigation.goBack} isScrollable={false}>
      <FlatList
        data={searchTemplates(query)}
        keyExtractor={({id}) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        renderItem={({item}) => (
          <RowPressable onPress={() => fillTemplate(item.id)}>
            <TemplateSummary template={item} />
          </RowPressable>
        )}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <Card accessible style={styles.card}>
              <Text variant="sectionLabel" color="textSecondary">
                {t('alarms.runningLate.event')}
              </Text>
              <Text variant="heading" numberOfLines={3}>
                {eventTitle}
              </Text>
            </Card>
            {hasTemplates && (
              <>
                <SectionLabel>{t('alarms.runningLate.choose')}</SectionLabel>
                <SearchField
                  label={t('alarms.runningLate.search')}
                  value={query}
                  onChangeText={setQuery}
                />
              </>
            )}
          </>
        }
        ListEmptyComponent={
          hasTemplates ? (
            <Notice text={t('alarms.runningLate.noMatch')} />
          ) : (
            <EmptyState
              illustration="content-files-write-note"
              title={t('alarms.runningLate.empty')}
              message={t('alarms.runningLate.emptyMessage')}>
              <Button
                icon="plus"
                label={t('alarms.runningLate.create')}
                onPress={() => navigation.navigate('TemplateEditor', {shareType: 'text'})}
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg},
  header: {paddingBottom: spacing.md},
  card: {gap: spacing.xs},
});
