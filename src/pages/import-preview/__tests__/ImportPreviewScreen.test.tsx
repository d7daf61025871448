import {encodeTemplateFile} from '@keychime/protocol';
import {act, screen} from '@testing-library/react-native';
import {renderApp, startTestApp} from '../../../../test/renderApp';
import {pressControl} from '../../../../test/screenActions';
import {buildDraft} from '../../../../test/templateBuilders';
import {addTemplates, selectTemplates} from '../../../entities/template';

const SIGNATURE = buildDraft({title: 'Signature', keyword: ';sig', body: 'Sam'});

async function openFile(fileName: string, content: string | Uint8Array) {
  const app = await startTestApp();
  await app.store.dispatch(addTemplates([SIGNATURE]));
  const {store, services} = await renderApp(app);
  await act(async () => services.files.openFile({fileName, bytes: Buffer.from(content)}));
  return {services, getBodies: () => selectTemplates(store.getState()).map(({body}) => body)};
}

it('shows "No templates found" and the reason for a file with no usable entry', async () => {
  await openFile('a.yml', 'matches: [{regex: "a.*", replace: b}]');

  expect(await screen.findByText('No templates found')).toBeOnTheScreen();
  expect(screen.getByText('It is triggered by a pattern, not a keyword.')).toBeOnTheScreen();
});

it.each([
  [/has no entries/, ''],
  [/Nothing new to add/, 'sig,Sam,Signature'],
  [/has a mistake on line 2/, 'a,b,A\nc,"d'],
  [/is not UTF-8 text/, Buffer.from('a,café,A', 'latin1')],
  [/is larger than 10 MB/, new Uint8Array(10_000_001)],
])('shows %s for a file that adds nothing', async (message, content) => {
  await openFile('a.csv', content);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('shows the desktop action of a received template', async () => {
  await openFile(
    'a.keychime',
    encodeTemplateFile([{...SIGNATURE, isAction: true, desktopAction: 'Open URL'}]),
  );

  expect(await screen.findByText(/Runs “Open URL” on your desktop/)).toBeOnTheScreen();
});

it('stores nothing after Cancel', async () => {
  const {getBodies} = await openFile('a.csv', 'hi,Hello,Greeting');

  await pressControl('Cancel');

  expect(getBodies()).toEqual(['Sam']);
});

it('replaces the keyword owner when the conflict switch is on', async () => {
  const {getBodies} = await openFile('a.csv', 'sig,Cheers,Short');
  await pressControl(/Replace my template/, 'switch');

  await pressControl('Replace template');

  expect(getBodies()).toEqual(['Cheers']);
});

it('stores nothing and allows a retry when the write fails', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation();
  const {services, getBodies} = await openFile('a.csv', 'a,One,A\nb,Two,B');
  services.storageCondition.setValue('full');

  await pressControl('Import 2');

  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import 2'})).toBeEnabled();
  expect(getBodies()).toEqual(['Sam']);
  errorLog.mockRestore();
});
