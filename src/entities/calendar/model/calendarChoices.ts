import {z} from 'zod';
import type {Calendar} from '../../../shared/services';

export const calendarChoiceSchema = z.object({
  calendarId: z.string(),
  enabled: z.boolean(),
  title: z.string(),
  accountName: z.string(),
});

type CalendarChoice = z.infer<typeof calendarChoiceSchema>;

export function createChoice({id, title, accountName}: Calendar, enabled: boolean): CalendarChoice {
  return {calendarId: id, enabled, title, accountName};
}

/**
 * Returns the default selection if nothing was chosen yet. The choice of an absent calendar is kept,
 * and moves to a new calendar of the same title and account, because a full sync changes ids.
 */
export function reconcileChoices(
  choices: CalendarChoice[],
  calendars: Calendar[],
): CalendarChoice[] {
  if (choices.length === 0) {
    return calendars.map(calendar => createChoice(calendar, calendar.kind === 'standard'));
  }
  const newCalendars = new Set(
    calendars.filter(({id}) => !choices.some(choice => choice.calendarId === id)),
  );
  return choices.map(choice => {
    const calendar =
      calendars.find(({id}) => id === choice.calendarId) ??
      [...newCalendars].find(
        ({title, accountName}) => title === choice.title && accountName === choice.accountName,
      );
    if (!calendar) {
      return choice;
    }
    newCalendars.delete(calendar);
    return createChoice(calendar, choice.enabled);
  });
}
