import {syncLibrary, type TemplateLibrary} from '@keychime/protocol';
import {Mutex} from 'async-mutex';
import {callDesktop, DesktopUnavailableError, selectDesktops} from '../../entities/desktop';
import {selectTemplateRecords, updateTemplates} from '../../entities/template';
import {logError, type AppThunk} from '../../shared/lib';
import {selectSyncState, syncStateChanged, type SyncStatus} from './templateSyncSlice';

class LibraryWriteError extends Error {}

const mutexesByDesktopId = new Map<string, Mutex>();

const exchangeTemplates =
  (desktopId: string): AppThunk<Promise<SyncStatus>> =>
  async (dispatch, getState) => {
    const library: TemplateLibrary = {
      listTemplates: () => [...selectTemplateRecords(getState()).values()],
      updateTemplates: computeChanges =>
        dispatch(updateTemplates(computeChanges)).catch(cause => {
          throw new LibraryWriteError('Could not store the received templates', {cause});
        }),
    };
    try {
      const {oversizedIds} = await syncLibrary(library, params =>
        dispatch(callDesktop(desktopId, 'syncTemplates', params)),
      );
      return oversizedIds.length > 0 ? 'oversized' : 'synced';
    } catch (error) {
      if (error instanceof DesktopUnavailableError) {
        return 'waiting';
      }
      logError(error);
      return error instanceof LibraryWriteError ? 'storageFailed' : 'failed';
    }
  };

/**
 * Syncs with one desktop and publishes the outcome; it never rejects. All calls that arrive during a
 * sync share one further sync.
 */
export const syncWithDesktop =
  (desktopId: string): AppThunk =>
  (dispatch, getState, {clock}) => {
    const mutex = mutexesByDesktopId.get(desktopId) ?? new Mutex();
    mutexesByDesktopId.set(desktopId, mutex);
    dispatch(syncStateChanged({desktopId, isRequested: true}));
    return mutex.runExclusive(async () => {
      if (selectSyncState(getState(), desktopId).isRequested) {
        dispatch(syncStateChanged({desktopId, status: 'syncing', isRequested: false}));
        const status = await dispatch(exchangeTemplates(desktopId));
        dispatch(syncStateChanged({desktopId, status, endedAt: clock.getNow()}));
      }
    });
  };

export const syncTemplates = (): AppThunk => async (dispatch, getState) => {
  const desktopIds = selectDesktops(getState()).map(({id}) => id);
  await Promise.all(desktopIds.map(id => dispatch(syncWithDesktop(id))));
  // A background task must also outlast the syncs that pass received templates on.
  await Promise.all(desktopIds.map(id => mutexesByDesktopId.get(id)?.waitForUnlock()));
};
