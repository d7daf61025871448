import {randomBytes} from 'node:crypto';
import {truncateSync} from 'node:fs';
import path from 'node:path';
import {downloadFile, FILE_CHUNK_BYTES, MAX_DOWNLOAD_BYTES} from '@keychime/protocol';
import {startTestDesktop} from './support/startTestDesktop';

/** Indexes one file whose name contains "report" and returns its search result. */
async function searchForFile(relativePath: string, content: string | Uint8Array) {
  const desktop = await startTestDesktop({files: {[relativePath]: content}});
  const phone = await desktop.pairPhone();
  await desktop.getDaemon().waitUntilIndexed();
  const {results} = await phone.callMethod('searchDesktop', {query: 'report'});
  const resultId = results[0]?.id ?? '';
  const detail = await phone.callMethod('getSearchResult', {resultId});
  const fileId = detail.kind === 'file' ? detail.fileId : '';
  const filePath = path.join(desktop.homeDirectory, relativePath);
  return {desktop, phone, resultId, detail, fileId, filePath};
}

it('reports the configured source kinds and no progress once indexing has finished', async () => {
  const {phone} = await searchForFile('notes/report.md', 'Text');

  expect(await phone.callMethod('getStatus', {})).toMatchObject({
    sourceKinds: ['note'],
    indexing: null,
    hasPaidTier: false,
  });
});

it('returns the text of a note result', async () => {
  const {detail} = await searchForFile('notes/report.md', 'Sales rose.');

  expect(detail).toMatchObject({kind: 'note', text: 'Sales rose.'});
});

it('treats quotes, * and NEAR in a query as plain text', async () => {
  const {phone} = await searchForFile('notes/report.md', 'Sales rose.');
  const queries = ['"sales', 'sales*)', 'NEAR(sales rose)'];

  const pages = await Promise.all(queries.map(query => phone.callMethod('searchDesktop', {query})));

  expect(pages.map(page => page.results.length)).toEqual([1, 1, 0]);
});

it.each([
  ['openSearchResult', 'openPath'],
  ['revealSearchResult', 'revealPath'],
] as const)('passes the path of the result of %s to %s', async (method, effectName) => {
  const {desktop, phone, resultId, filePath} = await searchForFile('notes/report.md', 'Text');

  await phone.callMethod(method, {resultId});

  expect(desktop.effects[effectName].mock.calls).toEqual([[filePath]]);
});

it.each(['report.pdf.exe', 'report.pkg', 'report.url', 'report', 'Setup.app/report.sh'])(
  'reveals %s instead of opening it',
  async relativePath => {
    const {desktop, phone, resultId, filePath} = await searchForFile(`files/${relativePath}`, '');

    const result = await phone.callMethod('openSearchResult', {resultId});

    expect(result).toEqual({isRevealed: true});
    expect(desktop.effects.revealPath.mock.calls).toEqual([[filePath]]);
    expect(desktop.effects.openPath).not.toHaveBeenCalled();
  },
);

it('opens a document whose extension is in upper case', async () => {
  const {desktop, phone, resultId, filePath} = await searchForFile('files/report.PDF', '');

  await phone.callMethod('openSearchResult', {resultId});

  expect(desktop.effects.openPath.mock.calls).toEqual([[filePath]]);
});

it('answers openFailed when the operating system cannot open a result', async () => {
  const {desktop, phone, resultId} = await searchForFile('notes/report.md', 'Text');
  desktop.effects.openPath.mockRejectedValue(new Error('xdg-open exited with code 3'));

  const result = phone.callMethod('openSearchResult', {resultId});

  await expect(result).rejects.toMatchObject({code: 'openFailed'});
});

it('answers notFound to a path in place of a result id', async () => {
  const {desktop, phone} = await searchForFile('notes/report.md', 'Text');

  const result = phone.callMethod('openSearchResult', {resultId: 'notes/report.md'});

  await expect(result).rejects.toMatchObject({code: 'notFound'});
  expect(desktop.effects.openPath).not.toHaveBeenCalled();
});

it.each([0, FILE_CHUNK_BYTES, 2 * FILE_CHUNK_BYTES + 1])(
  'downloads a file of %d bytes unchanged',
  async byteCount => {
    const content = randomBytes(byteCount);
    const {phone, fileId} = await searchForFile('files/report.pdf', content);

    expect(content.equals(await downloadFile(phone, fileId))).toBe(true);
  },
);

it('answers fileTooLarge to the first chunk of a file above the limit', async () => {
  const {phone, fileId, filePath} = await searchForFile('files/report.pdf', '');
  truncateSync(filePath, MAX_DOWNLOAD_BYTES + 1);

  const chunk = phone.callMethod('getFileChunk', {fileId, offset: 0});

  await expect(chunk).rejects.toMatchObject({code: 'fileTooLarge'});
});

it('fails with fileChanged when a file shrinks during its download', async () => {
  const content = randomBytes(2 * FILE_CHUNK_BYTES);
  const {phone, fileId, filePath} = await searchForFile('files/report.pdf', content);

  const download = downloadFile(phone, fileId, {onProgress: () => truncateSync(filePath, 10)});

  await expect(download).rejects.toMatchObject({code: 'fileChanged'});
});

it('fails with aborted when the signal aborts between chunks', async () => {
  const {phone, fileId} = await searchForFile(
    'files/report.pdf',
    randomBytes(2 * FILE_CHUNK_BYTES),
  );
  const controller = new AbortController();

  const download = downloadFile(phone, fileId, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(download).rejects.toMatchObject({code: 'aborted'});
});
