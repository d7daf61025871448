import {
  loadPasteReadyResult,
  pasteReadyResultReducer,
  refreshSnapshot,
  startSnapshotListener,
} from '../../features/publish-snapshot';
import type {AppModule} from './AppModule';

export const keyboardReducers = {pasteReadyResult: pasteReadyResultReducer};

export const keyboardModule: AppModule = {
  loadState: loadPasteReadyResult,
  startListeners: startSnapshotListener,
  refreshState: refreshSnapshot,
};
