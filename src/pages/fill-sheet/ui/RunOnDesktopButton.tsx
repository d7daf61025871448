import {useEffect} from 'react';
import {useWindowDimensions} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {
  probeDesktops,
  selectActiveDesktop,
  selectConnection,
  selectHasConnectedDesktop,
} from '../../../entities/desktop';
import {runDesktopAction, useActionRunner} from '../../../features/run-desktop-action';
import {t} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../../shared/lib';
import {Button, Notice} from '../../../shared/ui';

/** Below this width, at the default text size, the other buttons of the sheet take a row each. */
const NARROW_WIDTH = 340;

type Props = {
  actionName: string;
  text: string;
  /** Returns false, after telling the user, if a blank blocks the output. */
  validateForm(): boolean;
  onSuccess(): void;
};

function selectStatusLine(state: RootState): string | undefined {
  const desktop = selectActiveDesktop(state);
  return (
    desktop &&
    t('desktop.statusLine', {
      name: desktop.name,
      status: t(`desktop.statuses.${selectConnection(state, desktop.id).status}`),
    })
  );
}

/** While no desktop is reachable, the status of the active one replaces the button. */
export function RunOnDesktopButton({actionName, text, validateForm, onSuccess}: Props) {
  const dispatch = useAppDispatch();
  const hasConnectedDesktop = useAppSelector(selectHasConnectedDesktop);
  const statusLine = useAppSelector(selectStatusLine);
  const {isRunning, runAction, retryDialog} = useActionRunner({onSuccess});
  const {width, fontScale} = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  useEffect(() => {
    dispatch(probeDesktops());
  }, [dispatch]);

  // A third row of buttons above the keyboard would leave no room for the focused field.
  if (isKeyboardVisible && width < NARROW_WIDTH * fontScale) {
    return retryDialog;
  }
  return (
    <>
      {hasConnectedDesktop || isRunning ? (
        <Button
          variant="secondary"
          icon="zap"
          label={t('desktop.action.run')}
          isBusy={isRunning}
          onPress={() => validateForm() && runAction(runDesktopAction(actionName, text))}
        />
      ) : (
        statusLine && <Notice icon="zap" text={statusLine} />
      )}
      {retryDialog}
    </>
  );
}
