import type {TemplateDraft} from '@keychime/protocol';
import {act, screen} from '@testing-library/react-native';
import {createMeeting} from '../../../../test/alarmFixtures';
import {renderApp} from '../../../../test/renderApp';
import {pressControl} from '../../../../test/screenActions';
import {renderAlarmApp, startAlarmApp} from '../../../../test/startAlarmApp';
import {buildBlank, buildDraft} from '../../../../test/templateBuilders';
import {selectAlarms} from '../../../entities/alarm';
import {addTemplates} from '../../../entities/template';

const APOLOGY = buildDraft({
  title: 'Apology',
  body: 'Late for {{event}}',
  blanks: [buildBlank('event', {source: 'shared'})],
});

async function openFromRingingScreen(template: TemplateDraft) {
  const {store, advanceClockTo} = await renderAlarmApp([createMeeting()]);
  await act(() => store.dispatch(addTemplates([template])));
  await act(() => advanceClockTo('13:50'));
  await pressControl('Running late');
}

async function launchAfterNativeRequest(launchTime: string) {
  const app = await startAlarmApp([createMeeting()]);
  const alarmIds = selectAlarms(app.store.getState()).map(({id}) => id);
  app.services.nativeEvents.queueEvent({type: 'alarmStopped', alarmIds});
  app.services.nativeEvents.queueEvent({type: 'runningLateRequested', alarmIds});
  await app.advanceClockTo(launchTime);
  await renderApp(app);
  await act(app.runTask);
}

it('prefills the chosen template with the event title', async () => {
  await openFromRingingScreen(APOLOGY);

  await pressControl(/^Apology/);

  expect(await screen.findByDisplayValue('Design review')).toBeOnTheScreen();
});

it('offers no acting template', async () => {
  await openFromRingingScreen({...APOLOGY, isAction: true, desktopAction: 'send'});

  expect(await screen.findByText('No message to send yet')).toBeOnTheScreen();
});

it('opens at launch for a request from the native ringing screen', async () => {
  await launchAfterNativeRequest('13:51');

  expect(screen.getByText('Late for')).toBeOnTheScreen();
});

it('ignores a native request whose event has ended', async () => {
  await launchAfterNativeRequest('16:00');

  expect(screen.queryByText('Late for')).toBeNull();
});
