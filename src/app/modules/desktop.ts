import {
  desktopConnectionsReducer,
  loadPairedDesktops,
  pairedDesktopsReducer,
  probeDesktops,
} from '../../entities/desktop';
import {
  checkEntitlement,
  entitlementReducer,
  loadEntitlement,
  receiptVerificationReducer,
  refreshEntitlement,
  retryDeferredVerification,
  selectEntitlement,
} from '../../entities/entitlement';
import {
  startSyncListeners,
  syncTemplates,
  templateSyncReducer,
} from '../../features/sync-templates';
import {addAppListener} from '../../shared/lib';
import type {AppModule} from './AppModule';

export const desktopReducers = {
  desktopConnections: desktopConnectionsReducer,
  entitlement: entitlementReducer,
  pairedDesktops: pairedDesktopsReducer,
  receiptVerification: receiptVerificationReducer,
  templateSync: templateSyncReducer,
};

export const desktopModule: AppModule = {
  loadState: () => async dispatch => {
    await Promise.all([dispatch(loadEntitlement()), dispatch(loadPairedDesktops())]);
  },
  startListeners:
    () =>
    (dispatch, _getState, {billing, network}) => {
      billing.onChange(() => dispatch(refreshEntitlement()));
      network.onChange(() => {
        dispatch(probeDesktops());
        dispatch(retryDeferredVerification());
      });
      dispatch(
        addAppListener({
          predicate: (_action, state, previousState) =>
            selectEntitlement(state).expiresAt !== selectEntitlement(previousState).expiresAt,
          effect: () => dispatch(probeDesktops()),
        }),
      );
      dispatch(startSyncListeners());
    },
  refreshState: () => async dispatch => {
    // The probes start first, so that every request of this wake-up uses their routes.
    await Promise.all([
      dispatch(probeDesktops()),
      dispatch(syncTemplates()),
      dispatch(checkEntitlement()),
    ]);
  },
};
