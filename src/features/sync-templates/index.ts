export {startSyncListeners, syncTemplates, syncWithDesktop} from './syncTemplates';
export {selectSyncState, templateSyncReducer} from './templateSyncSlice';
