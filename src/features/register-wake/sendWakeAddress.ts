import {Mutex} from 'async-mutex';
import {
  callDesktop,
  DesktopUnavailableError,
  selectDesktop,
  selectIsConnected,
} from '../../entities/desktop';
import {logError, type AppThunk} from '../../shared/lib';
import {selectWakeMode} from './wakeSelectors';
import {selectWakeState} from './wakeSlice';

/** Keeps an earlier address or mode from arriving after a later one. */
const sendMutex = new Mutex();

function logUnlessUnavailable(error: unknown): void {
  if (!(error instanceof DesktopUnavailableError)) {
    logError(error);
  }
}

/**
 * Sends the address and mode to each connected desktop that supports passes. Never rejects. It keeps
 * no record of delivery, because a desktop loses the address when it is paired again or restored.
 */
export const sendWakeAddress = (): AppThunk => (dispatch, getState) =>
  sendMutex.runExclusive(async () => {
    const state = getState();
    const {address, desktopIds} = selectWakeState(state);
    if (address === null) {
      return;
    }
    const wake = {address, mode: selectWakeMode(state)};
    await Promise.all(
      desktopIds
        .filter(id => selectIsConnected(state, id) && selectDesktop(state, id)?.minVersionOk)
        .map(id => dispatch(callDesktop(id, 'setWakeAddress', {wake})).catch(logUnlessUnavailable)),
    );
  });
