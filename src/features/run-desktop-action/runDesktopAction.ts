import {createRequestId} from '@keychime/protocol';
import {
  probeDesktop,
  selectActiveDesktop,
  selectUnrevokedDesktops,
  type PairedDesktop,
} from '../../entities/desktop';
import {t} from '../../shared/i18n';
import type {AppThunk} from '../../shared/lib';
import {ActionError} from './ActionError';
import {sendActionRequest} from './sendActionRequest';

/**
 * Returns the active desktop, unless only others offer `actionName`. Reachability is not a criterion,
 * so that text never goes to a different desktop because the usual one is off.
 */
export function selectActionDesktop(
  state: RootState,
  actionName: string,
): PairedDesktop | undefined {
  const activeDesktop = selectActiveDesktop(state);
  const candidates = [activeDesktop, ...selectUnrevokedDesktops(state)];
  return candidates.find(desktop => desktop?.actions.includes(actionName)) ?? activeDesktop;
}

/** Runs an action on the desktop of `selectActionDesktop`. Settles like `sendActionRequest`. */
export const runDesktopAction =
  (actionName: string, text: string): AppThunk<Promise<string>> =>
  async (dispatch, getState, {clock}) => {
    const desktop = selectActionDesktop(getState(), actionName);
    if (!desktop) {
      throw new ActionError(t('desktop.action.failures.noDesktop'));
    }
    // The request waits for this probe, so a desktop that is off is not mistaken for a lost reply.
    dispatch(probeDesktop(desktop.id));
    const requestId = createRequestId();
    return dispatch(
      sendActionRequest({desktop, actionName, text, requestId, createdAt: clock.getNow()}),
    );
  };
