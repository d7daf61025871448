import {addReconnectListener} from '../../entities/desktop';
import {selectTemplateRecords} from '../../entities/template';
import {addAppListener, type AppThunk} from '../../shared/lib';
import {syncTemplates, syncWithDesktop} from './syncTemplates';
import {selectSyncState} from './templateSyncSlice';

export const startSyncListeners = (): AppThunk<void> => (dispatch, getState) => {
  // Received templates count as a change, which passes them on to the other desktops. The chain ends
  // because a sync of equal libraries writes nothing.
  dispatch(
    addAppListener({
      predicate: (_action, state, previousState) =>
        selectTemplateRecords(state) !== selectTemplateRecords(previousState),
      effect: () => dispatch(syncTemplates()),
    }),
  );
  dispatch(
    addReconnectListener(desktopId => {
      // A running sync can be what reconnected, and one that keeps failing would restart itself.
      if (selectSyncState(getState(), desktopId).status !== 'syncing') {
        dispatch(syncWithDesktop(desktopId));
      }
    }),
  );
};
