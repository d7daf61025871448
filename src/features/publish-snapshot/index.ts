export {loadPasteReadyResult, pasteReadyResultReducer} from './model/pasteReadyResultSlice';
export {
  offerResultToKeyboard,
  refreshSnapshot,
  startSnapshotListener,
} from './model/publishSnapshot';
