import {createId} from '../../../src/shared/lib/createId';
import type {Calendar, CalendarEvent} from '../../../src/shared/services';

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
