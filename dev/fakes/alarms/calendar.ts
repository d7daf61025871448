import {createId, toLocalDate} from '../../../src/shared/lib';
import type {Calendar, CalendarEvent} from '../../../src/shared/services';
import type {FakePlatform} from '../createFakePlatform';
import {createEmitter, createFakeState} from '../fakeState';
import {readIcsEvents} from './readIcsEvents';

export type EventDraft = Partial<Omit<CalendarEvent, 'isAllDay'>> & {title: string} & (
    {startAt: number; endAt: number} | {startDate: string; endDate: string}
  );

export function createEvent(draft: EventDraft): CalendarEvent {
  const id = draft.id ?? createId();
  const defaults = {id, seriesId: id, calendarId: 'work', status: 'confirmed'} as const;
  return 'startAt' in draft
    ? {...defaults, ...draft, isAllDay: false}
    : {...defaults, ...draft, isAllDay: true};
}

export function createCalendar(
  id: string,
  title: string,
  kind: Calendar['kind'] = 'standard',
): Calendar {
  return {id, title, kind, accountName: 'sam@example.com', isSynced: true};
}

export function createFakeCalendar({stateStorage, permissions, device, clock}: FakePlatform) {
  const calendars = createFakeState(stateStorage, 'calendars', [
    createCalendar('work', 'Work'),
    createCalendar('family', 'Family'),
    createCalendar('holidays', 'UK holidays', 'holidays'),
  ]);
  const events = createFakeState<CalendarEvent[]>(stateStorage, 'calendarEvents', []);
  const icsTexts = createFakeState<string[]>(stateStorage, 'icsTexts', []);
  const condition = createFakeState<'working' | 'failing'>(stateStorage, 'calendarRead', 'working');
  const changes = createEmitter();
  [calendars, events, icsTexts, condition].forEach(state => state.subscribe(() => changes.emit()));

  function assertReadable() {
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
      assertReadable();
      return calendars.getValue();
    },
    async getEvents(calendarIds: string[], from: number, to: number) {
      assertReadable();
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
