import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {logError} from '../../shared/lib';
import type {Services} from '../../shared/services';
import {rootReducer} from '../modules';

export function createStore(services: Services) {
  const listeners = createListenerMiddleware({extra: services, onError: logError});
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // Both checks walk the whole template library on every action.
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
