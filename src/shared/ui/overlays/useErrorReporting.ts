import {useCallback} from 'react';
import {t} from '../../i18n';
import {logError} from '../../lib';
import {useSnackbar} from './Snackbar';

/**
 * Returns a function that runs `operation` and shows `failureText` if it rejects. The default text
 * describes a failed write. The returned promise resolves to whether the operation succeeded.
 */
export function useErrorReporting() {
  const showMessage = useSnackbar();
  return useCallback(
    async (operation: () => Promise<unknown>, failureText: string = t('common.saveFailed')) => {
      try {
        await operation();
        return true;
      } catch (error) {
        logError(error);
        showMessage({text: failureText, isError: true});
        return false;
      }
    },
    [showMessage],
  );
}
