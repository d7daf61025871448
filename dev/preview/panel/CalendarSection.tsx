import {millisecondsInDay, millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import {useState} from 'react';
import {createId, toInstant, toLocalDateTime} from '../../../src/shared/lib';
import {createCalendar} from '../../fakes/alarms/calendarFactories';
import {chooseFile} from '../browserFiles';
import {ClockSection} from './ClockSection';
import {Section, StateSelect, type SectionProps} from './controls';

function EventForm({preview}: SectionProps) {
  const {calendar, clock} = preview.services;

  function addEvent(form: FormData) {
    const currentMinute = Math.floor(clock.getNow() / millisecondsInMinute);
    const startAt = (currentMinute + Number(form.get('offset'))) * millisecondsInMinute;
    calendar.putEvents([
      {
        title: String(form.get('title')),
        location: String(form.get('location')),
        startAt,
        endAt: startAt + Number(form.get('duration')) * millisecondsInMinute,
      },
    ]);
  }

  const maxMinutes = (365 * millisecondsInDay) / millisecondsInMinute;
  return (
    <form action={addEvent}>
      <label>
        Event title
        <input name="title" defaultValue="Quick call" />
      </label>
      <label>
        Location or link
        <input name="location" />
      </label>
      <label>
        Starts in (min)
        <input name="offset" type="number" min={-maxMinutes} max={maxMinutes} defaultValue={3} />
      </label>
      <label>
        Lasts (min)
        <input name="duration" type="number" min={0} max={maxMinutes} defaultValue={30} />
      </label>
      <button>Add an event</button>
    </form>
  );
}

function IcsLoader({preview}: SectionProps) {
  const {calendar, clock, device, appLifecycle} = preview.services;
  const [result, setResult] = useState<{message: string; firstStartAt?: number}>();
  const firstStartAt = result?.firstStartAt;

  async function loadFile() {
    const file = await chooseFile('.ics,text/calendar');
    if (!file) {
      return;
    }
    try {
      const {timeZone} = device.getRegionalSettings();
      const [startAt] = calendar
        .importIcsText(await file.text())
        .map(event =>
          event.isAllDay ? toInstant(event.startDate, '00:00', timeZone) : event.startAt,
        )
        .sort((left, right) => left - right);
      const start = startAt ? `, from ${toLocalDateTime(startAt, timeZone).replace('T', ' ')}` : '';
      setResult({message: `Loaded ${file.name} into Work${start}.`, firstStartAt: startAt});
    } catch (error) {
      setResult({message: `${file.name} is not a valid UTF-8 iCalendar file. ${error}`});
    }
  }

  return (
    <>
      <button onClick={loadFile}>Load an .ics file</button>
      {firstStartAt && (
        <button
          onClick={() => {
            clock.setNow(firstStartAt - millisecondsInHour);
            appLifecycle.enterForeground();
          }}>
          An hour before its first event
        </button>
      )}
      {result && <p role="status">{result.message}</p>}
    </>
  );
}

export function CalendarSection({preview}: SectionProps) {
  const {calendars, condition, addCalendar, removeAllEvents} = preview.services.calendar;

  function addNumberedCalendar() {
    addCalendar(createCalendar(createId(), `Calendar ${calendars.getValue().length + 1}`));
  }

  return (
    <>
      <ClockSection preview={preview} />
      <Section title="Calendar">
        <EventForm preview={preview} />
        <button onClick={addNumberedCalendar}>Add a calendar</button>
        <button onClick={removeAllEvents}>Remove all events</button>
        <IcsLoader preview={preview} />
        <StateSelect
          label="Calendar reads"
          state={condition}
          options={['working', 'blocked', 'failing']}
        />
      </Section>
    </>
  );
}
