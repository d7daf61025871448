import {encodeTemplateFile} from '@keychime/protocol';
import {loadSampleTemplates} from '../../../../dev/sample-data/sampleTemplates';
import {startTestApp} from '../../../../test/renderApp';
import type {AppStore} from '../../../app';
import {
  deleteTemplate,
  editTemplate,
  selectFavorites,
  selectReplacedVersions,
  selectTemplates,
  setFavorite,
} from '../../../entities/template';
import {importTemplates} from '..';
import {parseTemplateFile} from '../lib/parseTemplateFile';
import {parseText} from './parserSupport';

const CONFLICTING_FILE = parseText(
  'a.csv',
  'sig,Cheers,Short\nsig,Yours %fill:name%,Formal\n,Hi,Greeting',
);

const getTemplates = (store: AppStore) => selectTemplates(store.getState());
const findByTitle = (store: AppStore, title: string) =>
  getTemplates(store).filter(template => template.title === title);
const createBackup = (store: AppStore) =>
  parseTemplateFile({fileName: 'a.keychime', bytes: encodeTemplateFile(getTemplates(store))});

async function startWithSamples() {
  const app = await startTestApp();
  await loadSampleTemplates(app.store);
  return {...app, signature: findByTitle(app.store, 'Signature')[0]};
}

it('gives a conflicting keyword an unused suffix with the keepBoth policy', async () => {
  const {store} = await startWithSamples();

  await store.dispatch(importTemplates(CONFLICTING_FILE, 'keepBoth'));

  expect(
    ['Signature', 'Formal', 'Short'].map(title => findByTitle(store, title)[0].keyword),
  ).toEqual([';sig', ';sig2', ';sig3']);
});

it('replaces the keyword owner and keeps its earlier version with the replace policy', async () => {
  const {store, signature} = await startWithSamples();

  await store.dispatch(importTemplates(CONFLICTING_FILE, 'replace'));

  expect(findByTitle(store, 'Short')).toMatchObject([
    {id: signature.id, keyword: ';sig', isFavorite: true},
  ]);
  expect(selectReplacedVersions(store.getState(), signature.id)).toEqual([signature]);
});

it.each(['keepBoth', 'replace'] as const)(
  'changes nothing on a second import after a restart with %s',
  async policy => {
    const {store, services} = await startWithSamples();
    await store.dispatch(importTemplates(CONFLICTING_FILE, policy));
    const {store: restartedStore} = await startTestApp(services);

    await restartedStore.dispatch(importTemplates(CONFLICTING_FILE, policy));

    expect(getTemplates(restartedStore)).toEqual(getTemplates(store));
  },
);

it('restores a deleted favourite from a backup with a newer revision than its tombstone', async () => {
  const {store, signature} = await startWithSamples();
  const backup = createBackup(store);
  await store.dispatch(deleteTemplate(signature.id));

  await store.dispatch(importTemplates(backup, 'keepBoth'));

  expect(findByTitle(store, 'Signature')).toMatchObject([
    {id: signature.id, isFavorite: true, updatedAt: signature.updatedAt + 2},
  ]);
});

it('keeps a local edit beside the older version in a backup', async () => {
  const {store, signature} = await startWithSamples();
  const backup = createBackup(store);
  await store.dispatch(editTemplate(signature, {...signature, title: 'Edited'}));

  await store.dispatch(importTemplates(backup, 'keepBoth'));

  expect(findByTitle(store, 'Edited')).toMatchObject([{id: signature.id, keyword: ';sig'}]);
  expect(findByTitle(store, 'Signature')).toMatchObject([{keyword: ';sig2'}]);
});

it('updates a stored template from a backup with a newer revision', async () => {
  const {store: sourceStore, signature} = await startWithSamples();
  const {store} = await startTestApp();
  await store.dispatch(importTemplates(createBackup(sourceStore), 'keepBoth'));
  await sourceStore.dispatch(editTemplate(signature, {...signature, title: 'Edited'}));

  await store.dispatch(importTemplates(createBackup(sourceStore), 'keepBoth'));

  expect(getTemplates(store)).toEqual(getTemplates(sourceStore));
});

it('appends restored favourites after the existing ones', async () => {
  const backup = createBackup((await startWithSamples()).store);
  const {store} = await startTestApp();
  await store.dispatch(importTemplates(parseText('a.csv', 'z,Zzz,Sleep'), 'keepBoth'));
  await store.dispatch(setFavorite(getTemplates(store)[0].id, true));

  await store.dispatch(importTemplates(backup, 'keepBoth'));

  expect(selectFavorites(store.getState()).map(({title}) => title)).toEqual([
    'Sleep',
    'Running late',
    'Signature',
    'Log expense',
  ]);
});
