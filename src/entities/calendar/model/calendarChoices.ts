import {z} from 'zod';
import type {Calendar} from '../../../shared/services';

export const calendarChoiceSchema = z.object({
  /** Null if the calendar is absent and another calendar has taken its id. */
  calendarId: z.string().nullable(),
  enabled: z.boolean(),
  title: z.string(),
  accountName: z.string(),
});

type CalendarChoice = z.infer<typeof calendarChoiceSchema>;

/**
 * In order of precedence. An id alone is insufficient: a full sync changes ids, and Android assigns
 * the id of a removed calendar to the next new one.
 */
const IDENTIFYING_FIELD_SETS = [
  ['calendarId', 'title', 'accountName'],
  ['title', 'accountName'],
  ['calendarId', 'accountName'],
  ['calendarId', 'title'],
] as const;

export function createChoice({id, title, accountName}: Calendar, enabled: boolean): CalendarChoice {
  return {calendarId: id, enabled, title, accountName};
}

/** Assigns each calendar to at most one choice. */
function matchCalendars(choices: CalendarChoice[], calendars: Calendar[]) {
  const unmatchedCalendars = new Set(calendars);
  const calendarsByChoice = new Map<CalendarChoice, Calendar>();
  for (const fields of IDENTIFYING_FIELD_SETS) {
    for (const choice of choices.filter(candidate => !calendarsByChoice.has(candidate))) {
      const calendar = [...unmatchedCalendars].find(candidate => {
        const candidateChoice = createChoice(candidate, choice.enabled);
        return fields.every(field => candidateChoice[field] === choice[field]);
      });
      if (calendar) {
        unmatchedCalendars.delete(calendar);
        calendarsByChoice.set(choice, calendar);
      }
    }
  }
  return calendarsByChoice;
}

/**
 * Returns `choices` with the current id and names of their calendars, or the default selection if
 * nothing was chosen yet. The choice of an absent calendar is kept for its return.
 */
export function reconcileChoices(
  choices: CalendarChoice[],
  calendars: Calendar[],
): CalendarChoice[] {
  if (choices.length === 0) {
    return calendars.map(calendar => createChoice(calendar, calendar.kind === 'standard'));
  }
  const calendarsByChoice = matchCalendars(choices, calendars);
  return choices.map(choice => {
    const calendar = calendarsByChoice.get(choice);
    if (calendar) {
      return createChoice(calendar, choice.enabled);
    }
    const isIdReused = calendars.some(({id}) => id === choice.calendarId);
    return isIdReused ? {...choice, calendarId: null} : choice;
  });
}
