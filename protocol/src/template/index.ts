export * from './dateFormat';
export * from './templateBody';
export * from './templateKeyword';
export * from './templateRevisions';
export * from './templateSchema';
export * from './truncateText';
export * from './validateTemplate';
