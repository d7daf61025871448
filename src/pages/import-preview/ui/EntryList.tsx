import {useState, type ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {TemplateSummary} from '../../../entities/template';
import type {ImportItem, SkippedEntry} from '../../../features/import-templates';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {Button, Dialog, ListRow, RowPressable} from '../../../shared/ui';
import {ImportNotes} from './ImportNotes';
import {TemplateDetails} from './TemplateDetails';

type Props = {entries: (ImportItem | SkippedEntry)[]; header: ReactElement};

/** A virtualized list of entries. Pressing a template shows its body and blanks. */
export function EntryList({entries, header}: Props) {
  const [selectedItem, setSelectedItem] = useState<ImportItem>();
  const closeDetails = () => setSelectedItem(undefined);

  return (
    <>
      <FlatList
        data={entries}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
        renderItem={({item}) =>
          'reason' in item ? (
            <ListRow title={item.name} description={t(`transfer.skipReasons.${item.reason}`)} />
          ) : (
            <RowPressable onPress={() => setSelectedItem(item)}>
              <TemplateSummary template={item.entry}>
                <ImportNotes item={item} />
              </TemplateSummary>
            </RowPressable>
          )
        }
      />
      {selectedItem && (
        <Dialog title={t('transfer.preview.details')} onDismiss={closeDetails}>
          <TemplateDetails item={selectedItem} />
          <Button variant="secondary" label={t('common.done')} onPress={closeDetails} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm},
});
