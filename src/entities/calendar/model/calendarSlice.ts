import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {createStoredSlice, type AppThunk} from '../../../shared/lib';
import type {Calendar, CalendarEvent} from '../../../shared/services';
import {calendarChoiceSchema, createChoice, reconcileChoices} from './calendarChoices';

type CalendarState = {
  /** The outcome of the latest read. The other fields keep the last successful one. */
  status: 'loading' | 'ready' | 'notPermitted' | 'failed';
  calendars: Calendar[];
  events: CalendarEvent[];
  refreshedAt: number | null;
};

const initialState: CalendarState = {
  status: 'loading',
  calendars: [],
  events: [],
  refreshedAt: null,
};

const slice = createSlice({
  name: 'calendar',
  initialState,
  reducers: {
    calendarUpdated: (state, {payload}: PayloadAction<Partial<CalendarState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const calendarReducer = slice.reducer;
export const {calendarUpdated} = slice.actions;

export const {
  reducer: calendarChoicesReducer,
  loadState: loadCalendarChoices,
  updateState: updateCalendarChoices,
} = createStoredSlice({
  name: 'calendarChoices',
  // Calendar ids differ between phones, so a restored backup would select the wrong calendars.
  storageName: 'deviceStorage',
  schema: z.array(calendarChoiceSchema),
  initialState: [],
});

export const selectCalendarStatus = (state: RootState) => state.calendar.status;
export const selectCalendars = (state: RootState) => state.calendar.calendars;
export const selectCalendarRefreshedAt = (state: RootState) => state.calendar.refreshedAt;
export const selectStoredChoices = (state: RootState) => state.calendarChoices;

export const selectChoices = createSelector(
  [selectStoredChoices, selectCalendars],
  reconcileChoices,
);

export const selectEnabledCalendars = createSelector(
  [selectCalendars, selectChoices],
  (calendars, choices) =>
    calendars.filter(({id}) => choices.some(choice => choice.calendarId === id && choice.enabled)),
);

export const selectHasEnabledCalendar = (state: RootState) =>
  selectEnabledCalendars(state).length > 0;

/** Returns the calendars that appeared after the first selection and have no choice yet. */
export const selectNewCalendars = createSelector(
  [selectCalendars, selectChoices],
  (calendars, choices) =>
    calendars.filter(({id}) => !choices.some(choice => choice.calendarId === id)),
);

/** Returns the last known events, without those of a calendar that was disabled since. */
export const selectEvents = createSelector(
  [(state: RootState) => state.calendar.events, selectChoices],
  (events, choices) => {
    const disabledIds = new Set(
      choices.filter(choice => !choice.enabled).map(choice => choice.calendarId),
    );
    return events.filter(event => !disabledIds.has(event.calendarId));
  },
);

export const setCalendarEnabled =
  (calendar: Calendar, enabled: boolean): AppThunk =>
  (dispatch, getState) =>
    dispatch(
      updateCalendarChoices(() => [
        ...selectChoices(getState()).filter(choice => choice.calendarId !== calendar.id),
        createChoice(calendar, enabled),
      ]),
    );
