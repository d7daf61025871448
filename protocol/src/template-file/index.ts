export * from './templateFile';
export * from './TemplateFileError';
