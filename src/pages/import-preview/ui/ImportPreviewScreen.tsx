import {t} from '../../../shared/i18n';
import {useConfirmedExit, type ScreenProps} from '../../../shared/navigation';
import {Button, EmptyState, Screen, Spinner, useAnnouncement} from '../../../shared/ui';
import {useTemplateFile} from '../model/useTemplateFile';
import {ImportConfirmation} from './ImportConfirmation';

export function ImportPreviewScreen({route}: ScreenProps<'ImportPreview'>) {
  const {exitScreen} = useConfirmedExit();
  const {file} = route.params;
  const {fileName} = file;
  const {parsedFile, failureText} = useTemplateFile(file);
  useAnnouncement(failureText);

  if (parsedFile) {
    return <ImportConfirmation fileName={fileName} parsedFile={parsedFile} onClose={exitScreen} />;
  }
  return (
    <Screen
      title={t('transfer.preview.title')}
      onClose={exitScreen}
      footer={failureText ? <Button label={t('common.done')} onPress={exitScreen} /> : null}>
      {failureText ? (
        <EmptyState
          illustration="interface-essential-file-error"
          title={t('transfer.fileErrors.title')}
          message={failureText}
        />
      ) : (
        <EmptyState
          illustration="content-files-folder-open"
          title={t('transfer.preview.reading')}
          message={fileName}>
          <Spinner />
        </EmptyState>
      )}
    </Screen>
  );
}
