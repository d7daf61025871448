import {toLocalDate} from '../../../src/shared/lib';
import type {Calendar, CalendarEvent} from '../../../src/shared/services';
import type {FakePlatform} from '../createFakePlatform';
import {createEmitter, createFakeState} from '../fakeState';
import {createCalendar, createEvent, type EventDraft} from './calendarFactories';
import {readIcsEvents} from './readIcsEvents';

export function createFakeCalendar({stateStorage, permissions, device, clock}: FakePlatform) {
  const calendars = createFakeState(stateStorage, 'calendars', [
    createCalendar('work', 'Work'),
    createCalendar('family', 'Family'),
    createCalendar('holidays', 'UK holidays', 'holidays'),
  ]);
  const events = createFakeState<CalendarEvent[]>(stateStorage, 'calendarEvents', []);
  const icsTexts = createFakeState<string[]>(stateStorage, 'icsTexts', []);
  const condition = createFakeState<'working' | 'blocked' | 'failing'>(
    stateStorage,
    'calendarRead',
    'working',
  );
  const changes = createEmitter();
  [calendars, events, icsTexts, condition].forEach(state => state.subscribe(() => changes.emit()));

  async function waitUntilReadable() {
    while (condition.getValue() === 'blocked') {
      await new Promise(resolve => condition.subscribe(resolve));
    }
    if (permissions.statuses.getValue().calendar !== 'granted') {
      throw new Error('The calendar permission is not granted.');
    }
    if (condition.getValue() === 'failing') {
      throw new Error('The fake calendar is failing.');
    }
  }

  function readIcsText(icsText: string, rangeEndAt: number) {
    const {timeZone} = device.getRegionalSettings();
    return readIcsEvents(icsText, {calendarId: 'work', rangeEndAt, timeZone});
  }

  return {
    calendars,
    condition,
    addCalendar: (calendar: Calendar) => calendars.setValue([...calendars.getValue(), calendar]),
    /** Adds events, or replaces those that have the same id. */
    putEvents(drafts: EventDraft[]) {
      const otherEvents = events
        .getValue()
        .filter(({id}) => !drafts.some(draft => draft.id === id));
      events.setValue([...otherEvents, ...drafts.map(createEvent)]);
    },
    /** Adds the events of a file to the Work calendar. Throws if it is not valid iCalendar. */
    importIcsText(icsText: string) {
      const importedEvents = readIcsText(icsText, clock.getNow());
      icsTexts.setValue([...new Set([...icsTexts.getValue(), icsText])]);
      return importedEvents;
    },
    removeAllEvents() {
      events.setValue([]);
      icsTexts.setValue([]);
    },

    async getCalendars() {
      await waitUntilReadable();
      return calendars.getValue();
    },
    async getEvents(calendarIds: string[], from: number, to: number) {
      await waitUntilReadable();
      const {timeZone} = device.getRegionalSettings();
      const firstDate = toLocalDate(from, timeZone);
      const lastDate = toLocalDate(to, timeZone);
      return [...events.getValue(), ...icsTexts.getValue().flatMap(text => readIcsText(text, to))]
        .filter(({calendarId}) => calendarIds.includes(calendarId))
        .filter(event =>
          event.isAllDay
            ? event.startDate <= lastDate && event.endDate >= firstDate
            : event.startAt <= to && event.endAt >= from,
        );
    },
    onChange: changes.subscribe,
  };
}
