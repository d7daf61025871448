import type {AppModule} from './AppModule';

export const alarmsReducers = {};

export const alarmsModule: AppModule = {};
