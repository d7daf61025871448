export * from './fileContent';
export * from './templateFile';
export * from './TemplateFileError';
