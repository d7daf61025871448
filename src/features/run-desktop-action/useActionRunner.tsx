import {useEffect, useRef, useState} from 'react';
import {useHaptics} from '../../entities/settings';
import {t} from '../../shared/i18n';
import {logError, useAppDispatch, type AppThunk} from '../../shared/lib';
import {ConfirmDialog, useSnackbar} from '../../shared/ui';
import {ActionError, type ActionRequest} from './ActionError';
import {sendActionRequest} from './sendActionRequest';

type Handlers = {onSuccess?(): void; onFill?(): void; onSubscribe?(): void};

/** Runs a desktop action and reports its outcome. The caller renders `retryDialog`. */
export function useActionRunner({onSuccess, onFill, onSubscribe}: Handlers) {
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const playHapticEffect = useHaptics();
  const [isRunning, setIsRunning] = useState(false);
  const [unansweredRequest, setUnansweredRequest] = useState<ActionRequest>();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function reportSuccess(confirmation: string) {
    showMessage({text: confirmation});
    playHapticEffect('success');
    onSuccess?.();
  }

  function reportFailure(error: unknown) {
    if (!(error instanceof ActionError)) {
      logError(error);
      showMessage({text: t('desktop.action.failures.other'), isError: true});
      return;
    }
    const {message, recovery} = error;
    // A sheet that was closed during the request cannot show the dialog, so it shows the message.
    if (recovery?.type === 'retry' && isMountedRef.current) {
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

  function runAction(action: AppThunk<Promise<string>>): void {
    setUnansweredRequest(undefined);
    setIsRunning(true);
    dispatch(action)
      .then(reportSuccess, reportFailure)
      .finally(() => setIsRunning(false));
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
