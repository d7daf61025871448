import {useState} from 'react';
import {t} from '../../../shared/i18n';
import {useServices, type PrintDocument} from '../../../shared/services';
import {Button, ButtonRow, useErrorReporting, useSnackbar} from '../../../shared/ui';

export function OutputButtons({document}: {document: PrintDocument}) {
  const {printer} = useServices();
  const reportErrors = useErrorReporting();
  const showMessage = useSnackbar();
  const [isSaving, setIsSaving] = useState(false);

  async function savePdf() {
    setIsSaving(true);
    await reportErrors(async () => {
      if (await printer.savePdf(document)) {
        showMessage({text: t('agenda.saved')});
      }
    }, t('agenda.saveFailed'));
    setIsSaving(false);
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="printer"
        label={t('agenda.print')}
        onPress={() => reportErrors(() => printer.printDocument(document), t('agenda.printFailed'))}
      />
      <Button icon="download" label={t('agenda.savePdf')} isBusy={isSaving} onPress={savePdf} />
    </ButtonRow>
  );
}
