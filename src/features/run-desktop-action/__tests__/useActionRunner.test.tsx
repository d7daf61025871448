import {act, screen} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {waitUntilIdle} from '../../../../test/desktopScreenActions';
import {delayReply, loseReplyAfter} from '../../../../test/networkFaults';
import {renderApp} from '../../../../test/renderApp';
import {enterText, pressControl} from '../../../../test/screenActions';
import {startPairedApp} from '../../../../test/startPairedApp';
import {buildDraft} from '../../../../test/templateBuilders';
import {addTemplates} from '../../../entities/template';

async function renderActingTemplate() {
  const app = await startPairedApp();
  await app.store.dispatch(
    addTemplates([buildDraft({isAction: true, desktopAction: 'Copy to clipboard'})]),
  );
  await renderApp(app);
  await waitUntilIdle(app);
  return app;
}

async function runWithLostReply() {
  const app = await renderActingTemplate();
  loseReplyAfter(app, () => app.desktop.listEffects().length > 0);
  await pressControl('Run Greeting on desktop');
  await screen.findByText(/The action may have run/);
  await act(() => app.services.network.currentNetwork.setValue('homeWifi'));
  await waitUntilIdle(app);
  return app;
}

it('does not run the action again on Retry after a lost reply', async () => {
  const {desktop} = await runWithLostReply();

  await pressControl('Retry');

  expect(await screen.findByText(/ran on Studio iMac/)).toBeOnTheScreen();
  expect(desktop.listEffects()).toHaveLength(1);
});

it('refuses Retry after the desktop has discarded the request id', async () => {
  const {services} = await runWithLostReply();
  await act(() => services.clock.advanceTime(millisecondsInDay));

  await pressControl('Retry');

  expect(await screen.findByText(/It is too late to retry/)).toBeOnTheScreen();
});

it('reports a lost reply after the row of the template has been unmounted', async () => {
  const app = await renderActingTemplate();
  const delayedReply = delayReply(app, () => app.desktop.listEffects().length > 0);
  await pressControl('Run Greeting on desktop');
  const releaseReply = await act(() => delayedReply);
  await enterText('Search templates', 'zanzibar');

  await act(() => app.services.network.currentNetwork.setValue('offline'));
  releaseReply();

  expect(await screen.findByText(/The action may have run/)).toBeOnTheScreen();
});
