import {
  cachedValuesReducer,
  loadCachedValues,
  refreshCachedValues,
} from '../../entities/cached-value';
import {loadSettings, settingsReducer} from '../../entities/settings';
import {
  eraseExpiredTemplates,
  loadTemplates,
  selectTemplates,
  templatesReducer,
} from '../../entities/template';
import type {AppModule} from './AppModule';

export const templatesReducers = {
  templates: templatesReducer,
  settings: settingsReducer,
  cachedValues: cachedValuesReducer,
};

export const templatesModule: AppModule = {
  loadState: () => async dispatch => {
    await Promise.all([
      dispatch(loadSettings()),
      dispatch(loadTemplates()),
      dispatch(loadCachedValues()),
    ]);
  },
  refreshState: () => async (dispatch, getState) => {
    await dispatch(eraseExpiredTemplates());
    await dispatch(refreshCachedValues(selectTemplates(getState()).flatMap(({blanks}) => blanks)));
  },
};
