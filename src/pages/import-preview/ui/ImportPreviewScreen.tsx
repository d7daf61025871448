import {t} from '../../../shared/i18n';
import type {ScreenProps} from '../../../shared/navigation';
import {Button, EmptyState, Screen, Spinner, useAnnouncement} from '../../../shared/ui';
import {useTemplateFile} from '../model/useTemplateFile';
import {ImportConfirmation} from './ImportConfirmation';

export function ImportPreviewScreen({navigation, route}: ScreenProps<'ImportPreview'>) {
  const {file} = route.params;
  const {fileName} = file;
  const {parsedFile, failureText} = useTemplateFile(file);
  useAnnouncement(failureText);

  if (parsedFile) {
    return (
      <ImportConfirmation fileName={fileName} parsedFile={parsedFile} onClose={navigation.goBack} />
    );
  }
  return (
    <Screen
      title={t('transfer.preview.title')}
      onClose={navigation.goBack}
      footer={failureText ? <Button label={t('common.done')} onPress={navigation.goBack} /> : null}>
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
