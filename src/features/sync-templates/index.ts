export {startSyncListeners} from './startSyncListeners';
export {syncTemplates, syncWithDesktop} from './syncTemplates';
export {selectSyncState, templateSyncReducer} from './templateSyncSlice';
