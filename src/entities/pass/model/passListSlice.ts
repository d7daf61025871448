import type {PassSummary} from '@keychime/protocol';
import {createId, createStoredSlice, logError, type AppThunk} from '../../../shared/lib';
import {addPassToList, isMissingFromList, passListSchema, type Pass} from './passList';

const slice = createStoredSlice({
  name: 'passList',
  storageName: 'deviceStorage',
  schema: passListSchema,
  initialState: {passes: [], removedIds: []},
});

export const {reducer: passListReducer, loadState: loadPasses} = slice;

export const selectPasses = (state: RootState) => state.passList.passes;

export const selectIsPassMissing = (state: RootState, summary: PassSummary) =>
  isMissingFromList(state.passList, summary);

/** Writes the file before the list, so every listed pass has one. Calls must not overlap. */
export const storePass =
  (desktopId: string, summary: PassSummary, bytes: Uint8Array): AppThunk =>
  async (dispatch, getState, {blobStorage}) => {
    const getFileRefs = () => selectPasses(getState()).map(pass => pass.fileRef);
    const fileRef = `${createId()}.pkpass`;
    await blobStorage.writeBlob(fileRef, bytes);
    const storedFileRefs = [fileRef, ...getFileRefs()];
    try {
      await dispatch(
        slice.updateState(list => addPassToList(list, {...summary, desktopId, fileRef})),
      );
    } finally {
      for (const unusedFileRef of storedFileRefs.filter(name => !getFileRefs().includes(name))) {
        await blobStorage.removeBlob(unusedFileRef).catch(logError);
      }
    }
  };

/** Changes only these versions of `passes`, never an update that has replaced one since. */
export const updatePasses = (
  passes: Pass[],
  fields: Partial<Pick<Pass, 'isAnnounced' | 'walletStatus'>>,
) =>
  slice.updateState(list => ({
    ...list,
    passes: list.passes.map(pass =>
      passes.some(({fileRef}) => fileRef === pass.fileRef) ? {...pass, ...fields} : pass,
    ),
  }));
