import {Mutex} from 'async-mutex';
import {minutesToMilliseconds} from 'date-fns/minutesToMilliseconds';
import {shallowEqual} from 'react-redux';
import {selectCachedValues} from '../../../entities/cached-value';
import {selectSettings} from '../../../entities/settings';
import {selectTemplates} from '../../../entities/template';
import {addAppListener, type AppThunk} from '../../../shared/lib';
import type {TemplateHost} from '../../../shared/services';
import {buildTemplateSnapshot, type SnapshotInput} from './buildTemplateSnapshot';
import {selectPasteReadyResult, updatePasteReadyResult} from './pasteReadyResultSlice';
import {serializeSnapshot} from './serializeSnapshot';

const RESULT_LIFETIME_MS = minutesToMilliseconds(10);

const publishMutex = new Mutex();
const publishedInputs = new WeakMap<TemplateHost, SnapshotInput>();

function selectStoredInput(state: RootState): Omit<SnapshotInput, 'locale'> {
  const {userName, themeName} = selectSettings(state);
  return {
    templates: selectTemplates(state),
    cachedValues: selectCachedValues(state),
    pasteReadyResult: selectPasteReadyResult(state),
    userName,
    themeName,
  };
}

/** Runs are serialized and read the state inside the lock, so the last write is never stale. */
const publishSnapshot =
  (): AppThunk =>
  (_dispatch, getState, {templateHost, device}) =>
    publishMutex.runExclusive(async () => {
      const input = {...selectStoredInput(getState()), locale: device.getRegionalSettings().locale};
      if (!shallowEqual(input, publishedInputs.get(templateHost))) {
        await templateHost.publishSnapshot(serializeSnapshot(buildTemplateSnapshot(input)));
        publishedInputs.set(templateHost, input);
      }
    });

export const startSnapshotListener = (): AppThunk<void> => dispatch => {
  dispatch(
    addAppListener({
      predicate: (_action, state, previousState) =>
        !shallowEqual(selectStoredInput(state), selectStoredInput(previousState)),
      effect: () => dispatch(publishSnapshot()),
    }),
  );
};

/** Removes an expired Paste-ready result, then publishes the snapshot unless it is current. */
export const refreshSnapshot =
  (): AppThunk =>
  async (dispatch, getState, {clock}) => {
    if (selectPasteReadyResult(getState())) {
      await dispatch(
        updatePasteReadyResult(result =>
          result && clock.getNow() < result.expiresAt ? result : null,
        ),
      );
    }
    await dispatch(publishSnapshot());
  };

/** Offers `text` at the top of the keyboard for ten minutes. Resolves once the keyboard can read it. */
export const offerResultToKeyboard =
  ({templateId, text}: {templateId: string; text: string}): AppThunk =>
  async (dispatch, _getState, {clock}) => {
    const createdAt = clock.getNow();
    const expiresAt = createdAt + RESULT_LIFETIME_MS;
    await dispatch(updatePasteReadyResult(() => ({templateId, text, createdAt, expiresAt})));
    await dispatch(publishSnapshot());
  };
