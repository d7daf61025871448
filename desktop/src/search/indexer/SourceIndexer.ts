import {opendirSync, type Stats} from 'node:fs';
import {getErrorMessage} from '../../errors';
import {getFileSignature} from '../findSourceFile';
import {indexFile, reportSkippedFile, type IndexContext} from './indexFile';
import {watchSource} from './watchSource';

/** The relative path under which an error of the source directory itself is recorded. */
const ROOT_PATH = '';
/** Collects a burst of changes into one transaction. */
const BATCH_DELAY_MS = 100;

/** Keeps one source indexed. A live change is processed ahead of the scan's backlog. */
export class SourceIndexer {
  private readonly changedPaths = new Set<string>();
  private readonly errorPaths = new Set<string>();
  /** Processed from the end. */
  private backlog: string[] = [];
  private isBusy = true;

  constructor(private readonly context: IndexContext) {}

  start(dataDirectory: string): void {
    const {source, progress} = this.context;
    progress.beginTask();
    try {
      // The watcher waits for a missing directory without reporting it.
      opendirSync(source.directory).closeSync();
    } catch (error) {
      this.reportError(ROOT_PATH, getErrorMessage(error));
    }
    watchSource(source, dataDirectory, {
      onScanComplete: files => this.enqueueScan(files),
      onFileChange: relativePath => this.enqueueChange(relativePath),
      onError: (relativePath, reason) => this.reportError(relativePath, reason),
    });
  }

  private reportError(relativePath: string, reason: string): void {
    this.errorPaths.add(relativePath);
    reportSkippedFile(this.context, relativePath, reason);
    this.context.writer.commit();
  }

  private enqueueScan(files: Map<string, Stats>): void {
    const {source, sourceId, writer, passStore, progress} = this.context;
    const signatures = writer.getFileSignatures(sourceId);
    // Recent files come first, except for missed mail, whose order becomes that of the pass list.
    const isMissedMail =
      source.kind === 'mail' && passStore.getMailSource(source.directory).scannedAt !== null;
    const sortDirection = isMissedMail ? -1 : 1;
    const modifiedPaths = [...files]
      .filter(([relativePath, stats]) => signatures.get(relativePath) !== getFileSignature(stats))
      .sort(([, left], [, right]) => sortDirection * (left.mtimeMs - right.mtimeMs))
      .map(([relativePath]) => relativePath);
    const deletedPaths = [...signatures.keys()].filter(
      relativePath => !files.has(relativePath) && !this.errorPaths.has(relativePath),
    );
    this.backlog = [...modifiedPaths, ...deletedPaths];
    progress.addQueuedFiles(this.backlog.length);
    void this.processQueue();
  }

  private enqueueChange(relativePath: string): void {
    const {sourceId, writer, progress} = this.context;
    if (this.errorPaths.delete(ROOT_PATH)) {
      writer.deleteFile(sourceId, ROOT_PATH);
    }
    if (!this.changedPaths.has(relativePath)) {
      this.changedPaths.add(relativePath);
      progress.addQueuedFiles(1);
    }
    if (!this.isBusy) {
      this.isBusy = true;
      progress.beginTask();
      setTimeout(() => void this.processQueue(), BATCH_DELAY_MS);
    }
  }

  private dequeuePath(): string | undefined {
    const [changedPath] = this.changedPaths;
    if (changedPath === undefined) {
      return this.backlog.pop();
    }
    this.changedPaths.delete(changedPath);
    return changedPath;
  }

  /** A rejection is left unhandled: it ends the process, which the daemon restarts. */
  private async processQueue(): Promise<void> {
    const {source, passStore, progress} = this.context;
    for (let path = this.dequeuePath(); path !== undefined; path = this.dequeuePath()) {
      await indexFile(this.context, path);
      progress.addProcessedFile();
      await progress.runCheckpoint();
    }
    if (source.kind === 'mail' && !this.errorPaths.has(ROOT_PATH)) {
      passStore.markMailSourceScanned(source.directory, Date.now());
    }
    this.isBusy = false;
    progress.endTask();
  }
}
