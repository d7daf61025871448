import {Mutex} from 'async-mutex';
import {millisecondsInDay} from 'date-fns/constants';
import {shallowEqual} from 'react-redux';
import {logError, type AppThunk} from '../../../shared/lib';
import type {CalendarEvent} from '../../../shared/services';
import {
  calendarUpdated,
  selectChoices,
  selectEnabledCalendars,
  selectStoredChoices,
  updateCalendarChoices,
} from './calendarSlice';
import {LOOKAHEAD_DAY_COUNT} from './eventTimes';

const refreshMutex = new Mutex();

/** Reads the events of the enabled calendars that overlap the range. */
export const readEvents =
  (from: number, to: number): AppThunk<Promise<CalendarEvent[]>> =>
  async (_dispatch, getState, {calendar}) => {
    const calendarIds = selectEnabledCalendars(getState()).map(({id}) => id);
    return calendarIds.length > 0 ? calendar.getEvents(calendarIds, from, to) : [];
  };

const storeReconciledChoices = (): AppThunk => async (dispatch, getState) => {
  const storedChoices = selectStoredChoices(getState());
  const choices = selectChoices(getState());
  if (choices.some((choice, index) => !shallowEqual(choice, storedChoices[index]))) {
    await dispatch(updateCalendarChoices(() => selectChoices(getState())));
  }
};

/** Reads the calendars and their events. A failure changes only the status, and does not reject. */
export const refreshCalendar =
  (): AppThunk =>
  (dispatch, _getState, {calendar, clock, permissions}) =>
    refreshMutex.runExclusive(async () => {
      try {
        if ((await permissions.getStatus('calendar')) !== 'granted') {
          dispatch(calendarUpdated({status: 'notPermitted'}));
          return;
        }
        dispatch(calendarUpdated({calendars: await calendar.getCalendars()}));
        // The selectors derive the same choices, so a failed write does not prevent the read.
        await dispatch(storeReconciledChoices()).catch(logError);
        const now = clock.getNow();
        const events = await dispatch(
          readEvents(now - millisecondsInDay, now + LOOKAHEAD_DAY_COUNT * millisecondsInDay),
        );
        dispatch(calendarUpdated({status: 'ready', events, refreshedAt: now}));
      } catch (error) {
        logError(error);
        dispatch(calendarUpdated({status: 'failed'}));
      }
    });
