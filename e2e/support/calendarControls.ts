import {expect} from '@playwright/test';
import type {EventDraft} from '../../dev/fakes/alarms/calendarFactories';
import type {Calendar} from '../../src/shared/services';
import type {PhoneApp} from './PhoneApp';

/** Returns the ISO 8601 instant of `time` on Monday 11 January 2027, when London is on UTC. */
export const toIsoInstant = (time: string) => `2027-01-11T${time}Z`;

export function getTimeRange(startTime: string, endTime: string) {
  return {startAt: Date.parse(toIsoInstant(startTime)), endAt: Date.parse(toIsoInstant(endTime))};
}

export function putEvents({page}: PhoneApp, events: EventDraft[]) {
  return page.evaluate(drafts => window.preview.services.calendar.putEvents(drafts), events);
}

export function addCalendar({page}: PhoneApp, calendar: Calendar) {
  return page.evaluate(
    newCalendar => window.preview.services.calendar.addCalendar(newCalendar),
    calendar,
  );
}

/** Opens the Alarms tab at `time`, with every alarm permission and an empty calendar. */
export async function openAlarms(app: PhoneApp, time: string) {
  await app.launchEmptyApp();
  await app.setClock(toIsoInstant(time));
  for (const name of ['alarms', 'notifications', 'calendar'] as const) {
    await app.setPermission(name, 'granted');
  }
  await app.openTab('Alarms');
  await expect(app.getText('A quiet week')).toBeVisible();
}
