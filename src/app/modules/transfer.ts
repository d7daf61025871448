import type {AppModule} from './AppModule';

export const transferReducers = {};

export const transferModule: AppModule = {};
