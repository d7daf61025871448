import {getTimeRange, openAlarms, putEvents, toIsoInstant} from './support/calendarControls';
import {expect, test} from './support/fixtures';
import type {PhoneApp} from './support/PhoneApp';

const DESIGN_REVIEW = {title: 'Design review', ...getTimeRange('14:00', '15:00')};

function getRingInstants({page}: PhoneApp) {
  return page.evaluate(() => window.preview.services.alarmScheduler.getRingInstants());
}

test('acceptance 6: a 10-minute rule rings a 14:00 event at 13:50', async ({app, page}) => {
  await openAlarms(app, '13:30');
  await putEvents(app, [DESIGN_REVIEW]);
  await expect(app.getButton(/Design review Rings at 13:50$/)).toBeVisible();

  await app.setClock(toIsoInstant('13:49:59'));

  await expect(page.getByRole('heading', {name: 'Early alarm'})).toBeVisible();
  await expect(app.getText('Design review')).toBeVisible();
  expect(
    await page.evaluate(() => window.preview.services.alarmScheduler.getRingingGroups()),
  ).toMatchObject([{fireAt: Date.parse(toIsoInstant('13:50')), isVibrateOnly: false}]);
});

test('acceptance 7: an event created 3 minutes ahead rings once at its start', async ({
  app,
  page,
}) => {
  await openAlarms(app, '13:57');

  await putEvents(app, [DESIGN_REVIEW]);

  await expect.poll(() => getRingInstants(app)).toEqual([DESIGN_REVIEW.startAt]);
  await app.setClock(toIsoInstant('14:00'));
  await expect(page.getByRole('heading', {name: 'Starting now'})).toBeVisible();
  await app.pressButton('Stop');
  await expect(app.getText('No alarm is set')).toBeVisible();
  expect(await getRingInstants(app)).toEqual([]);
});

test('acceptance 8: pausing all for an hour skips an event inside that hour', async ({app}) => {
  await openAlarms(app, '13:30');
  await putEvents(app, [DESIGN_REVIEW, {title: 'Dentist', ...getTimeRange('16:30', '17:00')}]);

  await app.pressButton('Pause all for an hour');

  await expect(app.getButton(/Design review Skipped · paused$/)).toBeVisible();
  await expect.poll(() => getRingInstants(app)).toEqual([Date.parse(toIsoInstant('16:20'))]);
});

test('a snooze survives a reload and rings at its end', async ({app, page}) => {
  await openAlarms(app, '13:30');
  await putEvents(app, [DESIGN_REVIEW]);
  await expect(app.getText('Next alarm')).toBeVisible();
  await app.setClock(toIsoInstant('13:50'));
  await app.pressButton('At start · 14:00');
  await expect(app.getText('Snoozed until 14:00')).toBeVisible();

  await page.reload();
  await app.setClock(toIsoInstant('14:00'));

  await expect(app.getButton('Stop')).toBeVisible();
});

test('a past .ics event rings after the clock is set back in the dev tools', async ({
  app,
  page,
}) => {
  const icsLines = [
    'BEGIN:VCALENDAR',
    'BEGIN:VEVENT',
    'UID:retro',
    'SUMMARY:Retrospective',
    'DTSTART;TZID=America/Chicago:20250303T100000',
    'DURATION:PT30M',
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  await openAlarms(app, '13:30');
  await app.pressButton('Dev tools');
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton('Load an .ics file');
  await (
    await fileChooser
  ).setFiles({
    name: 'retro.ics',
    mimeType: 'text/calendar',
    buffer: Buffer.from(icsLines.join('\r\n')),
  });

  await page.getByLabel('Date and time').fill('2025-03-03T15:00');
  await app.pressButton('Set the clock');
  await app.pressButton('Just before the next alarm');
  await app.pressButton('Dev tools');

  await expect(app.getButton('Stop')).toBeVisible();
  await expect(app.getText('16:00–16:30')).toBeVisible();
});
