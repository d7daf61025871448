import type {ImportItem} from '../../../features/import-templates';
import {t} from '../../../shared/i18n';
import {Notice} from '../../../shared/ui';

/** The desktop action of an entry, and every way in which the import changes it. */
export function ImportNotes({item: {entry, notes}}: {item: ImportItem}) {
  const {isAction, desktopAction = '', keyword = ''} = entry;
  return (
    <>
      {isAction && (
        <Notice icon="zap" text={t('transfer.preview.action', {action: desktopAction})} />
      )}
      {notes.map(({code, detail}, index) => (
        <Notice key={index} text={t(`transfer.notes.${code}`, {detail, keyword})} />
      ))}
    </>
  );
}
