import {Mutex} from 'async-mutex';
import type {AppThunk} from '../../shared/lib';
import {appModules} from '../modules';
import {selectStartupStatus, startupStatusChanged} from './startupSlice';

const startupMutex = new Mutex();

/** Loads the stored state and starts the listeners, unless that has already succeeded. */
export const startApp = (): AppThunk => (dispatch, getState) =>
  startupMutex.runExclusive(async () => {
    if (selectStartupStatus(getState()) === 'ready') {
      return;
    }
    try {
      await Promise.all(appModules.map(({loadState}) => loadState && dispatch(loadState())));
    } catch (error) {
      dispatch(startupStatusChanged('failed'));
      throw error;
    }
    appModules.forEach(({startListeners}) => startListeners && dispatch(startListeners()));
    dispatch(startupStatusChanged('ready'));
  });

/**
 * Brings alarms, passes, sync and cached values up to date. Every module runs to its end before a
 * failure is thrown, because the system can suspend the process as soon as this settles.
 */
export const runBackgroundTask = (): AppThunk => async dispatch => {
  await dispatch(startApp());
  const results = await Promise.allSettled(
    appModules.map(({refreshState}) => refreshState && dispatch(refreshState())),
  );
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
};
