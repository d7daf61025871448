export * from './backend';
export * from './letterReplacements';
export * from './link';
export * from './pass';
export * from './search';
export * from './sync';
export * from './template';
export * from './template-file';
