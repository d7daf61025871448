import type {TemplateDraft} from '@keychime/protocol';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {addTemplates, HighlightedTokens, selectTemplates} from '../../../entities/template';
import {sizes, spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../../shared/lib';
import type {ScreenProps} from '../../../shared/navigation';
import {Button, Chip, Notice, Screen, SplitRow, Text, useErrorReporting} from '../../../shared/ui';
import {STARTER_TEMPLATES} from '../model/starterTemplates';

export function StarterTemplatesScreen({navigation}: ScreenProps<'StarterTemplates'>) {
  const dispatch = useAppDispatch();
  const runOperation = useErrorReporting();
  const templates = useAppSelector(selectTemplates);
  const [isAdding, setIsAdding] = useState(false);
  const absentStarters = STARTER_TEMPLATES.filter(
    starter => !templates.some(({body}) => body === starter.body),
  );

  async function addStarters(starters: TemplateDraft[]) {
    if (!isAdding) {
      setIsAdding(true);
      await runOperation(() => dispatch(addTemplates(starters)));
      setIsAdding(false);
    }
  }

  return (
    <Screen
      title={t('starters.title')}
      onBack={navigation.goBack}
      footer={
        absentStarters.length > 0 ? (
          <Button label={t('starters.addAll')} onPress={() => addStarters(absentStarters)} />
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )
      }>
      <Text variant="metadata" color="textSecondary">
        {t('starters.intro')}
      </Text>
      {STARTER_TEMPLATES.map(starter => (
        <View key={starter.title} style={styles.row}>
          <SplitRow style={styles.titleLine}>
            <Text variant="rowTitle">{starter.title}</Text>
            {absentStarters.includes(starter) ? (
              <Chip
                icon="plus"
                label={t('starters.add')}
                accessibilityLabel={`${t('starters.add')} ${starter.title}`}
                onPress={() => addStarters([starter])}
              />
            ) : (
              <Notice icon="check" text={t('starters.added')} />
            )}
          </SplitRow>
          <Text variant="metadata" color="textSecondary">
            <HighlightedTokens body={starter.body} />
          </Text>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {paddingTop: spacing.md},
  titleLine: {minHeight: sizes.touchTarget},
});
