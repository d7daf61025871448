import {act, screen} from '@testing-library/react-native';
import {loadSampleTemplates} from '../../../../dev/sample-data/sampleTemplates';
import {renderApp, startTestApp} from '../../../../test/renderApp';
import {enterText, pressControl} from '../../../../test/screenActions';
import {selectPauses} from '../../../entities/alarm';
import {selectTemplates} from '../../../entities/template';
import type {NativeEventPayload} from '../../../shared/services';

async function renderWithSamples() {
  const app = await startTestApp();
  await loadSampleTemplates(app.store);
  await renderApp(app);
  const queueEvent = (event: NativeEventPayload) =>
    act(async () => app.services.nativeEvents.queueEvent(event));
  return {
    ...app,
    queueEvent,
    openLink: (url: string) => queueEvent({type: 'linkOpened', url}),
    runningLateId: selectTemplates(app.store.getState())[0].id,
  };
}

it('prefills the text parameter of a fill link', async () => {
  const {openLink} = await renderWithSamples();

  await openLink('keychime://fill?name=running+late&text=the+station');

  expect(await screen.findByDisplayValue('the station')).toBeOnTheScreen();
});

it('only opens the Fill Sheet for a run link', async () => {
  const {openLink} = await renderWithSamples();

  await openLink('keychime://run?name=Clock+in');

  expect(await screen.findByRole('button', {name: 'Paste-ready'})).toBeOnTheScreen();
});

it.each([
  ['Pause', 1],
  ['Cancel', 0],
])('after a pause link and %s stores %i pauses', async (buttonName, pauseCount) => {
  const {openLink, store} = await renderWithSamples();
  await openLink('keychime://pause?period=hour');

  await pressControl(buttonName);

  expect(selectPauses(store.getState())).toHaveLength(pauseCount);
});

it.each([
  ['keychime://unknown', /does not know this link/],
  ['keychime://fill?name=Absent', 'No template is called “Absent”.'],
  ['keychime://fill?id=absent', 'That template is no longer on this phone.'],
])('shows an error message for %s', async (url, message) => {
  const {openLink} = await renderWithSamples();

  await openLink(url);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('keeps an open editor when a tab link arrives', async () => {
  const {openLink} = await renderWithSamples();
  await openLink('keychime://templates/new');
  await enterText('Title', 'Draft');

  await openLink('keychime://alarms');

  expect(screen.getByDisplayValue('Draft')).toBeOnTheScreen();
  expect(screen.getByRole('tab', {name: 'Alarms', includeHiddenElements: true})).toBeSelected();
});

it('returns to the typed text after a second editor closes', async () => {
  const {openLink} = await renderWithSamples();
  await openLink('keychime://templates/new');
  await enterText('Title', 'Draft');
  await openLink('keychime://templates/new');

  await pressControl(/^(Back|Close)$/);

  expect(await screen.findByDisplayValue('Draft')).toBeOnTheScreen();
});

it('restores the values of a share extension draft', async () => {
  const {queueEvent, runningLateId} = await renderWithSamples();

  await queueEvent({
    type: 'fillRequested',
    origin: 'share',
    templateId: runningLateId,
    values: {name: 'Ada'},
  });

  expect(await screen.findByDisplayValue('Ada')).toBeOnTheScreen();
});

it('opens the Fill Sheet directly for a sharing shortcut', async () => {
  const {queueEvent, runningLateId} = await renderWithSamples();

  await queueEvent({type: 'contentShared', content: {text: 'the park'}, templateId: runningLateId});

  expect(await screen.findByDisplayValue('the park')).toBeOnTheScreen();
});

it.each([
  [{text: 'the park'}, ['Running late']],
  [{text: 'https://example.com/a'}, ['Read later']],
  [{text: 'News https://example.com/a'}, ['Running late', 'Read later']],
  [{imageUri: 'file:///cache/a.jpg'}, ['Split the bill']],
])('for shared content %j lists %j', async (content, expectedTitles) => {
  const {queueEvent} = await renderWithSamples();

  await queueEvent({type: 'contentShared', content, templateId: 'deleted-template'});

  const titles = screen.getAllByText(/^(Running late|Read later|Split the bill|Signature)$/);
  expect(titles.map(({props}) => props.children)).toEqual(expectedTitles);
});
