import {useEffect, useState} from 'react';
import {readAutomationToken, setAutomationEnabled} from '../../../features/authorize-automation';
import {t} from '../../../shared/i18n';
import {useAppDispatch} from '../../../shared/lib';
import {useErrorReporting} from '../../../shared/ui';

/** `token` is null while automation is disabled. */
export function useAutomationToken() {
  const dispatch = useAppDispatch();
  const runOperation = useErrorReporting();
  const [token, setToken] = useState<string | null>(null);

  useEffect(() => {
    runOperation(
      () => dispatch(readAutomationToken()).then(setToken),
      t('transfer.automation.tokenFailed'),
    );
  }, [dispatch, runOperation]);

  const setEnabled = (isEnabled: boolean) =>
    runOperation(async () => {
      await dispatch(setAutomationEnabled(isEnabled));
      setToken(await dispatch(readAutomationToken()));
    }, t('transfer.automation.tokenFailed'));

  return {token, setEnabled};
}
