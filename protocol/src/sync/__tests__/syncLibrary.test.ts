import {MAX_SYNC_PAGE_BYTES, syncLibrary} from '..';
import {createMemoryLibrary} from '../../../../test/createMemoryLibrary';
import {MAX_ENVELOPE_BYTES} from '../../link';
import {createTombstone, reviseFavorite} from '../../template';
import {createManifest} from '../manifest';
import {
  createRecord,
  createTransport,
  editBody,
  listSortedTemplates,
  syncPair,
} from './syncSupport';

const ORIGINAL = createRecord('a');

it('sends one request when the libraries are equal', async () => {
  const sendRequest = jest.fn(createTransport(createMemoryLibrary([ORIGINAL])));

  await syncLibrary(createMemoryLibrary([ORIGINAL]), sendRequest);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('transfers only the records that one side lacks', async () => {
  const phone = createMemoryLibrary([ORIGINAL, createRecord('phone')]);
  const desktop = createMemoryLibrary([ORIGINAL, createRecord('desktop')]);

  const summary = await syncPair(phone, desktop);

  expect(summary).toMatchObject({sentCount: 1, changedCount: 1});
  expect(listSortedTemplates(phone)).toEqual(listSortedTemplates(desktop));
});

it('delivers an edit that was made before, and uploaded after, the last sync', async () => {
  const phoneA = createMemoryLibrary([ORIGINAL]);
  const phoneB = createMemoryLibrary([editBody(ORIGINAL, 'Edited on B', 2000)]);
  const desktop = createMemoryLibrary([ORIGINAL]);
  await syncPair(phoneA, desktop);
  await syncPair(phoneB, desktop);

  await syncPair(phoneA, desktop);

  expect(phoneA.getTemplate('a')?.body).toBe('Edited on B');
});

it('restores later edits and deletions to a desktop that was restored from a backup', async () => {
  const currentTemplates = [
    editBody(ORIGINAL, 'Edited', 2000),
    createTombstone(createRecord('b'), 2000),
  ];
  const restoredDesktop = createMemoryLibrary([ORIGINAL, createRecord('b')]);

  await syncPair(createMemoryLibrary(currentTemplates), restoredDesktop);

  expect(listSortedTemplates(restoredDesktop)).toEqual(currentTemplates);
});

it('propagates templates between two desktops through one phone', async () => {
  const phone = createMemoryLibrary();
  const homeDesktop = createMemoryLibrary([createRecord('home')]);
  const workDesktop = createMemoryLibrary([createRecord('work')]);

  for (const desktop of [homeDesktop, workDesktop, homeDesktop]) {
    await syncPair(phone, desktop);
  }

  const expectedTemplates = [createRecord('home'), createRecord('work')];
  expect(listSortedTemplates(homeDesktop)).toEqual(expectedTemplates);
  expect(listSortedTemplates(workDesktop)).toEqual(expectedTemplates);
});

it('keeps a desktop edit when the phone holds the unedited record', async () => {
  const editedTemplate = editBody(ORIGINAL, 'Edited on the desktop', 2000);
  const phone = createMemoryLibrary([ORIGINAL]);
  const desktop = createMemoryLibrary([editedTemplate]);

  await syncPair(phone, desktop);

  expect([phone.getTemplate('a'), desktop.getTemplate('a')]).toEqual([
    editedTemplate,
    editedTemplate,
  ]);
});

it('reports the version whose content was replaced', async () => {
  const phone = createMemoryLibrary([ORIGINAL]);

  await syncPair(phone, createMemoryLibrary([editBody(ORIGINAL, 'Edited', 2000)]));

  expect(phone.replacedTemplates).toEqual([ORIGINAL]);
});

it('reports no replaced version for a favourite change', async () => {
  const phone = createMemoryLibrary([ORIGINAL]);

  await syncPair(phone, createMemoryLibrary([reviseFavorite(ORIGINAL, 0, 2000)]));

  expect(phone.replacedTemplates).toEqual([]);
});

it('keeps both a text edit and a later reorder from another device', async () => {
  const phone = createMemoryLibrary([reviseFavorite(ORIGINAL, 3, 3000)]);
  const desktop = createMemoryLibrary([editBody(ORIGINAL, 'Edited', 2000)]);

  await syncPair(phone, desktop);

  expect(phone.getTemplate('a')).toMatchObject({body: 'Edited', favOrder: 3});
  expect(desktop.getTemplate('a')).toEqual(phone.getTemplate('a'));
});

it('selects the same version on both sides for equal timestamps', async () => {
  const phone = createMemoryLibrary([editBody(ORIGINAL, 'Alpha', 2000)]);
  const desktop = createMemoryLibrary([editBody(ORIGINAL, 'Omega', 2000)]);

  await syncPair(phone, desktop);

  expect([phone.getTemplate('a')?.body, desktop.getTemplate('a')?.body]).toEqual([
    'Omega',
    'Omega',
  ]);
});

it('keeps a phone edit made while the records are in transit', async () => {
  const phone = createMemoryLibrary([ORIGINAL]);
  const sendRequest = createTransport(createMemoryLibrary([editBody(ORIGINAL, 'Desktop', 2000)]));

  await syncLibrary(phone, params => {
    if (params.step === 'exchange') {
      phone.putTemplate(editBody(ORIGINAL, 'During the sync', 3000));
    }
    return sendRequest(params);
  });

  expect(phone.getTemplate('a')?.body).toBe('During the sync');
});

it.each([
  {templateCount: 4500, bodyLength: 1},
  {templateCount: 80, bodyLength: 10_000},
])(
  'keeps every message within an envelope for $templateCount bodies of $bodyLength characters a side',
  async ({templateCount, bodyLength}) => {
    const createLibrary = (idPrefix: string) =>
      createMemoryLibrary(
        Array.from({length: templateCount}, (_, index) =>
          createRecord(`${idPrefix}${index}`.padEnd(64, '-'), '語'.repeat(bodyLength)),
        ),
      );
    const [phone, desktop] = [createLibrary('phone'), createLibrary('desktop')];
    const messages: object[] = [];

    await syncLibrary(phone, async params => {
      const result = await createTransport(desktop)(params);
      messages.push(params, result);
      return result;
    });

    const byteLengths = messages.map(message => Buffer.byteLength(JSON.stringify(message)));
    expect(Math.max(...byteLengths)).toBeLessThan(MAX_ENVELOPE_BYTES * 0.9);
    expect(phone.listTemplates()).toHaveLength(2 * templateCount);
    expect(desktop.listTemplates()).toHaveLength(2 * templateCount);
  },
);

it('reports a record above the page limit and syncs the others', async () => {
  const oversizedTemplate = {...createRecord('large'), keyword: ';'.repeat(MAX_SYNC_PAGE_BYTES)};
  const desktop = createMemoryLibrary();

  const summary = await syncPair(createMemoryLibrary([oversizedTemplate, ORIGINAL]), desktop);

  expect(summary.oversizedIds).toEqual(['large']);
  expect(desktop.listTemplates()).toEqual([ORIGINAL]);
});

it('fails when the desktop repeats a manifest page', async () => {
  const sync = syncLibrary(createMemoryLibrary(), async () => ({
    type: 'manifest',
    entries: [],
    nextAfterId: 'a',
  }));

  await expect(sync).rejects.toThrow('nextAfterId "a"');
});

it('fails when the desktop defers every requested record', async () => {
  const sendRequest = createTransport(createMemoryLibrary([ORIGINAL]));

  const sync = syncLibrary(createMemoryLibrary(), async params =>
    params.step === 'exchange'
      ? {type: 'records', templates: [], remainingIds: params.requestedIds}
      : sendRequest(params),
  );

  await expect(sync).rejects.toThrow('remainingIds');
});

it('hashes the example record of docs/protocol.md to the documented value', async () => {
  expect(await createManifest([ORIGINAL])).toMatchObject([{hash: 'PEfxjyaLSLxLRzRStswwMw'}]);
});
