import {shallowEqual} from 'react-redux';
import {addReconnectListener} from '../../entities/desktop';
import {loadPasses, passListReducer} from '../../entities/pass';
import {checkPasses, checkReconnectedDesktop, passChecksReducer} from '../../features/check-passes';
import {
  loadWakeState,
  selectWakeInputs,
  sendWakeAddress,
  updateWakeRegistration,
  wakeReducer,
} from '../../features/register-wake';
import {addAppListener, logError, type AppThunk} from '../../shared/lib';
import type {AppModule} from './AppModule';

export const passesReducers = {
  passChecks: passChecksReducer,
  passList: passListReducer,
  wake: wakeReducer,
};

const publishWakeAddress = (): AppThunk => async dispatch => {
  await dispatch(updateWakeRegistration());
  await dispatch(sendWakeAddress());
};

/** Never rejects. The address is sent last, because the check establishes the connections. */
const refreshPasses = (): AppThunk => async dispatch => {
  await Promise.all([dispatch(checkPasses()), dispatch(updateWakeRegistration()).catch(logError)]);
  await dispatch(sendWakeAddress());
};

export const passesModule: AppModule = {
  loadState: () => async dispatch => {
    await Promise.all([dispatch(loadPasses()), dispatch(loadWakeState())]);
  },
  startListeners:
    () =>
    (dispatch, _getState, {network}) => {
      network.onChange(() => dispatch(refreshPasses()));
      dispatch(
        addAppListener({
          predicate: (_action, state, previousState) =>
            !shallowEqual(selectWakeInputs(state), selectWakeInputs(previousState)),
          effect: () => dispatch(publishWakeAddress()),
        }),
      );
      dispatch(
        addReconnectListener(desktopId => {
          dispatch(checkReconnectedDesktop(desktopId));
          dispatch(sendWakeAddress());
        }),
      );
    },
  refreshState: refreshPasses,
};
