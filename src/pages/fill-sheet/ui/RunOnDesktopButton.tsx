import {useWindowDimensions} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {isConnected, useLiveConnection, type PairedDesktop} from '../../../entities/desktop';
import {
  runDesktopAction,
  selectActionDesktop,
  useActionRunner,
} from '../../../features/run-desktop-action';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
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

function DesktopButton({
  desktop: {id, name},
  actionName,
  text,
  validateForm,
  onSuccess,
}: Props & {desktop: PairedDesktop}) {
  const {status} = useLiveConnection(id);
  const {isRunning, runAction, retryDialog} = useActionRunner({onSuccess});
  const {width, fontScale} = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  // A third row of buttons above the keyboard would leave no room for the focused field.
  if (isKeyboardVisible && width < NARROW_WIDTH * fontScale) {
    return retryDialog;
  }
  return (
    <>
      {isConnected(status) || isRunning ? (
        <Button
          variant="secondary"
          icon="zap"
          label={t('desktop.action.run')}
          isBusy={isRunning}
          onPress={() => validateForm() && runAction(runDesktopAction(actionName, text))}
        />
      ) : (
        <Notice
          icon="zap"
          text={t('desktop.statusLine', {name, status: t(`desktop.statuses.${status}`)})}
        />
      )}
      {retryDialog}
    </>
  );
}

/** While the desktop of the action is not reachable, its status replaces the button. */
export function RunOnDesktopButton(props: Props) {
  const desktop = useAppSelector(state => selectActionDesktop(state, props.actionName));
  return desktop && <DesktopButton {...props} desktop={desktop} />;
}
