export type {ParsedTemplateFile, SkippedEntry} from './lib/importResult';
export {importTemplates, readTemplateFile} from './model/importTemplates';
export {
  planImport,
  type ConflictPolicy,
  type ImportItem,
  type ImportPlan,
} from './model/planImport';
