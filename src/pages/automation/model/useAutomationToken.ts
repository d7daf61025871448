import {useEffect, useState} from 'react';
import {readAutomationToken, setAutomationEnabled} from '../../../features/authorize-automation';
import {t} from '../../../shared/i18n';
import {useAppDispatch} from '../../../shared/lib';
import {useErrorReporting} from '../../../shared/ui';

/** `token` is null while automation is disabled. */
export function useAutomationToken() {
  const dispatch = useAppDispatch();
  const runReported = useErrorReporting();
  const [token, setToken] = useState<string | null>(null);

  useEffect(() => {
    runReported(
      () => dispatch(readAutomationToken()).then(setToken),
      t('transfer.automation.tokenFailed'),
    );
  }, [dispatch, runReported]);

  const setEnabled = (isEnabled: boolean) =>
    runReported(async () => {
      await dispatch(setAutomationEnabled(isEnabled));
      setToken(await dispatch(readAutomationToken()));
    }, t('transfer.automation.tokenFailed'));

  return {token, setEnabled};
}
