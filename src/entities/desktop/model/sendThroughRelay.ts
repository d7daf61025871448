import {BackendError} from '@keychime/protocol';
import {getBackendClient} from '../../../shared/api';
import type {AppThunk} from '../../../shared/lib';
import {getRelayToken, refreshEntitlement} from '../../entitlement/@x/desktop';
import {DesktopUnavailableError} from './connectionFailure';

/** Sends nothing without the paid tier. After a 402 for the phone it verifies and retries once. */
export const sendThroughRelay =
  (desktopId: string, envelope: Uint8Array): AppThunk<Promise<Uint8Array>> =>
  async (dispatch, _getState, {http}) => {
    const backend = getBackendClient(http);

    async function sendWithCurrentToken() {
      const token = await dispatch(getRelayToken());
      if (token === null) {
        throw new DesktopUnavailableError('phoneUnpaid');
      }
      return backend.relayEnvelope({desktopId, token, envelope});
    }

    try {
      return await sendWithCurrentToken();
    } catch (error) {
      if (!(error instanceof BackendError && error.code === 'phoneUnpaid')) {
        throw error;
      }
      await dispatch(refreshEntitlement());
      return sendWithCurrentToken();
    }
  };
