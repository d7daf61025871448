import type {AppModule} from './AppModule';

export const desktopReducers = {};

export const desktopModule: AppModule = {};
