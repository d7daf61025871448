import {fireEvent, screen} from '@testing-library/react-native';
import type {EventDraft} from '../../../../dev/fakes/alarms/calendarFactories';
import {createAllDayEvent, createMeeting, parseTime} from '../../../../test/alarmFixtures';
import {pressControl} from '../../../../test/screenActions';
import {renderAlarmApp} from '../../../../test/startAlarmApp';

const NIGHT_SHIFT = {
  title: 'Night shift',
  startAt: parseTime('22:00'),
  endAt: parseTime('06:00', 12),
};

async function openAgenda(events: EventDraft[]) {
  const app = await renderAlarmApp(events);
  await pressControl('Agenda');
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('prints all-day events first, a duplicate once and an overnight end', async () => {
  const {services} = await openAgenda([
    NIGHT_SHIFT,
    createMeeting({location: 'Room 4'}),
    createMeeting({location: 'Room 4', id: 'copy', calendarId: 'family'}),
    createAllDayEvent('2027-01-11'),
  ]);

  await pressControl('Print');

  expect(services.printer.printedDocuments[0]?.rows).toEqual([
    {time: 'All day', title: 'Festival', detail: 'Work'},
    {time: '14:00', title: 'Design review', detail: 'until 15:00 · Room 4'},
    {time: '22:00', title: 'Night shift', detail: 'until 06:00 next day · Work'},
  ]);
});

it('marks an overnight event on its second day', async () => {
  await openAgenda([NIGHT_SHIFT]);

  await fireEvent.press(await screen.findByRole('radio', {name: /12 January/}));

  expect(await screen.findByText(/^since Mon,? 11 Jan 22:00 · until 06:00/)).toBeOnTheScreen();
});

it('reads a picked date beyond the planning range', async () => {
  await openAgenda([createAllDayEvent('2027-08-01')]);
  await pressControl('Choose a date');

  await fireEvent.changeText(screen.getByLabelText('Pick a date'), '2027-08-01');

  expect(await screen.findByText('Festival')).toBeOnTheScreen();
});

it('shows an error when saving the PDF fails', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const {services} = await openAgenda([createMeeting()]);
  jest.spyOn(services.printer, 'savePdf').mockRejectedValue(new Error('ENOSPC'));

  await pressControl('Save PDF');

  expect(await screen.findByText(/^Could not save the PDF/)).toBeOnTheScreen();
});
