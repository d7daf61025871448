import {fork, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {indexerEventSchema, type IndexerEvent, type IndexerOptions} from './indexer/messages';

const RESTART_DELAY_MS = 5000;

type IndexerListener = {onEvent(event: IndexerEvent): void; onError(error: Error): void};

function forkIndexer(options: IndexerOptions, listener: IndexerListener): ChildProcess {
  const child = fork(require.resolve('./indexer/main'), {
    execArgv: ['--require', require.resolve('tsx/cjs')],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  child.on('message', message => listener.onEvent(indexerEventSchema.parse(message)));
  child.on('error', listener.onError);
  child.send(options);
  return child;
}

/** Runs the indexer in a child process, so that parsing blocks no search, and restarts it. */
export class IndexerProcess {
  private child: ChildProcess;
  private restartTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly options: IndexerOptions,
    private readonly listener: IndexerListener,
  ) {
    this.child = this.startChild();
  }

  async stop(): Promise<void> {
    clearTimeout(this.restartTimer);
    this.child.removeAllListeners('exit').removeAllListeners('message');
    if (this.child.kill()) {
      await once(this.child, 'exit');
    }
  }

  private startChild(): ChildProcess {
    return forkIndexer(this.options, this.listener).once('exit', (exitCode, signal) => {
      this.restartTimer = setTimeout(() => {
        this.child = this.startChild();
      }, RESTART_DELAY_MS);
      this.listener.onError(
        new Error(
          `The indexer exited (${signal ?? `code ${exitCode}`}); restarting in ${RESTART_DELAY_MS} ms.`,
        ),
      );
    });
  }
}
