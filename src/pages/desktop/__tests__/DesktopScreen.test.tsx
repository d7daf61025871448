import {act, screen} from '@testing-library/react-native';
import {openDesktopTab, waitUntilIdle} from '../../../../test/desktopScreenActions';
import {delayReply, loseReplyAfter} from '../../../../test/networkFaults';
import {enterText, pressControl} from '../../../../test/screenActions';
import {setUpSampleDesktop} from '../../../../test/setUpSampleDesktop';
import {pairWithDesktop, startTestDesktop} from '../../../../test/startPairedApp';
import {renameDesktop} from '../../../entities/desktop';
import {updateDesktop} from '../../../entities/desktop/model/pairedDesktopsSlice';

const startSearchApp = setUpSampleDesktop();

async function openSearch() {
  const app = await startSearchApp();
  await openDesktopTab(app);
  return app;
}

it('keeps the newer results when the reply to an older query arrives last', async () => {
  const app = await openSearch();
  const delayedReply = delayReply(app);
  await enterText('Search your desktop', 'lisbon');
  const releaseReply = await act(() => delayedReply);
  await enterText('Search your desktop', 'bouldering');
  await screen.findByText('Climbing club');

  releaseReply();
  await waitUntilIdle(app);

  expect(screen.getByText('Climbing club')).toBeVisible();
  expect(screen.queryByText('Your booking is confirmed')).toBeNull();
});

it('repeats a search that lost its reply when the network returns', async () => {
  const app = await openSearch();
  loseReplyAfter(app, () => true);
  await enterText('Search your desktop', 'lisbon');
  await screen.findByText('You’re offline');

  await act(() => app.services.network.currentNetwork.setValue('homeWifi'));

  expect(await screen.findByText('Your booking is confirmed')).toBeVisible();
});

it('shows a notice when the desktop has no source of the selected kind', async () => {
  const app = await openSearch();
  await act(() => app.store.dispatch(updateDesktop(app.desktopId, {sourceKinds: ['mail']})));

  await pressControl('Notes', 'radio');

  expect(await screen.findByText('Notes: not set up')).toBeVisible();
});

it('opens a result on the desktop that the switcher selected', async () => {
  const app = await startSearchApp();
  await app.store.dispatch(renameDesktop(app.desktopId, 'Office'));
  await pairWithDesktop(app.store, await startTestDesktop());
  await openDesktopTab(app);
  await pressControl('Switch desktop');
  await pressControl('Office', 'radio');
  await enterText('Search your desktop', 'custard');

  await pressControl('Open on desktop');

  await screen.findByText('Opened on Office');
  expect(app.listEffects()).toEqual([{type: 'open', detail: 'Places to eat.md'}]);
});

it('opens a result once when Open on desktop is pressed again before the reply', async () => {
  const app = await openSearch();
  await enterText('Search your desktop', 'custard');
  const delayedReply = delayReply(app, () => app.listEffects().length > 0);
  await pressControl('Open on desktop');
  const releaseReply = await act(() => delayedReply);

  await pressControl('Open on desktop');
  releaseReply();
  await waitUntilIdle(app);

  expect(app.listEffects()).toHaveLength(1);
});
