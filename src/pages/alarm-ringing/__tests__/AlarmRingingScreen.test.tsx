import {act, screen} from '@testing-library/react-native';
import {createMeeting, parseTime} from '../../../../test/alarmFixtures';
import {pressControl} from '../../../../test/screenActions';
import {renderAlarmApp} from '../../../../test/startAlarmApp';

async function ringAt(time: string, event = createMeeting()) {
  const app = await renderAlarmApp([event]);
  await act(() => app.advanceClockTo(time));
  await screen.findByRole('button', {name: 'Stop'});
  return app;
}

it('counts down to the event start', async () => {
  await ringAt('13:50:18');

  expect(screen.getByRole('timer')).toHaveTextContent('starts in09:42');
});

it('disables only the snooze choices that would pass the start', async () => {
  await ringAt('13:52');

  expect(screen.getByRole('button', {name: 'Snooze 5 min'})).toBeEnabled();
  expect(screen.getByRole('button', {name: 'Snooze 10 min'})).toBeDisabled();
});

it('closes and lists the snooze after Snooze 5 min', async () => {
  await ringAt('13:50');

  await pressControl('Snooze 5 min');

  expect(await screen.findByText('Snoozed until 13:55')).toBeOnTheScreen();
});

it('offers no snooze for a start alarm', async () => {
  await ringAt('09:03', createMeeting({startAt: parseTime('09:03')}));

  expect(screen.queryByText('Snooze')).toBeNull();
});

it('stops the alarm and opens the meeting link on Join', async () => {
  const url = 'https://meet.jit.si/Review';
  const {services} = await ringAt('13:50', createMeeting({url}));

  await pressControl('Join');

  expect(services.effects.getValue()[0]).toBe(`Opened ${url}`);
  expect(services.alarmScheduler.getRingingGroups()).toEqual([]);
});

it('silences the alarm when its event is paused', async () => {
  const {services} = await ringAt('13:50');
  await pressControl('Pause');

  await pressControl('Pause this event');

  await screen.findByText('Paused: Design review');
  expect(services.alarmScheduler.getRingingGroups()).toEqual([]);
});
