import type {PauseLink} from '../../features/follow-link';
import {pauseAlarmsForPeriod} from '../../features/pause-alarms';
import {t} from '../../shared/i18n';
import {useAppDispatch} from '../../shared/lib';
import {useServices} from '../../shared/services';
import {ConfirmDialog, useErrorReporting, useSnackbar} from '../../shared/ui';

type Props = {period: PauseLink['period']; onClose(): void};

/** Any app or web page can open a pause link, so the user confirms it. */
export function PauseConfirmation({period, onClose}: Props) {
  const dispatch = useAppDispatch();
  const {clock} = useServices();
  const showMessage = useSnackbar();
  const runOperation = useErrorReporting();

  function confirmPause() {
    onClose();
    runOperation(async () => {
      const isPaused = await dispatch(pauseAlarmsForPeriod(period, clock.getNow()));
      const text = isPaused
        ? t(`transfer.links.paused.${period}`)
        : t('transfer.links.noNextEvent');
      showMessage({text, isError: !isPaused});
    });
  }

  return (
    <ConfirmDialog
      title={t(`transfer.links.pauseTitle.${period}`)}
      message={t('transfer.links.pauseMessage')}
      confirmLabel={t('transfer.links.pause')}
      onConfirm={confirmPause}
      onDismiss={onClose}
    />
  );
}
