import {act, fireEvent, screen} from '@testing-library/react-native';
import {createAllDayEvent, createMeeting, parseTime} from '../../../../test/alarmFixtures';
import {pressControl} from '../../../../test/screenActions';
import {renderAlarmApp} from '../../../../test/startAlarmApp';

async function openSettings(event = createMeeting()) {
  const app = await renderAlarmApp([event]);
  await pressControl('Alarm setup');
  return app;
}

async function submitOffset(text: string) {
  await pressControl('Add an early alarm');
  await fireEvent.changeText(await screen.findByLabelText('Minutes before'), text);
  await pressControl('Save');
}

it('adds a typed offset of 1440 minutes to the example', async () => {
  await openSettings();

  await submitOffset('1440');

  expect(
    await screen.findByText('A 14:00 event rings at 14:00 the day before and 13:50.'),
  ).toBeOnTheScreen();
});

it.each(['0', '1441', '1e2'])('rejects the offset "%s" beside its field', async text => {
  await openSettings();

  await submitOffset(text);

  expect(screen.getByText('Enter a whole number from 1 to 1440.')).toBeOnTheScreen();
});

it('moves an all-day alarm to the picked time', async () => {
  const {services, runTask} = await openSettings(createAllDayEvent('2027-01-12'));
  await pressControl(/^All-day events/);

  await fireEvent.changeText(screen.getByLabelText('Pick a time'), '06:45');
  await act(runTask);

  expect(services.alarmScheduler.getRingInstants()).toEqual([parseTime('06:45', 12)]);
});

it('removes the test alarm from the plan after it rings and is stopped', async () => {
  const {services, advanceClockTo, runTask} = await openSettings();
  await pressControl('Ring a test alarm');
  await act(() => advanceClockTo('09:00:05'));

  await pressControl('Stop');
  await act(runTask);

  expect(services.alarmScheduler.plan.getValue()?.groups).toMatchObject([{title: 'Design review'}]);
});
