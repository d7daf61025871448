import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../../../test/renderApp';
import {chooseFromRowMenu, enterText, pressControl} from '../../../../test/screenActions';
import {buildDraft} from '../../../../test/templateBuilders';
import {getTitles, startWithTemplates} from '../../../../test/templateLibrary';
import {editTemplate} from '../../../entities/template';

async function openEditor() {
  const app = await startWithTemplates([{body: 'Hi {{name}}!'}]);
  await renderApp(app);
  await chooseFromRowMenu(/^Greeting/, 'Edit');
  return app;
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
  await fireEvent(screen.getByLabelText('Message'), 'selectionChange', {
    nativeEvent: {selection: {start: 3, end: 3}},
  });
  await pressControl('Insert a blank');
  await pressControl('New blank');

  await enterText('Name', 'prefix');
  await pressControl('Done');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi {{prefix}}{{name}}!');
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
