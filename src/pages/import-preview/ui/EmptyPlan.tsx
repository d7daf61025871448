import type {SkippedEntry} from '../../../features/import-templates';
import {t} from '../../../shared/i18n';
import {EmptyState, useAnnouncement} from '../../../shared/ui';
import {EntryList} from './EntryList';

type Props = {fileName: string; skippedEntries: SkippedEntry[]};

/** Explains why a file adds no template. */
export function EmptyPlan({fileName, skippedEntries}: Props) {
  const isAlreadyImported = skippedEntries.some(({reason}) => reason === 'alreadyInLibrary');
  const cause = skippedEntries.length === 0 ? 'noEntries' : 'noUsableEntries';
  const title = isAlreadyImported
    ? t('transfer.preview.nothingNew')
    : t('transfer.preview.noTemplates');
  useAnnouncement(title);

  const header = (
    <EmptyState
      illustration={isAlreadyImported ? 'hand-like' : 'content-files-folder-open'}
      title={title}
      message={
        isAlreadyImported
          ? t('transfer.preview.nothingNewMessage')
          : t(`transfer.preview.${cause}`, {fileName})
      }
    />
  );
  return <EntryList entries={skippedEntries} header={header} />;
}
