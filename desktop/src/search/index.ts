export {ResultNotFoundError} from './ResultNotFoundError';
export {openSearchService, type IndexStatus, type SearchService} from './SearchService';
export {sourcesSchema, type Sources} from './sources';
