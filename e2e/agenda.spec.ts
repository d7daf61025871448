import {readFile} from 'node:fs/promises';
import {extractText} from 'unpdf';
import type {EventDraft} from '../dev/fakes/alarms/calendarFactories';
import {getTimeRange, openAlarms, putEvents} from './support/calendarControls';
import {expect, test} from './support/fixtures';
import type {PhoneApp} from './support/PhoneApp';

async function saveAgendaPdf(app: PhoneApp, events: EventDraft[]) {
  await openAlarms(app, '06:00');
  await putEvents(app, events);
  await app.pressButton('Agenda');
  const download = app.page.waitForEvent('download', {timeout: 60_000});
  await app.pressButton('Save PDF');
  const bytes = await readFile(await (await download).path());
  return extractText(new Uint8Array(bytes), {mergePages: true});
}

test('acceptance 11: the saved PDF lists every event in time order', async ({app}) => {
  const {text} = await saveAgendaPdf(app, [
    {title: 'Встреча', ...getTimeRange('16:00', '17:00')},
    {title: '<b>& co', ...getTimeRange('09:30', '09:45')},
    {title: 'Birthday', startDate: '2027-01-11', endDate: '2027-01-11'},
    {title: 'Another day', startDate: '2027-01-12', endDate: '2027-01-12'},
    {title: 'Lunch', ...getTimeRange('12:00', '13:00')},
  ]);

  expect(text.match(/Birthday|<b>& co|Lunch|Встреча|Another day/g)).toEqual([
    'Birthday',
    '<b>& co',
    'Lunch',
    'Встреча',
  ]);
});

test('a PDF of 50 events continues on further pages without losing one', async ({app}) => {
  const events = Array.from({length: 50}, (_, index) => ({
    title: `Slot ${index}`,
    ...getTimeRange(`10:${index + 10}`, '12:00'),
  }));

  const {text, totalPages} = await saveAgendaPdf(app, events);

  expect(totalPages).toBeGreaterThan(1);
  expect(text.match(/Slot \d+/g)).toEqual(events.map(({title}) => title));
});
