import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {renderApp} from '../../../../test/renderApp';
import {chooseFromRowMenu, enterText, pressControl} from '../../../../test/screenActions';
import {buildDraft} from '../../../../test/templateBuilders';
import {getTitles, startWithTemplates} from '../../../../test/templateLibrary';
import {deleteTemplate, editTemplate} from '../../../entities/template';

async function openEditor() {
  const app = await startWithTemplates([{body: 'Hi {{name}}!'}]);
  await renderApp(app);
  await chooseFromRowMenu(/^Greeting/, 'Edit');
  return app;
}

function selectBodyRange(start: number, end: number) {
  return fireEvent(screen.getByLabelText('Message'), 'selectionChange', {
    nativeEvent: {selection: {start, end}},
  });
}

async function insertNewBlank(key: string) {
  await pressControl('Insert a blank');
  await pressControl('New blank');
  await enterText('Name', key);
  await pressControl('Done');
}

it('renames the token together with its blank', async () => {
  await openEditor();
  await pressControl(/^name/);

  await enterText('Name', 'friend');
  await pressControl('Done');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi {{friend}}!');
});

it('inserts a new blank at the cursor', async () => {
  await openEditor();
  await selectBodyRange(3, 3);

  await insertNewBlank('prefix');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi {{prefix}}{{name}}!');
});

it('inserts a second blank after the one that replaced the selection', async () => {
  await openEditor();
  await selectBodyRange(0, 2);
  await insertNewBlank('first');

  await insertNewBlank('second');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('{{first}}{{second}} {{name}}!');
});

it('offers no clipboard source for a date blank', async () => {
  await openEditor();
  await pressControl(/^name/);

  await pressControl('Date', 'radio');

  expect(screen.queryByRole('radio', {name: 'Clipboard'})).not.toBeOnTheScreen();
});

it('asks before leaving with unsaved changes', async () => {
  await openEditor();
  await enterText('Title', 'Edited');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps a synced edit when the unchanged form is saved', async () => {
  const {store, templates} = await openEditor();
  await act(() => store.dispatch(editTemplate(templates[0], buildDraft({title: 'From desktop'}))));

  await pressControl('Save');

  expect(getTitles(store)).toEqual(['From desktop']);
});

it('stores the unchanged form again after a sync deleted its template', async () => {
  const {store, templates} = await openEditor();
  await act(() => store.dispatch(deleteTemplate(templates[0].id)));

  await pressControl('Save');

  expect(getTitles(store)).toEqual(['Greeting']);
});

it('keeps a screen open that was pushed during the write', async () => {
  const {services} = await openEditor();
  let finishWrite = () => {};
  jest
    .spyOn(services.storage, 'setMany')
    .mockReturnValueOnce(new Promise(resolve => (finishWrite = resolve)));
  await enterText('Title', 'Edited');
  await userEvent.press(screen.getByRole('button', {name: 'Save'}));
  await act(async () =>
    services.nativeEvents.queueEvent({type: 'contentShared', content: {text: 'the park'}}),
  );

  await act(async () => finishWrite());

  expect(screen.getByText('the park')).toBeOnTheScreen();
});

describe('when the write fails', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const {services} = await openEditor();
    await enterText('Title', 'Edited');
    services.storageCondition.setValue('full');
    await pressControl('Save');
  });

  it('shows an error', () => {
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  });

  it('keeps the draft', () => {
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Edited');
  });
});
