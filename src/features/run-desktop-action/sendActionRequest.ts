import {millisecondsInHour} from 'date-fns/constants';
import {
  callDesktop,
  describeDesktopError,
  DesktopUnavailableError,
  hasLinkErrorCode,
} from '../../entities/desktop';
import {t} from '../../shared/i18n';
import type {AppThunk} from '../../shared/lib';
import {ActionError, type ActionRequest} from './ActionError';

const ACTION_ERROR_CODES = ['unknownAction', 'actionFailed', 'outcomeUnknown'] as const;

/** The desktop keeps a request id for 24 hours, after which a retry would run the action again. */
const MAX_RETRY_DELAY_MS = 23 * millisecondsInHour;

function toActionError(error: unknown, request: ActionRequest, isRetry: boolean): ActionError {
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

/** Resolves to a confirmation for the user, or rejects with an `ActionError`. */
export const sendActionRequest =
  (request: ActionRequest, {isRetry = false} = {}): AppThunk<Promise<string>> =>
  async (dispatch, _getState, {clock}) => {
    const {desktop, actionName, text, requestId, createdAt} = request;
    if (clock.getNow() - createdAt > MAX_RETRY_DELAY_MS) {
      throw new ActionError(t('desktop.action.failures.retryExpired', {name: desktop.name}));
    }
    try {
      const {isRunning} = await dispatch(
        callDesktop(desktop.id, 'runAction', {actionName, text}, requestId),
      );
      return t(`desktop.action.${isRunning ? 'started' : 'ran'}`, {name: desktop.name, actionName});
    } catch (error) {
      throw toActionError(error, request, isRetry);
    }
  };
