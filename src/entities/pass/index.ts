export {isUpdatedPass, type Pass} from './model/passList';
export * from './model/passListSlice';
