import {openPassStore} from '../../passes';
import {IndexWriter} from '../database/IndexWriter';
import {openIndexDatabase} from '../database/openIndexDatabase';
import {indexerOptionsSchema, type IndexerEvent, type IndexerOptions} from './messages';
import {ProgressTracker} from './ProgressTracker';
import {SourceIndexer} from './SourceIndexer';

function sendEvent(event: IndexerEvent): void {
  process.send?.(event);
}

function startIndexing({dataDirectory, sources}: IndexerOptions): void {
  const writer = new IndexWriter(openIndexDatabase(dataDirectory));
  const passStore = openPassStore(dataDirectory);
  const mailSources = sources.filter(source => source.kind === 'mail');
  passStore.replaceMailSources(
    mailSources.map(source => source.directory),
    Date.now(),
  );
  const progress = new ProgressTracker(writer, current =>
    sendEvent({type: 'progress', progress: current}),
  );
  progress.beginTask();
  for (const source of sources) {
    const sourceId = writer.getSourceId(source);
    const context = {source, sourceId, writer, passStore, progress, sendEvent};
    new SourceIndexer(context).start(dataDirectory);
  }
  progress.endTask();
}

process.once('message', message => startIndexing(indexerOptionsSchema.parse(message)));
process.on('disconnect', () => process.exit());
// Ctrl+C signals the whole process group; the daemon stops this process as part of its shutdown.
process.on('SIGINT', () => {});
