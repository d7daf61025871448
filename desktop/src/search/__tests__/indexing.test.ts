import {appendFileSync, renameSync, rmSync} from 'node:fs';
import {readdir} from 'node:fs/promises';
import {writeSampleData} from '../../../../dev/desktop/sample-data';
import {formatMboxMessage} from '../../../../dev/desktop/sample-data/formatMail';
import {waitUntil} from '../../../../test/backend/waitUntil';
import {trackResource} from '../../__tests__/support/testResources';
import {openPassStore} from '../../passes';
import {openSearchService, sourcesSchema} from '..';
import {IndexWriter} from '../database/IndexWriter';
import {openIndexDatabase} from '../database/openIndexDatabase';
import {indexFile} from '../indexer/indexFile';
import {ProgressTracker} from '../indexer/ProgressTracker';
import {createMail, createSource, DEFAULT_MAIL, searchTitles} from './setUpSearch';

async function openSampleService() {
  const source = createSource('files');
  return source.openService({sources: await writeSampleData(source.directory, Date.now())});
}

/** Indexes a mail file up to its first checkpoint, commits, and never resumes, as after a kill. */
function indexUntilFirstCommit(dataDirectory: string, directory: string, relativePath: string) {
  const source = {kind: 'mail', directory} as const;
  const writer = new IndexWriter(trackResource(openIndexDatabase(dataDirectory)));
  const passStore = trackResource(openPassStore(dataDirectory));
  writer.replaceSources([source]);
  const context = {source, sourceId: writer.getSourceId(source), writer, passStore};
  return new Promise<void>(resolve => {
    class InterruptedTracker extends ProgressTracker {
      override runCheckpoint(): Promise<void> {
        writer.commit();
        resolve();
        return new Promise(() => {});
      }
    }
    const progress = new InterruptedTracker(writer, jest.fn());
    void indexFile({...context, progress, sendEvent: jest.fn()}, relativePath);
  });
}

it('returns all five kinds of the sample data, newest first', async () => {
  const service = await openSampleService();

  expect(service.search({query: 'lisbon'}).results).toMatchObject([
    {kind: 'mail', title: 'Your booking is confirmed'},
    {kind: 'file', title: 'Trip budget.pdf', snippet: 'Documents/Travel/Lisbon'},
    {kind: 'note', title: 'Places to eat'},
    {kind: 'message', title: 'Priya', snippet: 'Are we still on for Lisbon?'},
    {kind: 'contact', title: 'Inês Carvalho', date: null},
  ]);
});

it('returns only the requested kind', async () => {
  const service = await openSampleService();

  expect(service.search({query: 'lisbon', kind: 'note'}).results).toMatchObject([{kind: 'note'}]);
});

it('replaces the content of an edited note', async () => {
  const source = createSource('notes', {'a.md': 'lisbon before'});
  const service = await source.openService();

  source.writeFile('a.md', 'lisbon after');
  await waitUntil(() => searchTitles(service, 'after').length > 0);

  expect(service.search({query: 'lisbon'}).results).toMatchObject([{snippet: 'lisbon after'}]);
});

it('keeps the id of an edited note', async () => {
  const source = createSource('notes', {'a.md': 'before'});
  const service = await source.openService();
  const id = service.search({query: 'before'}).results[0]?.id;

  source.writeFile('a.md', 'after');
  await waitUntil(() => searchTitles(service, 'after').length > 0);

  expect(service.search({query: 'after'}).results).toMatchObject([{id}]);
});

it('removes the files of a deleted directory', async () => {
  const source = createSource('notes', {'old/a.md': 'lisbon', 'b.md': 'lisbon'});
  const service = await source.openService();

  rmSync(source.getPath('old'), {recursive: true});
  await waitUntil(() => service.getStatus().itemCount === 1);

  expect(searchTitles(service, 'lisbon')).toEqual(['b']);
});

it('indexes a message that is appended to an mbox', async () => {
  const source = createSource('mail', {Inbox: formatMboxMessage(DEFAULT_MAIL)});
  const service = await source.openService();

  appendFileSync(source.getPath('Inbox'), formatMboxMessage({...DEFAULT_MAIL, subject: 'Gate'}));
  await waitUntil(() => service.getStatus().itemCount === 2);

  expect(searchTitles(service, 'lisbon')).toEqual(['Gate', 'Booking']);
});

it('keeps the id of a Maildir message that moves from new to cur', async () => {
  const source = createSource('mail', {'new/1': createMail(), 'cur/.keep': ''});
  const service = await source.openService();
  const id = service.search({query: 'lisbon'}).results[0]?.id ?? '';

  renameSync(source.getPath('new/1'), source.getPath('cur/1'));
  await waitUntil(() => service.resolveRevealPath(id));

  expect(await service.resolveRevealPath(id)).toBe(source.getPath('cur/1'));
});

it('lists a message that is in two mailboxes once', async () => {
  const source = createSource('mail', {
    'a.eml': createMail(),
    All: formatMboxMessage(DEFAULT_MAIL),
  });

  expect(searchTitles(await source.openService(), 'lisbon')).toEqual(['Booking']);
});

it('reads only the files that changed while it was closed', async () => {
  const source = createSource('notes', {'a.md': 'lisbon', 'b.md': 'lisbon', 'c.md': 'lisbon'});
  await (await source.openService()).close();
  source.writeFile('b.md', 'porto');
  rmSync(source.getPath('c.md'));

  const service = await source.openService();

  expect(service.getStatus()).toMatchObject({processedFileCount: 2, totalFileCount: 2});
  expect(searchTitles(service, 'lisbon')).toEqual(['a']);
});

it('reports an invalid file and indexes the others', async () => {
  const source = createSource('mail', {'bad.emlx': 'text', 'good.eml': createMail()});
  const onFileSkipped = jest.fn();

  const service = await source.openService({onFileSkipped});

  const expected = {
    path: source.getPath('bad.emlx'),
    reason: expect.stringContaining('byte count'),
  };
  expect(onFileSkipped.mock.calls).toEqual([[expected]]);
  expect(service.getSkippedFiles()).toEqual([expected]);
  expect(searchTitles(service, 'lisbon')).toEqual(['Booking']);
});

it('indexes the valid cards of a file that has a truncated card', async () => {
  const cards = 'BEGIN:VCARD\nVERSION:3.0\nFN:Ann\nBEGIN:VCARD\nVERSION:3.0\nFN:Ana\nEND:VCARD';

  const service = await createSource('contacts', {'a.vcf': cards}).openService();

  expect(searchTitles(service, 'an')).toEqual(['Ana']);
  expect(service.getStatus().skippedFileCount).toBe(1);
});

it('reports a missing source directory', async () => {
  const source = createSource('notes');
  rmSync(source.directory, {recursive: true});

  const service = await source.openService();

  expect(service.getSkippedFiles()).toMatchObject([{path: source.directory}]);
});

it('indexes a missing source directory once it appears', async () => {
  const source = createSource('notes');
  rmSync(source.directory, {recursive: true});
  const service = await source.openService();

  source.writeFile('../outside.md', 'lisbon');
  source.writeFile('a.md', 'lisbon');
  await waitUntil(() => service.getStatus().itemCount > 0);

  expect(service.getSkippedFiles()).toEqual([]);
  expect(searchTitles(service, 'lisbon')).toEqual(['a']);
});

it('indexes each message exactly once after an interruption inside an mbox', async () => {
  const mbox = ['One', 'Two', 'Six'].map(subject => formatMboxMessage({...DEFAULT_MAIL, subject}));
  const source = createSource('mail', {Inbox: mbox.join('')});
  await indexUntilFirstCommit(source.dataDirectory, source.directory, 'Inbox');

  const service = await source.openService();

  expect(service.getStatus().itemCount).toBe(3);
  expect(searchTitles(service, 'lisbon')).toEqual(['Six', 'Two', 'One']);
});

it('rebuilds a corrupt index', async () => {
  const source = createSource('notes', {
    'a.md': 'lisbon',
    '../data/index-v1.db': 'not a database'.repeat(100),
  });

  expect(searchTitles(await source.openService(), 'lisbon')).toEqual(['a']);
});

it('deletes an index that has another version', async () => {
  const source = createSource('notes', {'../data/index-v0.db': ''});

  await source.openService();

  expect(await readdir(source.dataDirectory)).not.toContain('index-v0.db');
});

it('serves nothing from a source that was removed from the configuration', async () => {
  const {dataDirectory, openService} = createSource('notes', {'a.md': 'lisbon'});
  await (await openService()).close();

  const service = trackResource(
    openSearchService({dataDirectory, sources: sourcesSchema.parse({})}),
  );

  expect(searchTitles(service, 'lisbon')).toEqual([]);
  expect(service.getSourceKinds()).toEqual([]);
});

it('is idle from the start when there is no source', () => {
  const {dataDirectory} = createSource('notes');

  const service = trackResource(
    openSearchService({dataDirectory, sources: sourcesSchema.parse({})}),
  );

  expect(service.getStatus().isIndexing).toBe(false);
});

it('rejects a relative source directory', () => {
  expect(() => sourcesSchema.parse({notes: ['Notes']})).toThrow('absolute path');
});
