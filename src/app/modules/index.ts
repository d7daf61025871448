import {combineReducers} from '@reduxjs/toolkit';
import {startupReducer} from '../model/startupSlice';
import {alarmsModule, alarmsReducers} from './alarms';
import {desktopModule, desktopReducers} from './desktop';
import {keyboardModule, keyboardReducers} from './keyboard';
import {passesModule, passesReducers} from './passes';
import {templatesModule, templatesReducers} from './templates';
import {transferModule} from './transfer';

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
});

declare global {
  type RootState = ReturnType<typeof rootReducer>;
}
