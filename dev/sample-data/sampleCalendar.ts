import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import type {AppStore} from '../../src/app';
import {rescheduleAlarms} from '../../src/features/schedule-alarms';
import {addDaysToDate, toInstant, toLocalDate} from '../../src/shared/lib';
import type {EventDraft} from '../fakes/alarms/calendarFactories';
import type {FakeServices} from '../fakes/createFakeServices';

const SLOT_MS = millisecondsInHour / 4;

function createSampleEvents(now: number, timeZone: string): EventDraft[] {
  const slotStartAt = Math.floor(now / SLOT_MS) * SLOT_MS;
  const getDate = (dayOffset: number) => addDaysToDate(toLocalDate(now, timeZone), dayOffset);
  const getRange = (startAt: number, durationMinutes: number) => ({
    startAt,
    endAt: startAt + durationMinutes * millisecondsInMinute,
  });
  const getRangeFromNow = (offsetMinutes: number, durationMinutes: number) =>
    getRange(slotStartAt + offsetMinutes * millisecondsInMinute, durationMinutes);
  const getRangeOnDay = (dayOffset: number, time: string, durationMinutes: number) =>
    getRange(toInstant(getDate(dayOffset), time, timeZone), durationMinutes);

  return [
    {title: 'Team lunch', ...getRangeFromNow(-30, 45)},
    {
      title: 'Design review',
      location: 'Room 4',
      notes: 'Dial in: https://meet.google.com/kch-ymed-emo',
      ...getRangeFromNow(30, 60),
    },
    {title: 'Dentist', calendarId: 'family', ...getRangeFromNow(180, 30)},
    {title: 'Mum’s birthday', calendarId: 'family', startDate: getDate(1), endDate: getDate(1)},
    ...[1, 2, 3].map(dayOffset => ({
      title: 'Stand-up',
      seriesId: 'stand-up',
      isRecurring: true,
      ...getRangeOnDay(dayOffset, '09:30', 15),
    })),
    {title: 'Quarterly planning', location: 'Room 2', ...getRangeOnDay(1, '11:00', 90)},
    {
      title: 'Flight to Lisbon',
      calendarId: 'family',
      location: 'Bristol',
      ...getRangeOnDay(1, '18:15', 155),
    },
    {title: 'Fado night', calendarId: 'family', ...getRangeOnDay(1, '22:00', 150)},
    {title: 'Vendor demo', status: 'declined', ...getRangeOnDay(2, '15:00', 30)},
  ];
}

/** Grants the alarm permissions, and adds or moves the sample events relative to the fake clock. */
export async function loadSampleCalendar(
  {permissions, calendar, clock, device}: FakeServices,
  store: AppStore,
): Promise<void> {
  for (const name of ['calendar', 'alarms', 'notifications'] as const) {
    permissions.setStatus(name, 'granted');
  }
  const drafts = createSampleEvents(clock.getNow(), device.getRegionalSettings().timeZone);
  calendar.putEvents(drafts.map((draft, index) => ({...draft, id: `sample-${index}`})));
  await store.dispatch(rescheduleAlarms());
}
