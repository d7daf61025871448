import {act, screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../../../../test/renderApp';
import {enterText, pressControl} from '../../../../test/screenActions';
import {
  pairWithDesktop,
  startPairedApp,
  startTestDesktop,
  type PairedApp,
} from '../../../../test/startPairedApp';
import {runBackgroundTask} from '../../../app/model/backgroundTask';
import {callDesktop, renameDesktop} from '../../../entities/desktop';
import {updateDesktop} from '../../../entities/desktop/model/pairedDesktopsSlice';

async function openDesktopTab(app: PairedApp) {
  await renderApp(app);
  await pressControl('Desktop', 'tab');
  await act(() => app.store.dispatch(runBackgroundTask()));
}

/** Holds back the reply to the next request until the returned function is called. */
function delayNextReply({transport}: PairedApp) {
  let releaseReply = () => {};
  const release = new Promise<void>(resolve => (releaseReply = resolve));
  transport.fetch = async (input, init) => {
    transport.fetch = fetch;
    const [response] = await Promise.all([fetch(input, init), release]);
    return response;
  };
  return releaseReply;
}

it('keeps the newer results when the reply to an older query arrives last', async () => {
  const app = await startPairedApp();
  await openDesktopTab(app);
  const releaseReply = delayNextReply(app);
  await enterText('Search your desktop', 'lisbon');
  await waitFor(() => expect(app.transport.fetch).toBe(fetch));
  await enterText('Search your desktop', 'bouldering');
  await screen.findByText('Climbing club');

  await act(async () => {
    releaseReply();
    await app.store.dispatch(callDesktop(app.desktopId, 'getStatus', {}));
  });

  expect(screen.getByText('Climbing club')).toBeVisible();
  expect(screen.queryByText('Your booking is confirmed')).toBeNull();
});

it('says so when the desktop has no source of the chosen kind', async () => {
  const app = await startPairedApp();
  await openDesktopTab(app);
  await act(() => app.store.dispatch(updateDesktop(app.desktopId, {sourceKinds: ['mail']})));

  await pressControl('Notes', 'radio');

  expect(await screen.findByText('Notes: not set up')).toBeVisible();
});

it('opens a result on the desktop that the switcher selected', async () => {
  const app = await startPairedApp();
  await app.store.dispatch(renameDesktop(app.desktopId, 'Office'));
  await pairWithDesktop(app.store, await startTestDesktop());
  await openDesktopTab(app);
  await pressControl('Switch desktop');
  await pressControl('Office', 'radio');
  await enterText('Search your desktop', 'custard');

  await pressControl('Open on desktop');

  await screen.findByText('Opened on Office');
  expect(app.desktop.listEffects()).toEqual([{type: 'open', detail: 'Places to eat.md'}]);
});
