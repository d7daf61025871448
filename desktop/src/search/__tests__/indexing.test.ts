import {once} from 'node:events';
import {appendFileSync, renameSync, rmSync, writeFileSync} from 'node:fs';
import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {writeSampleData} from '../../../../dev/desktop/sample-data';
import {formatMboxMessage} from '../../../../dev/desktop/sample-data/formatMail';
import {waitUntil} from '../../../../test/backend/waitUntil';
import {openSearchService, sourcesSchema} from '..';
import {forkIndexer} from '../IndexerProcess';
import {createMail, createSource, DEFAULT_MAIL, searchTitles, trackResource} from './setUpSearch';

async function openSampleService() {
  const source = createSource('files');
  return source.openService({sources: await writeSampleData(source.directory, Date.now())});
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

it('replaces the content of an edited note and keeps its id', async () => {
  const source = createSource('notes', {'a.md': 'before'});
  const service = await source.openService();
  const id = service.search({query: 'before'}).results[0]?.id;

  source.writeFile('a.md', 'after');
  await waitUntil(() => searchTitles(service, 'before').length === 0);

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

it('reports a missing source directory until it appears', async () => {
  const source = createSource('notes');
  rmSync(source.directory, {recursive: true});
  const service = await source.openService();
  const initialSkippedFiles = service.getSkippedFiles();

  source.writeFile('../outside.md', 'lisbon');
  source.writeFile('a.md', 'lisbon');
  await waitUntil(() => service.getStatus().itemCount > 0);

  expect(initialSkippedFiles).toMatchObject([{path: source.directory}]);
  expect(service.getSkippedFiles()).toEqual([]);
  expect(searchTitles(service, 'lisbon')).toEqual(['a']);
});

it('indexes each message exactly once after the indexer is killed inside an mbox', async () => {
  const messageCount = 12_000;
  const source = createSource('mail');
  await (await source.openService()).close();
  const messages = Array.from({length: messageCount}, (_, number) =>
    formatMboxMessage({...DEFAULT_MAIL, subject: `Booking ${number}`}),
  );
  source.writeFile('Inbox', messages.join(''));
  let commitCount = 0;
  const child = forkIndexer(
    {dataDirectory: source.dataDirectory, sources: [{kind: 'mail', directory: source.directory}]},
    // The first event precedes the scan; the second follows the first batch of messages.
    {onEvent: () => ++commitCount === 2 && child.kill('SIGKILL'), onError: jest.fn()},
  );
  await once(child, 'exit');

  const service = await source.openService();

  expect(service.getStatus().itemCount).toBe(messageCount);
  expect(searchTitles(service, 'booking 11999')).toEqual(['Booking 11999']);
});

it.each(['index-v0.db', 'index-v1.db'])(
  'rebuilds the index when %s is unusable',
  async fileName => {
    const source = createSource('notes', {'a.md': 'lisbon', '../data/other': ''});
    writeFileSync(path.join(source.dataDirectory, fileName), 'not a database'.repeat(100));

    const service = await source.openService();

    expect(searchTitles(service, 'lisbon')).toEqual(['a']);
    expect(await readdir(source.dataDirectory)).not.toContain('index-v0.db');
  },
);

it('serves nothing from a source that was removed from the configuration', async () => {
  const {dataDirectory, openService} = createSource('notes', {'a.md': 'lisbon'});
  await (await openService()).close();

  const service = trackResource(
    openSearchService({dataDirectory, sources: sourcesSchema.parse({})}),
  );

  expect(searchTitles(service, 'lisbon')).toEqual([]);
  expect(service.getSourceKinds()).toEqual([]);
});

it('rejects a relative source directory', () => {
  expect(() => sourcesSchema.parse({notes: ['Notes']})).toThrow('absolute path');
});
