import {readFileSync, rmSync, symlinkSync} from 'node:fs';
import path from 'node:path';
import {formatMboxMessage} from '../../../../dev/desktop/sample-data/formatMail';
import {ResultNotFoundError, type SearchService} from '..';
import {createMail, createSource, DEFAULT_MAIL, searchTitles} from './setUpSearch';

function findResultId(service: SearchService, query: string): string {
  const {results} = service.search({query});
  expect(results).toHaveLength(1);
  return results[0]?.id ?? '';
}

it('does not index hidden files or directories', async () => {
  const source = createSource('files', {
    '.a.txt': 'x',
    '.git/b.txt': 'x',
    '~$c.txt': 'x',
    'd.txt': 'x',
  });

  expect(searchTitles(await source.openService(), 'x')).toEqual(['d.txt']);
});

it('indexes a Maildir++ mailbox but not its tmp directory or other hidden mail', async () => {
  const source = createSource('mail', {
    '.Sent/cur/1': createMail({subject: 'Sent'}),
    '.Sent/tmp/2.eml': createMail({subject: 'Partial'}),
    '.private/3.eml': createMail({subject: 'Hidden'}),
  });

  expect(searchTitles(await source.openService(), 'lisbon')).toEqual(['Sent']);
});

it('does not index a data directory that is inside a source', async () => {
  const source = createSource('files', {'data/key.txt': 'x', 'a.txt': 'x'});

  const service = await source.openService({dataDirectory: source.getPath('data')});

  expect(service.getStatus().itemCount).toBe(1);
});

it('does not index the target of a symbolic link', async () => {
  const source = createSource('files', {'../outside/secret.txt': 'secret'});
  symlinkSync(source.getPath('../outside'), source.getPath('directory-link'));
  symlinkSync(source.getPath('../outside/secret.txt'), source.getPath('file-link.txt'));

  expect((await source.openService()).getStatus().itemCount).toBe(0);
});

it('indexes a source directory that is itself a symbolic link', async () => {
  const source = createSource('files', {'../target/a.txt': 'x'});
  rmSync(source.directory, {recursive: true});
  symlinkSync(source.getPath('../target'), source.directory);

  expect(searchTitles(await source.openService(), 'x')).toEqual(['a.txt']);
});

it.each(['inner', 'inner/a.txt'])('serves nothing after %s becomes a symbolic link', async link => {
  const source = createSource('files', {'inner/a.txt': 'x', '../outside/inner/a.txt': 'secret'});
  const service = await source.openService();
  const id = findResultId(service, 'x');

  rmSync(source.getPath(link), {recursive: true});
  symlinkSync(source.getPath(`../outside/${link}`), source.getPath(link));

  await expect(service.readFileChunk(id, 0, 10)).rejects.toThrow(ResultNotFoundError);
  await expect(service.resolveOpenPath(id)).rejects.toThrow(ResultNotFoundError);
  await expect(service.resolveRevealPath(id)).rejects.toThrow(ResultNotFoundError);
});

it('rejects a path as a result id', async () => {
  const source = createSource('files', {'a.txt': 'x'});
  const service = await source.openService();

  await expect(service.getResultDetail(source.getPath('a.txt'))).rejects.toThrow(
    ResultNotFoundError,
  );
});

it('returns a short last chunk with the size of the whole file', async () => {
  const service = await createSource('files', {'a.bin': '0123456789'}).openService();

  const chunk = await service.readFileChunk(findResultId(service, 'a.bin'), 8, 4);

  expect(chunk).toEqual({bytes: Buffer.from('89'), size: 10});
});

it('does not serve a whole mbox through the id of one message', async () => {
  const service = await createSource('mail', {
    Inbox: formatMboxMessage(DEFAULT_MAIL),
  }).openService();

  await expect(service.readFileChunk(findResultId(service, 'lisbon'), 0, 10)).rejects.toThrow(
    ResultNotFoundError,
  );
});

it('opens a message of an mbox as an .eml file that contains only that message', async () => {
  const mbox = ['First', 'Second'].map(subject => formatMboxMessage({...DEFAULT_MAIL, subject}));
  const service = await createSource('mail', {Inbox: mbox.join('')}).openService();

  const openPath = await service.resolveOpenPath(findResultId(service, 'second'));

  expect(path.extname(openPath)).toBe('.eml');
  expect(readFileSync(openPath, 'utf8').match(/^(From |Subject: ).*/gm)).toEqual([
    'Subject: Second',
  ]);
});

it('opens the same message after compaction moves it inside its mbox', async () => {
  const mbox = ['One', 'Two', 'Six'].map(subject => formatMboxMessage({...DEFAULT_MAIL, subject}));
  const source = createSource('mail', {Inbox: mbox.join('')});
  const service = await source.openService();
  const resultId = findResultId(service, 'two');

  source.writeFile('Inbox', mbox.slice(1).join(''));
  const openPath = await service.resolveOpenPath(resultId);

  expect(readFileSync(openPath, 'utf8')).toContain('Subject: Two');
});
