import {useState} from 'react';
import {useHaptics} from '../../entities/settings';
import {t} from '../../shared/i18n';
import {logError, useAppDispatch, type AppThunk} from '../../shared/lib';
import {ConfirmDialog, useSnackbar} from '../../shared/ui';
import {ActionError, type ActionRequest} from './ActionError';
import {sendActionRequest} from './runDesktopAction';

type Handlers = {onSuccess?(): void; onFill?(): void; onSubscribe?(): void};

/** Runs a desktop action and reports its outcome. The caller renders `retryDialog`. */
export function useActionRunner({onSuccess, onFill, onSubscribe}: Handlers) {
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const playHapticEffect = useHaptics();
  const [isRunning, setIsRunning] = useState(false);
  const [unansweredRequest, setUnansweredRequest] = useState<ActionRequest>();

  function reportFailure({message, recovery}: ActionError) {
    if (recovery?.type === 'retry') {
      setUnansweredRequest(recovery.request);
    } else if (recovery?.type === 'fill' && onFill) {
      onFill();
    } else if (recovery?.type === 'subscribe' && onSubscribe) {
      showMessage({
        text: message,
        isError: true,
        action: {label: t('desktop.action.paidTier'), onPress: onSubscribe},
      });
    } else {
      showMessage({text: message, isError: true});
    }
  }

  async function runAction(action: AppThunk<Promise<string>>) {
    setUnansweredRequest(undefined);
    setIsRunning(true);
    try {
      showMessage({text: await dispatch(action)});
      playHapticEffect('success');
      onSuccess?.();
    } catch (error) {
      if (error instanceof ActionError) {
        reportFailure(error);
      } else {
        logError(error);
        showMessage({text: t('desktop.action.failures.other'), isError: true});
      }
    }
    setIsRunning(false);
  }

  const retryDialog = unansweredRequest && (
    <ConfirmDialog
      title={t('desktop.action.failures.replyLost', {name: unansweredRequest.desktop.name})}
      message={t('desktop.action.retryMessage')}
      confirmLabel={t('desktop.action.retry')}
      cancelLabel={t('common.close')}
      onConfirm={() => runAction(sendActionRequest(unansweredRequest, {isRetry: true}))}
      onDismiss={() => setUnansweredRequest(undefined)}
    />
  );
  return {isRunning, runAction, retryDialog};
}
