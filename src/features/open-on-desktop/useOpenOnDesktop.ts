import {callDesktop, describeDesktopError, type PairedDesktop} from '../../entities/desktop';
import {t} from '../../shared/i18n';
import {useAppDispatch} from '../../shared/lib';
import {useSnackbar} from '../../shared/ui';

/** Returns the label and the handler of Open on desktop and of Reveal. Each reports its outcome. */
export function useOpenOnDesktop({id, name}: PairedDesktop, resultId: string) {
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const showOutcome = (outcome: 'opened' | 'revealed' | 'onlyRevealed') =>
    showMessage({text: t(`desktop.result.outcomes.${outcome}`, {name})});
  const showFailure = (error: unknown) =>
    showMessage({text: describeDesktopError(error, name), isError: true});

  function openResult() {
    dispatch(callDesktop(id, 'openSearchResult', {resultId})).then(
      ({isRevealed}) => showOutcome(isRevealed ? 'onlyRevealed' : 'opened'),
      showFailure,
    );
  }

  function revealResult() {
    dispatch(callDesktop(id, 'revealSearchResult', {resultId})).then(
      () => showOutcome('revealed'),
      showFailure,
    );
  }

  return {
    openControl: {label: t('desktop.result.openOnDesktop'), onPress: openResult},
    revealControl: {label: t('desktop.result.reveal'), onPress: revealResult},
  };
}
