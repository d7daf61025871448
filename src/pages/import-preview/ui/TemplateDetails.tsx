import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {BlankRow, HighlightedTokens} from '../../../entities/template';
import type {ImportItem} from '../../../features/import-templates';
import {t} from '../../../shared/i18n';
import {Card, SectionLabel, SplitRow, Stack, Tag, Text} from '../../../shared/ui';
import {ImportNotes} from './ImportNotes';

/** `children` appear between the notes and the blanks. */
export function TemplateDetails({item, children}: {item: ImportItem; children?: ReactNode}) {
  const {title, keyword, body, blanks} = item.entry;
  return (
    <View>
      <Stack gap="sm">
        <Card>
          <Stack gap="sm">
            <SplitRow>
              <Text variant="rowTitle" style={styles.title}>
                {title}
              </Text>
              {keyword ? <Tag text={keyword} /> : null}
            </SplitRow>
            <Text>
              <HighlightedTokens body={body} />
            </Text>
          </Stack>
        </Card>
        <ImportNotes item={item} />
        {children}
      </Stack>
      {blanks.length > 0 && (
        <SectionLabel>{t('transfer.preview.blankCount', {count: blanks.length})}</SectionLabel>
      )}
      {blanks.map(blank => (
        <BlankRow key={blank.key} blank={blank} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({title: {maxWidth: '100%'}});
