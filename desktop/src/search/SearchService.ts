import type {
  PassSummary,
  SearchKind,
  SearchPage,
  SearchQuery,
  SearchResultDetail,
} from '@keychime/protocol';
import type {Database} from '../lib/openPrivateDatabase';
import {IndexReader, type IndexCounts} from './database/IndexReader';
import {IndexWriter} from './database/IndexWriter';
import {openIndexDatabase} from './database/openIndexDatabase';
import type {IndexerEvent, IndexProgress, SkippedFile} from './indexer/messages';
import {IndexerProcess} from './IndexerProcess';
import {readFileRange} from './readers/readFileBytes';
import {deleteExportedMessages, getResultFile, resolveOpenPath} from './resultFiles';
import {ResultNotFoundError} from './ResultNotFoundError';
import {listSources, type Sources} from './sources';

export type IndexStatus = IndexProgress & IndexCounts;

type SearchServiceOptions = {
  dataDirectory: string;
  sources: Sources;
  /** Called about once a second while indexing, and after each batch of changes. */
  onStatusChange?(status: IndexStatus): void;
  onFileSkipped?(file: SkippedFile): void;
  /** Called after a new or updated pass is in the pass store. */
  onNewPass?(pass: PassSummary): void;
  /** Called when the indexer process fails. It is restarted, and searches keep working. */
  onError?(error: Error): void;
};

/** The methods that take a result id throw `ResultNotFoundError` if it cannot be served. */
export class SearchService {
  private readonly database: Database;
  private readonly reader: IndexReader;
  /** Absent when there is no source. */
  private readonly indexer?: IndexerProcess;
  private readonly idleWaiters: {resolve(): void; reject(error: Error): void}[] = [];
  private progress: IndexProgress;

  constructor(private readonly options: SearchServiceOptions) {
    const {dataDirectory} = options;
    const sources = listSources(options.sources);
    this.database = openIndexDatabase(dataDirectory);
    // Done before the first search, so that a removed source is never served.
    new IndexWriter(this.database).replaceSources(sources);
    deleteExportedMessages(dataDirectory);
    this.reader = new IndexReader(this.database);
    this.progress = {isIndexing: sources.length > 0, processedFileCount: 0, totalFileCount: 0};
    if (sources.length > 0) {
      this.indexer = new IndexerProcess(
        {dataDirectory, sources},
        {onEvent: event => this.handleEvent(event), onError: error => this.handleError(error)},
      );
    }
  }

  search(query: SearchQuery): SearchPage {
    return this.reader.search(query);
  }

  async getResultDetail(resultId: string): Promise<SearchResultDetail> {
    const {detail, location} = this.reader.getResult(resultId);
    return detail.kind === 'file' ? {...detail, size: getResultFile(location).size} : detail;
  }

  async resolveOpenPath(resultId: string): Promise<string> {
    return resolveOpenPath(this.reader.getResult(resultId).location, this.options.dataDirectory);
  }

  async resolveRevealPath(resultId: string): Promise<string> {
    return getResultFile(this.reader.getResult(resultId).location).path;
  }

  /** `size` is that of the whole file. */
  async readFileChunk(
    fileId: string,
    offset: number,
    length: number,
  ): Promise<{bytes: Uint8Array; size: number}> {
    const {location} = this.reader.getResult(fileId);
    if (location.kind !== 'file') {
      throw new ResultNotFoundError(fileId);
    }
    const file = getResultFile(location);
    return {bytes: readFileRange(file.path, offset, length), size: file.size};
  }

  /** Returns the kinds that have at least one configured directory. */
  getSourceKinds(): SearchKind[] {
    return [...new Set(listSources(this.options.sources).map(source => source.kind))];
  }

  getStatus(): IndexStatus {
    return {...this.progress, ...this.reader.getCounts()};
  }

  getSkippedFiles(): SkippedFile[] {
    return this.reader.getSkippedFiles();
  }

  /** Resolves when the indexer has no known work left; rejects if it fails first. */
  async waitUntilIdle(): Promise<void> {
    if (this.progress.isIndexing) {
      await new Promise<void>((resolve, reject) => this.idleWaiters.push({resolve, reject}));
    }
  }

  async close(): Promise<void> {
    await this.indexer?.stop();
    this.database.close();
  }

  private handleEvent(event: IndexerEvent): void {
    switch (event.type) {
      case 'progress':
        this.progress = event.progress;
        this.options.onStatusChange?.(this.getStatus());
        if (!event.progress.isIndexing) {
          this.idleWaiters.splice(0).forEach(waiter => waiter.resolve());
        }
        break;
      case 'fileSkipped':
        this.options.onFileSkipped?.(event.file);
        break;
      case 'newPass':
        this.options.onNewPass?.(event.pass);
        break;
    }
  }

  private handleError(error: Error): void {
    this.idleWaiters.splice(0).forEach(waiter => waiter.reject(error));
    this.options.onError?.(error);
  }
}

/** Opens the index in `dataDirectory` and starts to bring it up to date with `sources`. */
export function openSearchService(options: SearchServiceOptions): SearchService {
  return new SearchService(options);
}
