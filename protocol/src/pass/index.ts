export * from './passSchema';
