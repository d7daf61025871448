import {screen} from '@testing-library/react-native';
import {createTestServices, renderApp, startTestApp} from '../../../../test/renderApp';
import {pressControl} from '../../../../test/screenActions';
import {buildDraft} from '../../../../test/templateBuilders';
import {addTemplates} from '../../../entities/template';

async function openKeyboardScreen(app?: Parameters<typeof renderApp>[0]) {
  await renderApp(app);
  await pressControl('Settings', 'tab');
  await pressControl(/^Keyboard/);
}

it.each([
  {platform: 'android', expectedStep: /same warning for every keyboard/},
  {platform: 'ios', expectedStep: /does not need Full Access/},
] as const)(
  'shows the $platform steps while the keyboard is disabled',
  async ({platform, expectedStep}) => {
    const services = createTestServices();
    services.device.platformState.setValue(platform);

    await openKeyboardScreen(await startTestApp(services));

    expect(await screen.findByText('The keyboard is off')).toBeOnTheScreen();
    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  },
);

it('replaces the steps with the practice field after the keyboard is enabled in the system settings', async () => {
  await openKeyboardScreen();

  await pressControl('Open keyboard settings');

  expect(await screen.findByLabelText('Try it here')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', {name: 'Turn it on'})).toBeNull();
});

it('suggests an existing keyword in the practice field', async () => {
  const app = await startTestApp();
  app.services.permissions.setStatus('keyboard', 'granted');
  await app.store.dispatch(addTemplates([buildDraft({keyword: ';addr'})]));

  await openKeyboardScreen(app);

  expect(await screen.findByPlaceholderText('Type ;addr')).toBeOnTheScreen();
});

it('shows an error when the system settings fail to open', async () => {
  const app = await startTestApp();
  app.services.permissions.openSettings = () => Promise.reject(new Error('No activity found.'));
  const errorLog = jest.spyOn(console, 'error').mockImplementation();
  await openKeyboardScreen(app);

  await pressControl('Open keyboard settings');

  expect(await screen.findByText(/Could not open the settings/)).toBeOnTheScreen();
  errorLog.mockRestore();
});
