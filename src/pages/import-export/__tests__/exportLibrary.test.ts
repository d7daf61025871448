import {loadSampleTemplates} from '../../../../dev/sample-data/sampleTemplates';
import {startTestApp} from '../../../../test/renderApp';
import {buildDraft} from '../../../../test/templateBuilders';
import {addTemplates, deleteTemplate, selectTemplates} from '../../../entities/template';
import {importTemplates, readTemplateFile} from '../../../features/import-templates';
import type {OutgoingFile} from '../../../shared/services';
import {exportLibrary} from '../model/exportLibrary';

async function importOnFreshInstall(files: OutgoingFile[]) {
  const {store, services} = await startTestApp();
  services.clock.advanceTime(60_000);
  for (const file of files) {
    const parsedFile = await store.dispatch(readTemplateFile(services.files.cacheFile(file)));
    await store.dispatch(importTemplates(parsedFile, 'keepBoth'));
  }
  return selectTemplates(store.getState());
}

it('reproduces every live record after export and import, favourites included', async () => {
  const {store, services} = await startTestApp();
  await loadSampleTemplates(store);
  await store.dispatch(deleteTemplate(selectTemplates(store.getState())[1].id));

  await store.dispatch(exportLibrary());

  expect(await importOnFreshInstall(services.files.exportedFiles)).toEqual(
    selectTemplates(store.getState()),
  );
});

it('reproduces two templates with identical content', async () => {
  const {store, services} = await startTestApp();
  const draft = buildDraft({body: 'a\r\n'});
  await store.dispatch(addTemplates([draft, draft]));

  await store.dispatch(exportLibrary());

  expect(await importOnFreshInstall(services.files.exportedFiles)).toMatchObject([draft, draft]);
});

it('splits a library of more than 10 MB into importable files', async () => {
  const {store, services} = await startTestApp();
  const draft = buildDraft({body: '語'.repeat(10_000)});
  await store.dispatch(
    addTemplates(Array.from({length: 340}, (_, index) => ({...draft, title: `${index}`}))),
  );

  await store.dispatch(exportLibrary());

  expect(await importOnFreshInstall(services.files.exportedFiles)).toHaveLength(340);
});
