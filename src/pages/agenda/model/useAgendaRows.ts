import {useEffect, useState} from 'react';
import {
  getDay,
  readEvents,
  selectCalendarStatus,
  selectEnabledCalendars,
  selectEvents,
} from '../../../entities/calendar';
import {logError, useAppDispatch, useAppSelector, useRegionalSettings} from '../../../shared/lib';
import {buildAgendaRows, type AgendaRow} from './buildAgenda';

type Agenda = {status: 'loading' | 'ready' | 'failed'; rows: AgendaRow[]};

/** Reads any `date`, also outside the planning range, and again after each calendar refresh. */
export function useAgendaRows(date: string): Agenda {
  const dispatch = useAppDispatch();
  const regionalSettings = useRegionalSettings();
  const calendarStatus = useAppSelector(selectCalendarStatus);
  const calendars = useAppSelector(selectEnabledCalendars);
  const refreshedEvents = useAppSelector(selectEvents);
  const [result, setResult] = useState<Agenda & {date: string}>();

  useEffect(() => {
    if (calendarStatus !== 'ready') {
      return;
    }
    let isCurrent = true;
    const {startAt, endAt} = getDay(date, regionalSettings.timeZone);
    dispatch(readEvents(startAt, endAt))
      .then(
        (events): Agenda => ({
          status: 'ready',
          rows: buildAgendaRows(events, calendars, date, regionalSettings),
        }),
        (error): Agenda => {
          logError(error);
          return {status: 'failed', rows: []};
        },
      )
      .then(agenda => isCurrent && setResult({...agenda, date}));
    return () => {
      isCurrent = false;
    };
  }, [calendars, calendarStatus, date, dispatch, refreshedEvents, regionalSettings]);

  if (calendarStatus === 'ready' && result?.date === date) {
    return result;
  }
  return {status: calendarStatus === 'failed' ? 'failed' : 'loading', rows: []};
}
