import {rmSync, utimesSync} from 'node:fs';
import path from 'node:path';
import {deliverPassMail} from '../../../../dev/desktop/sample-data';
import {createPassFile, SAMPLE_PASSES} from '../../../../dev/desktop/sample-data/createPassFile';
import {waitUntil} from '../../../../test/backend/waitUntil';
import {trackResource} from '../../__tests__/support/testResources';
import {createMail, createSource} from '../../search/__tests__/setUpSearch';
import {openPassStore} from '..';

const TICKET = createPassFile(SAMPLE_PASSES.eventTicket);

it('stores and announces a pass that is delivered while the service runs', async () => {
  const source = createSource('mail');
  const onNewPass = jest.fn();
  await source.openService({onNewPass});

  await deliverPassMail(source.directory);
  await waitUntil(() => onNewPass.mock.calls.length > 0);

  const passes = trackResource(openPassStore(source.dataDirectory)).listPasses();
  expect(passes).toMatchObject([{title: 'Bristol to Lisbon'}]);
  expect(onNewPass.mock.calls).toEqual([passes]);
});

it('announces a pass with a generic MIME type that arrived while the service was closed', async () => {
  const source = createSource('mail');
  await (await source.openService()).close();
  const attachment = {
    fileName: 'Ticket.PKPASS',
    mimeType: 'application/octet-stream',
    bytes: TICKET,
  };
  source.writeFile('a.eml', createMail({date: Date.now(), attachments: [attachment]}));
  const onNewPass = jest.fn();

  await source.openService({onNewPass});

  expect(onNewPass.mock.calls).toMatchObject([[{title: 'Night at the Opera'}]]);
});

it('lists the passes that arrived while the service was closed newest first', async () => {
  const source = createSource('mail');
  await (await source.openService()).close();
  [TICKET, createPassFile(SAMPLE_PASSES.boardingPass)].forEach((bytes, index) => {
    const date = Date.now() - (2 - index) * 60_000;
    const attachments = [{fileName: 'a.pkpass', mimeType: 'application/zip', bytes}];
    source.writeFile(`${index}.eml`, createMail({date, attachments}));
    utimesSync(source.getPath(`${index}.eml`), new Date(date), new Date(date));
  });

  await source.openService();

  expect(trackResource(openPassStore(source.dataDirectory)).listPasses()).toMatchObject([
    {kind: 'boardingPass'},
    {kind: 'eventTicket'},
  ]);
});

it.each([
  ['attachment', 0],
  ['message', 1],
])('announces a pass of Apple Mail when its %s file is written last', async (_, existingIndex) => {
  const files = Object.entries({
    'Data/Messages/7.partial.emlx': `999\n${createMail({date: Date.now()})}`,
    'Data/Attachments/7/2/ticket.pkpass': TICKET,
  });
  const source = createSource('mail', Object.fromEntries(files.splice(existingIndex, 1)));
  const onNewPass = jest.fn();
  await source.openService({onNewPass});

  files.forEach(([relativePath, content]) => source.writeFile(relativePath, content));
  await waitUntil(() => onNewPass.mock.calls.length > 0);

  expect(onNewPass.mock.calls).toMatchObject([[{title: 'Night at the Opera'}]]);
});

it('does not announce an existing mailbox on the first scan', async () => {
  const source = createSource('mail');
  await deliverPassMail(source.directory);
  const onNewPass = jest.fn();

  const service = await source.openService({onNewPass});

  expect(service.getStatus()).toMatchObject({processedFileCount: 1, skippedFileCount: 0});
  expect(onNewPass).not.toHaveBeenCalled();
});

it('does not announce an existing mailbox when the index is rebuilt', async () => {
  const source = createSource('mail');
  await deliverPassMail(source.directory);
  await (await source.openService()).close();
  for (const suffix of ['', '-wal', '-shm']) {
    rmSync(path.join(source.dataDirectory, `index-v1.db${suffix}`), {force: true});
  }
  const onNewPass = jest.fn();

  const service = await source.openService({onNewPass});

  expect(service.getStatus()).toMatchObject({processedFileCount: 1, skippedFileCount: 0});
  expect(onNewPass).not.toHaveBeenCalled();
});
