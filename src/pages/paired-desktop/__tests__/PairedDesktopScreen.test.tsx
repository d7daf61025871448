import {screen} from '@testing-library/react-native';
import {waitUntilIdle} from '../../../../test/desktopScreenActions';
import {renderApp} from '../../../../test/renderApp';
import {enterText, pressControl} from '../../../../test/screenActions';
import {startPairedApp} from '../../../../test/startPairedApp';
import {createStore} from '../../../app';
import {loadPairedDesktops, selectDesktops} from '../../../entities/desktop';

async function openPairedDesktop() {
  const app = await startPairedApp();
  await renderApp(app);
  await pressControl('Settings', 'tab');
  await pressControl(/^Studio iMac.*seen just now/);
  await waitUntilIdle(app);
  return app;
}

it('keeps a new name across a restart', async () => {
  const {services} = await openPairedDesktop();
  await pressControl('Rename');
  await enterText('Name', 'Attic');

  await pressControl('Save');

  await screen.findByRole('heading', {name: 'Attic'});
  const restartedStore = createStore(services);
  await restartedStore.dispatch(loadPairedDesktops());
  expect(selectDesktops(restartedStore.getState())).toMatchObject([{name: 'Attic'}]);
});

it('removes the pairing on both sides after the confirmation', async () => {
  const app = await openPairedDesktop();
  await pressControl('Unpair this desktop');

  await pressControl('Unpair');

  await screen.findByText('Unpaired Studio iMac');
  await waitUntilIdle(app);
  expect(screen.getByRole('button', {name: 'Pair a desktop'})).toBeVisible();
  expect(screen.queryByRole('button', {name: /^Studio iMac/})).toBeNull();
  expect(await app.desktop.listPhones()).toEqual([]);
});
