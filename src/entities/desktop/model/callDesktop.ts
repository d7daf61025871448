import {
  createRequestId,
  downloadFile,
  type LinkMethod,
  type LinkParams,
  type LinkResults,
} from '@keychime/protocol';
import {millisecondsInMinute} from 'date-fns/constants';
import {logError, type AppThunk} from '../../../shared/lib';
import {DesktopUnavailableError, getConnectionFailure} from './connectionFailure';
import {selectDesktop, updateDesktop} from './pairedDesktopsSlice';
import {getRoute, probeDesktop, reportRouteFailure} from './routeCache';

const LAST_SEEN_RESOLUTION_MS = millisecondsInMinute;

/** The system can suspend the app during a call, and resume it hours later. */
const MAX_SEND_DELAY_MS = millisecondsInMinute;

const updateLastSeen =
  (desktopId: string): AppThunk<void> =>
  (dispatch, getState, {clock}) => {
    const now = clock.getNow();
    const lastSeen = selectDesktop(getState(), desktopId)?.lastSeen ?? now;
    if (Math.abs(now - lastSeen) >= LAST_SEEN_RESOLUTION_MS) {
      dispatch(updateDesktop(desktopId, {lastSeen: now})).catch(logError);
    }
  };

/**
 * Calls `method` directly or through the relay. Nothing is queued. Rejects with a
 * `DesktopUnavailableError`, or with a `LinkError` that the desktop sealed. Pass the `requestId` of an
 * earlier call to repeat it without a second effect.
 */
export const callDesktop =
  <Method extends LinkMethod>(
    desktopId: string,
    method: Method,
    params: LinkParams[Method],
    requestId = createRequestId(),
  ): AppThunk<Promise<LinkResults[Method]>> =>
  (dispatch, _getState, {clock}) => {
    const sendDeadline = clock.getNow() + MAX_SEND_DELAY_MS;

    async function sendRequest(isRetry: boolean): Promise<LinkResults[Method]> {
      const pendingRoute = dispatch(getRoute(desktopId));
      const {client, direct} = await pendingRoute.catch(error => {
        throw new DesktopUnavailableError(getConnectionFailure(error) ?? 'unreachable', isRetry);
      });
      if (clock.getNow() > sendDeadline) {
        throw new DesktopUnavailableError('unreachable', isRetry);
      }
      try {
        const result = await client.callMethod(method, params, {
          requestId,
          sendEnvelope: direct?.sendEnvelope,
        });
        dispatch(updateLastSeen(desktopId));
        return result;
      } catch (error) {
        const failure = getConnectionFailure(error);
        if (!failure) {
          throw error;
        }
        if (failure === 'unreachable' && direct && !isRetry) {
          // The phone may have left home, or the desktop may have a new address.
          dispatch(probeDesktop(desktopId));
          return sendRequest(true);
        }
        await dispatch(reportRouteFailure(desktopId, pendingRoute, error));
        throw new DesktopUnavailableError(failure, isRetry || failure === 'unreachable');
      }
    }
    return sendRequest(false);
  };

/** Downloads the file of a search result or a pass. Rejects like `callDesktop`. */
export const downloadDesktopFile =
  (
    desktopId: string,
    fileId: string,
    options?: Parameters<typeof downloadFile>[2],
  ): AppThunk<Promise<Uint8Array>> =>
  dispatch =>
    downloadFile(
      {callMethod: (method, params) => dispatch(callDesktop(desktopId, method, params))},
      fileId,
      options,
    );
