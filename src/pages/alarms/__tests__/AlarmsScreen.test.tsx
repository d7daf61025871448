import {act, screen, waitFor} from '@testing-library/react-native';
import {createCalendar} from '../../../../dev/fakes/alarms/calendarFactories';
import {createMeeting, parseTime} from '../../../../test/alarmFixtures';
import {pressControl} from '../../../../test/screenActions';
import {renderAlarmApp} from '../../../../test/startAlarmApp';

it('lists an event on the seventh day and not one on the eighth', async () => {
  await renderAlarmApp(
    [17, 18].map(day => ({
      title: `Event on day ${day}`,
      startAt: parseTime('10:00', day),
      endAt: parseTime('11:00', day),
    })),
  );

  expect(screen.getByRole('button', {name: /Event on day 17/})).toBeOnTheScreen();
  expect(screen.queryByText('Event on day 18')).toBeNull();
});

it('shows the remaining time of an event in progress', async () => {
  await renderAlarmApp([createMeeting({startAt: parseTime('08:30'), endAt: parseTime('09:13')})]);

  expect(screen.getByText('13 min left')).toBeOnTheScreen();
});

it('shows the end and the skipped alarm count of an evening pause', async () => {
  await renderAlarmApp([createMeeting()]);

  await pressControl('Pause all for the evening');

  expect(await screen.findByText('Until 23:59 · skips 1 alarm')).toBeOnTheScreen();
});

it('restores the alarm when the pause of a series is resumed', async () => {
  const {services} = await renderAlarmApp([createMeeting({isRecurring: true})]);
  await pressControl(/Design review/);
  await pressControl('Pause every time');
  await screen.findByText('Skipped · paused');

  await pressControl('Resume Design review');

  await screen.findByText('Next alarm');
  expect(services.alarmScheduler.getRingInstants()).toEqual([parseTime('13:50')]);
});

it('lists the events of a new calendar once its offer is accepted', async () => {
  const {services} = await renderAlarmApp([createMeeting({calendarId: 'choir'})]);
  await act(() => services.calendar.addCalendar(createCalendar('choir', 'Choir')));

  await pressControl('Ring for it');

  expect(await screen.findByText('10 min before · Choir')).toBeOnTheScreen();
});

it('pauses a remaining alarm after the calendar permission is revoked', async () => {
  const {services} = await renderAlarmApp([createMeeting()]);
  services.permissions.setStatus('calendar', 'denied');
  await act(services.appLifecycle.enterForeground);
  await screen.findByText('Calendar access is off');

  await pressControl('Pause all for the evening');

  expect(await screen.findByText('Skipped · paused')).toBeOnTheScreen();
});

it.each([
  ['calendar', 'Calendar access is off'],
  ['alarms', 'Alarms may be silenced'],
] as const)('offers the system settings when the %s permission is denied', async (name, title) => {
  const {services} = await renderAlarmApp([createMeeting()]);
  services.permissions.setStatus(name, 'denied');
  await act(services.appLifecycle.enterForeground);
  await screen.findByText(title);

  await pressControl('Open settings');

  await waitFor(() => expect(screen.queryByText(title)).toBeNull());
});
