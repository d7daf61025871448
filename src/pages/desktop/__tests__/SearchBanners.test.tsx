import {act, screen} from '@testing-library/react-native';
import {openDesktopTab, waitUntilIdle} from '../../../../test/desktopScreenActions';
import {startWithDesktop} from '../../../../test/passes/startPassApp';
import {enterText, pressControl} from '../../../../test/screenActions';
import {
  startPairedApp,
  startRelayedApp,
  waitForConnectionStatus,
} from '../../../../test/startPairedApp';

afterEach(() => jest.restoreAllMocks());

it('names the phone after a 402 for the phone', async () => {
  const app = await startRelayedApp();
  app.transport.fetch = async (input, init) =>
    String(input).includes('/relay/')
      ? Response.json({code: 'phoneUnpaid', message: ''}, {status: 402})
      : fetch(input, init);

  await openDesktopTab(app);

  expect(await screen.findByText('Available at home or with the paid tier')).toBeVisible();
  expect(screen.getByText(/This phone is on the free tier/)).toBeVisible();
});

it('names the desktop after a 402 for the desktop', async () => {
  const app = await startPairedApp();
  await app.subscribePhone();
  app.services.network.currentNetwork.setValue('cellular');
  await waitForConnectionStatus(app, 'desktopUnpaid');

  await openDesktopTab(app);

  expect(await screen.findByText('Available at home or with the paid tier')).toBeVisible();
  expect(screen.getByText(/Studio iMac needs its own/)).toBeVisible();
});

it('shows Desktop not reachable after the relay reports a timeout', async () => {
  const app = await startRelayedApp();
  app.transport.fetch = async (input, init) =>
    String(input).includes('/relay/')
      ? Response.json({code: 'timeout', message: ''}, {status: 504})
      : fetch(input, init);

  await openDesktopTab(app);

  expect(await screen.findByText('Desktop not reachable')).toBeVisible();
});

it('completes on retry a search that failed on the desktop', async () => {
  const app = await startWithDesktop({isSearchFailing: true});
  await openDesktopTab(app);
  await enterText('Search your desktop', 'lisbon');
  await screen.findByText('The search did not finish');
  app.desktop.state.isSearchFailing = false;

  await pressControl('Try again');

  expect(await screen.findByText('Nothing found')).toBeVisible();
});

it('completes on retry a sync that failed with full storage', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await startPairedApp();
  await openDesktopTab(app);
  await app.desktop.saveTemplate({title: 'Directions', body: 'Use the side door'});
  app.services.storageCondition.setValue('full');
  await act(() => app.services.appLifecycle.enterForeground());
  await waitUntilIdle(app);
  await screen.findByText('Templates are not in sync');
  app.services.storageCondition.setValue('working');

  await pressControl('Try again');

  await pressControl('Templates', 'tab');
  expect(await screen.findByText('Use the side door')).toBeVisible();
  await waitUntilIdle(app);
});
