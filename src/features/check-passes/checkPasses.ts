import {hasPassSupport, LinkError, type PassSummary} from '@keychime/protocol';
import {Mutex} from 'async-mutex';
import {
  callDesktop,
  DesktopUnavailableError,
  downloadDesktopFile,
  hasLinkErrorCode,
  selectDesktops,
} from '../../entities/desktop';
import {selectIsPassMissing, storePass} from '../../entities/pass';
import {logError, type AppThunk} from '../../shared/lib';
import {announcePasses} from './announcePasses';
import {
  passCheckEnded,
  passCheckStarted,
  selectPassCheck,
  type PassCheckFailure,
} from './passChecksSlice';

/** Makes overlapping checks download and announce each pass once. */
const downloadMutex = new Mutex();

/** Returns null if `error` needs no report of its own, and logs any other. */
function classifyError(error: unknown): PassCheckFailure | null {
  // `notFound`: the desktop replaced the pass after listing it.
  if (error instanceof DesktopUnavailableError || hasLinkErrorCode(error, 'notFound')) {
    return null;
  }
  logError(error);
  return error instanceof LinkError ? 'desktop' : 'storage';
}

const listDesktopPasses =
  (desktopId: string): AppThunk<Promise<PassSummary[]>> =>
  async dispatch => {
    // The stored version is out of date at the first wake-up after an update of the desktop.
    const {version} = await dispatch(callDesktop(desktopId, 'getStatus', {}));
    if (!hasPassSupport(version)) {
      return [];
    }
    return (await dispatch(callDesktop(desktopId, 'listPasses', {}))).passes;
  };

/** Continues after a pass that fails, so that it cannot block the newer ones. */
const downloadMissingPasses =
  (desktopId: string, summaries: PassSummary[]): AppThunk<Promise<PassCheckFailure | null>> =>
  async (dispatch, getState) => {
    let failure: PassCheckFailure | null = null;
    // Oldest first, which preserves the desktop's order of passes with the same `receivedAt`.
    for (const summary of [...summaries].reverse()) {
      if (!selectIsPassMissing(getState(), summary)) {
        continue;
      }
      try {
        const bytes = await dispatch(downloadDesktopFile(desktopId, summary.fileId));
        await dispatch(storePass(desktopId, summary, bytes));
      } catch (error) {
        if (error instanceof DesktopUnavailableError) {
          break;
        }
        failure = classifyError(error) ?? failure;
      }
    }
    return failure;
  };

const checkDesktopPasses =
  (desktopId: string): AppThunk =>
  async dispatch => {
    dispatch(passCheckStarted(desktopId));
    const failure = await dispatch(listDesktopPasses(desktopId)).then(
      summaries =>
        downloadMutex.runExclusive(() => dispatch(downloadMissingPasses(desktopId, summaries))),
      classifyError,
    );
    // Also after a failure: an earlier process can have stopped between a download and its notification.
    await downloadMutex.runExclusive(() => dispatch(announcePasses())).catch(logError);
    dispatch(passCheckEnded({desktopId, failure}));
  };

/** Downloads and announces the new passes of every desktop. Never rejects. */
export const checkPasses = (): AppThunk => async (dispatch, getState) => {
  await Promise.all(selectDesktops(getState()).map(({id}) => dispatch(checkDesktopPasses(id))));
};

/** Skips a desktop that a running check reconnected, or a failing check would restart itself. */
export const checkReconnectedDesktop =
  (desktopId: string): AppThunk =>
  async (dispatch, getState) => {
    if (selectPassCheck(getState(), desktopId).runningCount === 0) {
      await dispatch(checkDesktopPasses(desktopId));
    }
  };
