import type {AppModule} from './AppModule';

export const passesReducers = {};

export const passesModule: AppModule = {};
