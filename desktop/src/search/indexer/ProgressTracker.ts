import {setImmediate} from 'node:timers/promises';
import type {IndexWriter} from '../database/IndexWriter';
import type {IndexProgress} from './messages';

const COMMIT_INTERVAL_MS = 1000;
const YIELD_INTERVAL_MS = 50;

/** Commits the work of all sources at intervals, and reports progress once it is searchable. */
export class ProgressTracker {
  private activeTaskCount = 0;
  private processedFileCount = 0;
  private totalFileCount = 0;
  private lastCommitTime = performance.now();
  private lastYieldTime = performance.now();

  constructor(
    private readonly writer: IndexWriter,
    private readonly onProgress: (progress: IndexProgress) => void,
  ) {}

  beginTask(): void {
    if (this.activeTaskCount === 0) {
      this.totalFileCount -= this.processedFileCount;
      this.processedFileCount = 0;
      this.lastCommitTime = performance.now();
    }
    this.activeTaskCount += 1;
  }

  endTask(): void {
    this.activeTaskCount -= 1;
    this.commit();
  }

  addQueuedFiles(fileCount: number): void {
    this.totalFileCount += fileCount;
  }

  addProcessedFile(): void {
    this.processedFileCount += 1;
  }

  /** Called between units of work. Lets file system events and other sources run. */
  async runCheckpoint(): Promise<void> {
    if (performance.now() - this.lastCommitTime >= COMMIT_INTERVAL_MS) {
      this.commit();
    }
    if (performance.now() - this.lastYieldTime >= YIELD_INTERVAL_MS) {
      await setImmediate();
      this.lastYieldTime = performance.now();
    }
  }

  private commit(): void {
    this.writer.commit();
    this.lastCommitTime = performance.now();
    this.onProgress({
      isIndexing: this.activeTaskCount > 0,
      processedFileCount: this.processedFileCount,
      totalFileCount: this.totalFileCount,
    });
  }
}
