import {createCalendar} from '../../dev/fakes/alarms/calendarFactories';
import {
  addCalendar,
  getTimeRange,
  openAlarms,
  putEvents,
  toIsoInstant,
} from '../support/calendarControls';
import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import type {PhoneApp} from '../support/PhoneApp';

const LONG_TITLE = 'Quarterly cross-team roadmap alignment and dependency review with 東京 office';

async function openSampleAlarms(app: PhoneApp) {
  await app.launchWithSampleData(toIsoInstant('13:32'));
  await app.openTab('Alarms');
}

async function captureWithText(app: PhoneApp, text: string | RegExp, name: string) {
  await expect(app.getText(text).first()).toBeVisible();
  await captureScreen(app, name);
}

async function captureCalendarPicker(app: PhoneApp, text: string, stateName: string) {
  await expect(app.getText(text).first()).toBeVisible();
  await app.getButton(/^Check this phone/).scrollIntoViewIfNeeded();
  await captureScreen(app, `alarm-settings-calendars-${stateName}`);
}

async function ringAlarmAt(app: PhoneApp, time: string) {
  await expect(app.getText('Next alarm')).toBeVisible();
  await app.setClock(toIsoInstant(time));
  await expect(app.getButton('Stop')).toBeVisible();
}

test('shows the alarm settings and the alarm list for a calendar with events', async ({app}) => {
  await openSampleAlarms(app);
  await app.pressButton('Alarm setup');
  await app.pressButton('Add an early alarm');
  await app.getField('Minutes before').fill('2000');
  await app.pressButton('Save');
  await captureWithText(app, 'Enter a whole number', 'alarm-settings-invalid-offset');
  await app.pressButton('1 min');
  await app.pressButton(/^Before the end/);
  await app.pressButton('5 min');
  await app.pressButton(/^Full volume after/);
  await captureWithText(app, '20 s', 'alarm-settings-ramp');
  await app.page.getByRole('radio', {name: '30 s'}).click();
  await captureMainScreen(app, 'alarm-settings-default');
  await app.pressButton('Back');
  await captureMainScreen(app, 'alarms-list');
});

test('shows the paused states after one event and then all alarms are paused', async ({app}) => {
  await openSampleAlarms(app);
  await app.pressButton(/Design review Rings/);
  await captureWithText(app, 'Pause this event', 'alarms-event-menu');
  await app.pressButton('Pause this event');
  await captureWithText(app, 'Skipped · paused', 'alarms-event-paused');
  await app.pressButton('Resume Design review');
  await app.pressButton('Pause all for the evening');
  await captureWithText(app, 'All alarms paused', 'alarms-all-paused');
});

test('shows the permission prompts while permissions are undetermined or denied', async ({app}) => {
  await app.launchEmptyApp();
  await app.openTab('Alarms');
  await captureWithText(app, 'Allow calendar access', 'alarms-permission-undetermined');
  await app.setPermission('calendar', 'denied');
  await captureWithText(app, 'Calendar access is off', 'alarms-permission-denied');
  await app.pressButton('Alarm setup');
  await captureWithText(app, '3 to fix', 'alarm-settings-permission-denied');
  await app.pressButton(/^Check this phone/);
  await captureWithText(app, '3 things to fix', 'alarm-diagnostics-problems');
});

test('shows an empty state without events, a selected calendar or any calendar', async ({
  app,
  page,
}) => {
  await openAlarms(app, '13:32');
  await captureScreen(app, 'alarms-empty');
  await app.pressButton('Agenda');
  await captureWithText(app, 'Nothing planned', 'agenda-empty');
  await app.pressButton('Back');
  await app.pressButton('Alarm setup');
  await page.getByRole('switch', {name: /^Work/}).click();
  await page.getByRole('switch', {name: /^Family/}).click();
  await app.pressButton('Back');
  await captureWithText(app, 'No calendar is chosen', 'alarms-no-calendar-chosen');
  await page.evaluate(() => window.preview.services.calendar.calendars.setValue([]));
  await captureWithText(app, 'No calendars on this phone', 'alarms-no-calendars');
});

test('shows the calendar states when the permission or the calendar list changes', async ({
  app,
  page,
}) => {
  await openSampleAlarms(app);
  await app.setPermission('calendar', 'denied');
  await captureWithText(app, 'Calendar access is off', 'alarms-permission-revoked');
  await app.setPermission('calendar', 'granted');
  await app.pressButton('Alarm setup');
  await addCalendar(app, {...createCalendar('long', LONG_TITLE), isSynced: false});
  await captureCalendarPicker(app, 'Not synced', 'list');
  await page.evaluate(() => window.preview.services.calendar.calendars.setValue([]));
  await captureCalendarPicker(app, 'No calendars on this phone', 'empty');
});

test.describe('failures', () => {
  test.use({expectedConsoleError: /The fake (calendar|system|storage)/});

  test('shows the loading and error states when a calendar read blocks and then fails', async ({
    app,
    page,
  }) => {
    await openSampleAlarms(app);
    await page.evaluate(() => window.preview.services.calendar.condition.setValue('blocked'));
    await app.pressButton('Agenda');
    await captureWithText(app, 'Reading your calendars', 'agenda-loading');
    await page.reload();
    await app.openTab('Alarms');
    await captureWithText(app, 'Reading your calendars', 'alarms-loading');
    await app.pressButton('Alarm setup');
    await captureCalendarPicker(app, 'Reading your calendars', 'loading');
    await page.evaluate(() => window.preview.services.calendar.condition.setValue('failing'));
    await captureCalendarPicker(app, 'Could not read your calendars', 'error');
  });

  test('shows a warning for a new calendar, a silencing setting and each failure', async ({
    app,
    page,
  }) => {
    await openSampleAlarms(app);
    await addCalendar(app, createCalendar('choir', 'Choir'));
    await captureWithText(app, 'New calendar', 'alarms-new-calendar');
    await app.pressButton('Ignore');
    await app.setPermission('alarms', 'denied');
    await captureWithText(app, 'Alarms may be silenced', 'alarms-may-be-silenced');
    await app.pressButton('Open settings');
    await page.evaluate(() => {
      window.preview.services.alarmScheduler.isRefusing.setValue(true);
      window.preview.services.storageCondition.setValue('full');
      window.preview.services.calendar.condition.setValue('failing');
    });
    await captureWithText(app, 'Some alarms could not be set', 'alarms-failures');
    await app.pressButton('Agenda');
    await captureWithText(app, 'The calendar did not answer', 'agenda-error');
  });
});

test('shows the end of the plan when the limit of 64 alarms is reached', async ({app}) => {
  await openAlarms(app, '13:32');
  const {startAt} = getTimeRange('14:00', '15:00');
  await putEvents(
    app,
    Array.from({length: 70}, (_, index) => ({
      title: `Interview ${index + 1}`,
      startAt: startAt + index * 3_600_000,
      endAt: startAt + (index + 0.5) * 3_600_000,
    })),
  );
  await captureWithText(app, 'Alarms are set up to', 'alarms-limit');
});

test('shows Alarm Ringing, Running late and diagnostics when an early alarm rings', async ({
  app,
}) => {
  await openSampleAlarms(app);
  await ringAlarmAt(app, '13:50:18');
  await captureMainScreen(app, 'alarm-ringing-early');
  await app.pressButton('Running late');
  await captureWithText(app, 'Choose a message', 'running-late-templates');
  await app.pressButton('Back');
  await app.pressButton('Alarm setup');
  await app.pressButton(/^Check this phone/);
  await captureMainScreen(app, 'alarm-diagnostics-ready');
  await app.getText('Rang and was stopped').scrollIntoViewIfNeeded();
  await captureScreen(app, 'alarm-diagnostics-recent');
  await app.pressButton('Ring a test alarm');
  await captureWithText(app, 'Your alarms work', 'alarm-ringing-test');
});

test('shows the list and the ringing screen for several events on a 12-hour clock', async ({
  app,
  page,
}) => {
  await openAlarms(app, '13:57');
  await page.evaluate(() => {
    const {device, appLifecycle} = window.preview.services;
    device.regionalSettings.setValue({locale: 'en-US', timeZone: 'UTC', is24HourClock: false});
    appLifecycle.enterForeground();
  });
  await putEvents(app, [
    {title: LONG_TITLE, ...getTimeRange('14:00', '15:00')},
    {title: 'School run', ...getTimeRange('14:10', '14:40')},
    {title: 'Vendor demo', status: 'declined', ...getTimeRange('22:00', '22:30')},
  ]);
  await captureWithText(app, 'Skipped · declined', 'alarms-12-hour');
  await ringAlarmAt(app, '14:00');
  await captureScreen(app, 'alarm-ringing-several');
  await app.pressButton('Running late');
  await captureWithText(app, 'No message to send yet', 'running-late-empty');
});

test('shows the agenda for a day with events', async ({app, page}) => {
  await openSampleAlarms(app);
  await app.pressButton('Agenda');
  await page.getByRole('radio', {name: 'Tuesday 12 January'}).click();
  await expect(app.getText('5 events')).toBeVisible();
  await captureMainScreen(app, 'agenda-day');
});
