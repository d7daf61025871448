import {act, screen} from '@testing-library/react-native';
import {createMeeting, parseTime} from '../../../../test/alarmFixtures';
import {pressControl} from '../../../../test/screenActions';
import {renderAlarmApp} from '../../../../test/startAlarmApp';

const MEETING_URL = 'https://meet.jit.si/Review';

async function ringAlarmAt(time: string, event = createMeeting()) {
  const app = await renderAlarmApp([event]);
  await act(() => app.advanceClockTo(time));
  await screen.findByRole('button', {name: 'Stop'});
  return app;
}

it('counts down to the event start', async () => {
  await ringAlarmAt('13:50:18');

  expect(screen.getByRole('timer')).toHaveTextContent('starts in09:42');
});

it('labels the countdown in whole minutes for a screen reader', async () => {
  await ringAlarmAt('13:50:18');

  expect(screen.getByRole('timer')).toHaveAccessibleName('starts in 10 min');
});

it('disables only the snooze choices that would pass the start', async () => {
  await ringAlarmAt('13:52');

  expect(screen.getByRole('button', {name: 'Snooze 5 min'})).toBeEnabled();
  expect(screen.getByRole('button', {name: 'Snooze 10 min'})).toBeDisabled();
});

it('closes and lists the snooze after Snooze 5 min', async () => {
  await ringAlarmAt('13:50');

  await pressControl('Snooze 5 min');

  expect(await screen.findByText('Snoozed until 13:55')).toBeOnTheScreen();
});

it('offers no snooze for a start alarm', async () => {
  await ringAlarmAt('09:03', createMeeting({startAt: parseTime('09:03')}));

  expect(screen.queryByText('Snooze')).toBeNull();
});

it('opens the meeting link on Join', async () => {
  const {services} = await ringAlarmAt('13:50', createMeeting({url: MEETING_URL}));

  await pressControl('Join');

  expect(services.effects.getValue()[0]).toBe(`Opened ${MEETING_URL}`);
});

it('stops the alarm on Join', async () => {
  const {services} = await ringAlarmAt('13:50', createMeeting({url: MEETING_URL}));

  await pressControl('Join');

  expect(services.alarmScheduler.getRingingGroups()).toEqual([]);
});

it('silences the alarm when its event is paused', async () => {
  const {services} = await ringAlarmAt('13:50');
  await pressControl('Pause');

  await pressControl('Pause this event');

  await screen.findByText('Paused: Design review');
  expect(services.alarmScheduler.getRingingGroups()).toEqual([]);
});
