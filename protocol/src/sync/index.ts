export {answerSyncRequest} from './answerSyncRequest';
export {mergeTemplate, type TemplateChange, type TemplateLookup} from './mergeTemplates';
export {syncLibrary, type SendSyncRequest, type SyncSummary} from './syncLibrary';
export {MAX_SYNC_PAGE_BYTES, syncParamsSchema, syncResultSchema} from './syncSchema';
export type {TemplateLibrary} from './templateLibrary';
export {getTemplateByteLength} from './templatePage';
