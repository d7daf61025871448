import type {TemplateDraft} from '@keychime/protocol';
import {startTestApp} from '../../../../test/renderApp';
import {pairWithDesktop, startPairedApp, startTestDesktop} from '../../../../test/startPairedApp';
import {buildBlank, buildDraft} from '../../../../test/templateBuilders';
import type {AppStore} from '../../../app';
import {updateDesktop} from '../../../entities/desktop/model/pairedDesktopsSlice';
import {addTemplates, selectTemplates} from '../../../entities/template';
import {runTemplateAction} from '..';

async function runDraft(store: AppStore, fields: Partial<TemplateDraft> = {}, text?: string) {
  await store.dispatch(
    addTemplates([buildDraft({isAction: true, desktopAction: 'Copy to clipboard', ...fields})]),
  );
  const templateId = selectTemplates(store.getState())[0]?.id ?? '';
  return store.dispatch(runTemplateAction({templateId, content: {text}}));
}

it('fills blanks from shared content, a look-up and a default', async () => {
  const {store, desktop} = await startPairedApp();
  const blanks = [
    buildBlank('a', {source: 'shared'}),
    buildBlank('b', {type: 'weather', location: 'Berlin'}),
    buildBlank('c', {defaultValue: 'default'}),
  ];

  await runDraft(store, {body: '{{a}}|{{b}}|{{c}}', blanks}, 'shared');

  expect(desktop.listEffects()).toMatchObject([
    {detail: expect.stringMatching(/^shared\|2°C.*\|default$/)},
  ]);
});

it('rejects with the fill recovery if a required blank has no value', async () => {
  const {store} = await startTestApp();

  await expect(runDraft(store, {body: 'Hi {{name}}'})).rejects.toMatchObject({
    recovery: {type: 'fill'},
  });
});

it('rejects a template that is not acting', async () => {
  const {store} = await startTestApp();

  await expect(runDraft(store, {isAction: false})).rejects.toThrow('no desktop action');
});

it('rejects without a paired desktop', async () => {
  const {store} = await startTestApp();

  await expect(runDraft(store)).rejects.toThrow('Pair a desktop');
});

it('names an action that the desktop does not define', async () => {
  const {store} = await startPairedApp();

  await expect(runDraft(store, {desktopAction: 'Print'})).rejects.toThrow(
    'Studio iMac has no action called “Print”.',
  );
});

it('reports a stopped desktop as not reachable, not as a lost reply', async () => {
  const {store, desktop} = await startPairedApp();
  await desktop.stop();

  await expect(runDraft(store)).rejects.toThrow('Desktop not reachable');
});

it('runs once if the first reply is lost and the desktop stays reachable', async () => {
  const {store, desktop, transport} = await startPairedApp();
  transport.fetch = async (input, init) => {
    const response = await fetch(input, init);
    if (desktop.listEffects().length === 0) {
      return response;
    }
    transport.fetch = fetch;
    throw new TypeError('Network request failed');
  };

  await runDraft(store);

  expect(desktop.listEffects()).toHaveLength(1);
});

it('does not run on another desktop if the active one is stopped', async () => {
  const {store, desktop} = await startPairedApp();
  const activeDesktop = await startTestDesktop();
  await pairWithDesktop(store, activeDesktop);
  await activeDesktop.stop();

  await expect(runDraft(store)).rejects.toThrow('Desktop not reachable');

  expect(desktop.listEffects()).toEqual([]);
});

it('runs on another desktop if only that one offers the action', async () => {
  const {store, desktop} = await startPairedApp();
  const activeDesktop = await startTestDesktop();
  await pairWithDesktop(store, activeDesktop);
  await store.dispatch(updateDesktop(activeDesktop.desktopId, {actions: []}));

  await runDraft(store);

  expect(desktop.listEffects()).toHaveLength(1);
});
