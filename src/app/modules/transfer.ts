import {logError} from '../../shared/lib';
import {runAutomationRequests} from '../entry/runAutomationRequests';
import type {AppModule} from './AppModule';

export const transferModule: AppModule = {
  startListeners:
    () =>
    (dispatch, _getState, {nativeEvents}) => {
      nativeEvents.onEventQueued(() => dispatch(runAutomationRequests()).catch(logError));
    },
  refreshState: runAutomationRequests,
};
