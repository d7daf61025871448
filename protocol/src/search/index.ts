export * from './searchResultDetailSchema';
export * from './searchSchema';
