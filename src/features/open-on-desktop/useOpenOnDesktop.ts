import {useRef} from 'react';
import {callDesktop, describeDesktopError, type PairedDesktop} from '../../entities/desktop';
import {t} from '../../shared/i18n';
import {useAppDispatch} from '../../shared/lib';
import {useSnackbar} from '../../shared/ui';

type Outcome = 'opened' | 'revealed' | 'onlyRevealed';

/** Returns the label and the handler of Open on desktop and of Reveal. Each reports its outcome. */
export function useOpenOnDesktop({id, name}: PairedDesktop, resultId: string) {
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const isPendingRef = useRef(false);

  async function openResult(): Promise<Outcome> {
    const {isRevealed} = await dispatch(callDesktop(id, 'openSearchResult', {resultId}));
    return isRevealed ? 'onlyRevealed' : 'opened';
  }

  async function revealResult(): Promise<Outcome> {
    await dispatch(callDesktop(id, 'revealSearchResult', {resultId}));
    return 'revealed';
  }

  /** Ignores a press during a request, because each request opens a window on the desktop. */
  function runRequest(sendRequest: () => Promise<Outcome>): void {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    sendRequest()
      .then(
        outcome => showMessage({text: t(`desktop.result.outcomes.${outcome}`, {name})}),
        error => showMessage({text: describeDesktopError(error, name), isError: true}),
      )
      .finally(() => (isPendingRef.current = false));
  }

  return {
    openControl: {label: t('desktop.result.openOnDesktop'), onPress: () => runRequest(openResult)},
    revealControl: {label: t('desktop.result.reveal'), onPress: () => runRequest(revealResult)},
  };
}
