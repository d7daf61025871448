import {useState} from 'react';
import {unpairDesktop, type PairedDesktop} from '../../../entities/desktop';
import {t} from '../../../shared/i18n';
import {useAppDispatch} from '../../../shared/lib';
import {Button, ConfirmDialog, useErrorReporting, useSnackbar} from '../../../shared/ui';

export function UnpairButton({desktop: {id, name}}: {desktop: PairedDesktop}) {
  const dispatch = useAppDispatch();
  const runOperation = useErrorReporting();
  const showMessage = useSnackbar();
  const [step, setStep] = useState<'idle' | 'confirming' | 'unpairing'>('idle');

  function removePairing(): void {
    setStep('unpairing');
    runOperation(async () => {
      const isRemovedOnDesktop = await dispatch(unpairDesktop(id));
      showMessage({
        text: t(`desktop.details.${isRemovedOnDesktop ? 'unpaired' : 'unpairedLocally'}`, {name}),
      });
    }).finally(() => setStep('idle'));
  }

  return (
    <>
      <Button
        variant="destructive"
        icon="unlink"
        label={t('desktop.details.unpair')}
        isBusy={step === 'unpairing'}
        onPress={() => setStep('confirming')}
      />
      {step === 'confirming' && (
        <ConfirmDialog
          isDestructive
          title={t('desktop.details.unpairTitle', {name})}
          message={t('desktop.details.unpairMessage')}
          confirmLabel={t('desktop.details.confirmUnpair')}
          onConfirm={removePairing}
          onDismiss={() => setStep('idle')}
        />
      )}
    </>
  );
}
