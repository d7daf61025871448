import {useEffect} from 'react';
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
  useEffect(() => {
    dispatch(probeDesktops());
  }, [dispatch]);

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
