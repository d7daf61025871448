import type {AppModule} from './AppModule';

export const keyboardReducers = {};

export const keyboardModule: AppModule = {};
