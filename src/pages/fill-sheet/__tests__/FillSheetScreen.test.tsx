import type {BlankDraft} from '@keychime/protocol';
import {fireEvent, screen} from '@testing-library/react-native';
import {createTestServices, renderApp} from '../../../../test/renderApp';
import {enterText, pressControl} from '../../../../test/screenActions';
import {buildBlank} from '../../../../test/templateBuilders';
import {startWithTemplates} from '../../../../test/templateLibrary';

async function openFillSheet(
  blankFields: Partial<BlankDraft> = {},
  services = createTestServices(),
) {
  const blanks = [buildBlank('value', blankFields)];
  await renderApp(await startWithTemplates([{body: 'It is {{value}} now', blanks}], services));
  await pressControl(/^Greeting/);
  return services;
}

it('updates the message preview when a value is entered', async () => {
  await openFillSheet();

  await enterText('value', 'late');

  expect(screen.getByLabelText('Your message')).toHaveTextContent('It is late now');
});

it('prefills a blank from the clipboard', async () => {
  const services = createTestServices();
  await services.clipboard.setText('AB123');

  await openFillSheet({source: 'clipboard'}, services);

  expect(screen.getByLabelText('value')).toHaveDisplayValue('AB123');
});

it('uses the default value when the source is empty', async () => {
  await openFillSheet({source: 'clipboard', defaultValue: 'soon'});

  expect(screen.getByLabelText('value')).toHaveDisplayValue('soon');
});

it('copies nothing while a required blank is empty', async () => {
  const {clipboard} = await openFillSheet();

  await pressControl('Copy');

  expect(await clipboard.getText()).toBe('');
});

it('copies a typed value without its trailing space', async () => {
  const {clipboard} = await openFillSheet();
  await enterText('value', 'late ');

  await pressControl('Copy');

  expect(await clipboard.getText()).toBe('It is late now');
});

it('reports text in a number blank', async () => {
  await openFillSheet({type: 'number'});
  await enterText('value', 'ten');

  await pressControl('Copy');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number.');
});

it('copies the option that is confirmed in the iOS wheel', async () => {
  const services = createTestServices();
  services.device.platformState.setValue('ios');
  await openFillSheet({type: 'choice', options: ['early', 'late']}, services);
  await pressControl(/Choose one/);
  await fireEvent(screen.getAllByLabelText('value').at(-1)!, 'change', {
    nativeEvent: {newValue: 'late', newIndex: 2},
  });
  await pressControl('Done');

  await pressControl('Copy');

  expect(await services.clipboard.getText()).toBe('It is late now');
});

it('copies a picked date in the format of its blank', async () => {
  const {clipboard} = await openFillSheet({type: 'date', dateFormat: 'short'});
  await pressControl(/Choose a date/);
  await enterText('Pick a date', '2027-03-04');

  await pressControl('Copy');

  expect(await clipboard.getText()).toBe('It is 04/03/2027 now');
});

it('shares the text together with a chosen photo', async () => {
  const {effects} = await openFillSheet({type: 'photo'});
  await pressControl(/Choose a photo/);

  await pressControl('Share with photo');

  expect(effects.getValue()).toEqual(['Shared “It is now” with 1 photo(s)']);
});

it.each([{defaultValue: 'file:///data/private.db'}, {source: 'clipboard'}] as const)(
  'leaves a photo blank with %j empty',
  async blankFields => {
    const services = createTestServices();
    await services.clipboard.setText('https://example.com/pixel.png');

    await openFillSheet({type: 'photo', ...blankFields}, services);

    expect(screen.getByRole('button', {name: /Choose a photo/})).toBeOnTheScreen();
  },
);

it('uses a multi-line input for a text blank that is prefilled with a line break', async () => {
  await openFillSheet({defaultValue: 'Harbour Café\nBristol'});

  expect(screen.getByLabelText('value')).toHaveProp('multiline', true);
});

it('accepts manual entry when the weather look-up fails', async () => {
  const {clipboard} = await openFillSheet({type: 'weather', location: 'Oslo'});
  await screen.findByText(/Type it in instead/);
  await enterText('value', 'cold');

  await pressControl('Copy');

  expect(await clipboard.getText()).toBe('It is cold now');
});

it('stays open after Copy', async () => {
  await openFillSheet({defaultValue: 'late'});

  await pressControl('Copy');

  expect(screen.getByLabelText('Your message')).toBeOnTheScreen();
});

it('closes after Paste-ready', async () => {
  await openFillSheet();
  await enterText('value', 'late');

  await pressControl('Paste-ready');

  expect(
    screen.queryByLabelText('Your message', {includeHiddenElements: true}),
  ).not.toBeOnTheScreen();
});

it('offers the result to the keyboard after Paste-ready', async () => {
  const {templateHost} = await openFillSheet({defaultValue: 'late'});

  await pressControl('Paste-ready');

  expect(JSON.stringify(templateHost.getSnapshot())).toContain('It is late now');
});

it('asks before discarding text that was not copied', async () => {
  await openFillSheet();
  await enterText('value', 'late');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
