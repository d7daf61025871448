import {act, screen} from '@testing-library/react-native';
import {waitUntilIdle} from '../../../../test/desktopScreenActions';
import {renderApp} from '../../../../test/renderApp';
import {pressControl} from '../../../../test/screenActions';
import {startPairedApp} from '../../../../test/startPairedApp';
import {buildDraft} from '../../../../test/templateBuilders';
import {addTemplates} from '../../../entities/template';

async function openActingTemplate() {
  const app = await startPairedApp();
  await app.store.dispatch(
    addTemplates([
      buildDraft({body: 'Hi {{name}}', isAction: true, desktopAction: 'Copy to clipboard'}),
    ]),
  );
  await renderApp(app);
  await pressControl(/^Greeting/);
  await screen.findByRole('button', {name: 'Run on desktop'});
  await waitUntilIdle(app);
  return app;
}

it('runs nothing while a required blank is empty', async () => {
  const {desktop} = await openActingTemplate();

  await pressControl('Run on desktop');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(desktop.listEffects()).toHaveLength(0);
});

it('replaces the button with the status of a desktop that is away', async () => {
  const {services} = await openActingTemplate();

  await act(() => services.network.currentNetwork.setValue('cellular'));

  expect(await screen.findByText('Studio iMac · away')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Run on desktop'})).toBeNull();
});
