import {combineReducers} from '@reduxjs/toolkit';
import {startupReducer} from '../model/startupSlice';
import {alarmsModule, alarmsReducers} from './alarms';
import {desktopModule, desktopReducers} from './desktop';
import {keyboardModule, keyboardReducers} from './keyboard';
import {passesModule, passesReducers} from './passes';
import {templatesModule, templatesReducers} from './templates';
import {transferModule, transferReducers} from './transfer';

export const appModules = [
  alarmsModule,
  desktopModule,
  keyboardModule,
  passesModule,
  templatesModule,
  transferModule,
];

export const rootReducer = combineReducers({
  startup: startupReducer,
  ...alarmsReducers,
  ...desktopReducers,
  ...keyboardReducers,
  ...passesReducers,
  ...templatesReducers,
  ...transferReducers,
});

declare global {
  type RootState = ReturnType<typeof rootReducer>;
}
