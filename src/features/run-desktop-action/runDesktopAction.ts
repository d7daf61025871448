import {createRequestId} from '@keychime/protocol';
import {
  callDesktop,
  describeDesktopError,
  DesktopUnavailableError,
  hasLinkErrorCode,
  isConnected,
  probeDesktop,
  selectActiveDesktop,
  selectConnection,
  selectDesktops,
  selectIsConnected,
  type PairedDesktop,
} from '../../entities/desktop';
import {t} from '../../shared/i18n';
import type {AppThunk} from '../../shared/lib';
import {ActionError, type ActionRequest} from './ActionError';

const ACTION_ERROR_CODES = ['unknownAction', 'actionFailed', 'outcomeUnknown'] as const;

function toActionError(error: unknown, request: ActionRequest, isRetry = false): ActionError {
  const names = {name: request.desktop.name, actionName: request.actionName};
  if (error instanceof DesktopUnavailableError && (error.wasRequestSent || isRetry)) {
    return new ActionError(t('desktop.action.failures.replyLost', names), {type: 'retry', request});
  }
  const code = ACTION_ERROR_CODES.find(candidate => hasLinkErrorCode(error, candidate));
  if (code) {
    return new ActionError(t(`desktop.action.failures.${code}`, names));
  }
  const isUnpaid =
    error instanceof DesktopUnavailableError &&
    ['phoneUnpaid', 'desktopUnpaid'].includes(error.reason);
  return new ActionError(
    describeDesktopError(error, names.name),
    isUnpaid ? {type: 'subscribe'} : undefined,
  );
}

/** Returns the desktops that offer `actionName`, or all if none is known to; the active one first. */
function selectCandidates(state: RootState, actionName: string): PairedDesktop[] {
  const activeDesktop = selectActiveDesktop(state);
  const desktops = activeDesktop ? [...new Set([activeDesktop, ...selectDesktops(state)])] : [];
  const offeringDesktops = desktops.filter(({actions}) => actions.includes(actionName));
  return offeringDesktops.length > 0 ? offeringDesktops : desktops;
}

/** Probes all `desktops` at once, so that one that is off is not mistaken for a lost reply. */
const findConnectedDesktop =
  (desktops: PairedDesktop[]): AppThunk<Promise<PairedDesktop | undefined>> =>
  async (dispatch, getState) => {
    const probes = desktops.map(desktop => ({desktop, probe: dispatch(probeDesktop(desktop.id))}));
    for (const {desktop, probe} of probes) {
      await probe;
      if (selectIsConnected(getState(), desktop.id)) {
        return desktop;
      }
    }
    return undefined;
  };

/** Resolves to a confirmation for the user, or rejects with an `ActionError`. */
export const sendActionRequest =
  (request: ActionRequest, {isRetry = false} = {}): AppThunk<Promise<string>> =>
  async dispatch => {
    const {desktop, actionName, text, requestId} = request;
    try {
      const {isRunning} = await dispatch(
        callDesktop(desktop.id, 'runAction', {actionName, text}, requestId),
      );
      return t(`desktop.action.${isRunning ? 'started' : 'ran'}`, {name: desktop.name, actionName});
    } catch (error) {
      throw toActionError(error, request, isRetry);
    }
  };

/** Runs an action on the first reachable desktop that offers it. Settles like `sendActionRequest`. */
export const runDesktopAction =
  (actionName: string, text: string): AppThunk<Promise<string>> =>
  async (dispatch, getState) => {
    const candidates = selectCandidates(getState(), actionName);
    const desktop = (await dispatch(findConnectedDesktop(candidates))) ?? candidates[0];
    if (!desktop) {
      throw new ActionError(t('desktop.action.failures.noDesktop'));
    }
    const request = {desktop, actionName, text, requestId: createRequestId()};
    const {status, isProbing} = selectConnection(getState(), desktop.id);
    // While a newer probe runs, `status` is out of date and the request waits for that probe.
    if (isProbing || status === 'checking' || isConnected(status)) {
      return dispatch(sendActionRequest(request));
    }
    throw toActionError(new DesktopUnavailableError(status), request);
  };
