import {millisecondsInDay} from 'date-fns/constants';
import {
  addTemplates,
  deleteTemplate,
  editTemplate,
  eraseExpiredTemplates,
  restoreTemplate,
  selectRecentlyDeleted,
  selectReplacedVersions,
  selectTemplate,
  selectTemplateRecords,
  selectTemplates,
} from '..';
import {startTestApp} from '../../../../test/renderApp';
import {buildDraft} from '../../../../test/templateBuilders';
import {getTitles, startWithTemplates} from '../../../../test/templateLibrary';

it('loads saved templates after a restart', async () => {
  const {services, templates} = await startWithTemplates([{body: 'Hi {{name}}'}]);

  const {store} = await startTestApp(services);

  expect(selectTemplates(store.getState())).toEqual(templates);
});

it('sorts titles without regard to case and accents, and numbers by value', async () => {
  const titles = ['Zoo', 'room 10', 'Élan', 'apple', 'Room 9'];

  const {store} = await startWithTemplates(titles.map(title => ({title})));

  expect(getTitles(store)).toEqual(['apple', 'Élan', 'Room 9', 'room 10', 'Zoo']);
});

it('leaves the state unchanged when the write fails', async () => {
  const {services, store} = await startTestApp();
  services.storageCondition.setValue('full');

  await expect(store.dispatch(addTemplates([buildDraft()]))).rejects.toThrow('full');

  expect(getTitles(store)).toEqual([]);
});

it('adds a suffix to a keyword that is in use', async () => {
  const {templates} = await startWithTemplates([
    {title: 'A', keyword: ';sig'},
    {title: 'B', keyword: ';SIG'},
  ]);

  expect(templates.map(({keyword}) => keyword)).toEqual([';sig', ';SIG2']);
});

it('increases updatedAt when the clock was set back', async () => {
  const {
    services,
    store,
    templates: [template],
  } = await startWithTemplates([{}]);
  services.clock.advanceTime(-millisecondsInDay);

  await store.dispatch(editTemplate(template, buildDraft({body: 'Edited'})));

  expect(selectTemplate(store.getState(), template.id)?.updatedAt).toBe(template.updatedAt + 1);
});

it('keeps the last five versions that concurrent edits replaced', async () => {
  const {
    store,
    templates: [template],
  } = await startWithTemplates([{}]);

  for (const body of '1234567') {
    await store.dispatch(editTemplate(template, buildDraft({body})));
  }

  const versions = selectReplacedVersions(store.getState(), template.id);
  expect(versions.map(({body}) => body)).toEqual([...'65432']);
});

describe('a deleted template', () => {
  async function startWithDeletedTemplate() {
    const {
      services,
      store,
      templates: [template],
    } = await startWithTemplates([{body: 'Secret', keyword: ';s'}]);
    await store.dispatch(deleteTemplate(template.id));
    return {services, store, template};
  }

  it('leaves a tombstone without the body', async () => {
    const {store, template} = await startWithDeletedTemplate();

    expect(selectTemplateRecords(store.getState()).get(template.id)).toMatchObject({
      deleted: true,
      body: '',
    });
  });

  it('is restorable after 29 days and a restart', async () => {
    const {services, template} = await startWithDeletedTemplate();
    services.clock.advanceTime(29 * millisecondsInDay);
    const {store} = await startTestApp(services);

    await store.dispatch(eraseExpiredTemplates());

    expect(selectRecentlyDeleted(store.getState())).toMatchObject([
      {template: {id: template.id, body: 'Secret'}},
    ]);
  });

  it('has no body in storage after 30 days', async () => {
    const {
      services: {clock, storage},
      store,
    } = await startWithDeletedTemplate();
    clock.advanceTime(30 * millisecondsInDay);

    await store.dispatch(eraseExpiredTemplates());

    expect(JSON.stringify(await storage.getMany(await storage.getAllKeys()))).not.toContain(
      'Secret',
    );
  });

  it('is restored with a suffix when its keyword was reused', async () => {
    const {store, template} = await startWithDeletedTemplate();
    await store.dispatch(addTemplates([buildDraft({keyword: ';s'})]));

    await store.dispatch(restoreTemplate(template));

    expect(selectTemplate(store.getState(), template.id)).toMatchObject({
      body: 'Secret',
      keyword: ';s2',
    });
  });
});
