import {callDesktop, describeDesktopError, type PairedDesktop} from '../../entities/desktop';
import {t} from '../../shared/i18n';
import {useAppDispatch} from '../../shared/lib';
import {useSnackbar} from '../../shared/ui';

/** Returns the label and the handler of Open on desktop and of Reveal. Each reports its outcome. */
export function useOpenOnDesktop({id, name}: PairedDesktop, resultId: string) {
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();

  const createControl = (method: 'openSearchResult' | 'revealSearchResult') => ({
    label: t(`desktop.result.${method}`),
    onPress: () =>
      dispatch(callDesktop(id, method, {resultId})).then(
        () => showMessage({text: t(`desktop.result.done.${method}`, {name})}),
        error => showMessage({text: describeDesktopError(error, name), isError: true}),
      ),
  });
  return {
    openControl: createControl('openSearchResult'),
    revealControl: createControl('revealSearchResult'),
  };
}
