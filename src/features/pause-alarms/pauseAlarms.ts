import {Mutex} from 'async-mutex';
import {
  addPause,
  createEventPause,
  createPeriodPause,
  createSeriesPause,
  selectAlarms,
  type PausePeriod,
} from '../../entities/alarm';
import {refreshCalendar, selectEvents} from '../../entities/calendar';
import type {AppThunk} from '../../shared/lib';
import type {CalendarEvent} from '../../shared/services';

const queueMutex = new Mutex();

/** Stores a pause from `requestedAt`. Resolves to false if `nextEvent` finds no event. */
export const pauseAlarmsForPeriod =
  (period: PausePeriod, requestedAt: number): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {device}) => {
    if (period === 'nextEvent') {
      await dispatch(refreshCalendar());
    }
    const events = selectEvents(getState());
    const {timeZone} = device.getRegionalSettings();
    const pause = createPeriodPause(period, requestedAt, timeZone, events);
    if (pause) {
      await dispatch(addPause(pause, events));
    }
    return pause !== undefined;
  };

export type PauseExtent = 'thisTime' | 'everyTime';

export const pauseEvents =
  (events: CalendarEvent[], extent: PauseExtent, requestedAt: number): AppThunk =>
  async (dispatch, getState, {device}) => {
    for (const event of events) {
      const pause =
        extent === 'everyTime' && event.isRecurring
          ? createSeriesPause(event, requestedAt)
          : createEventPause(event, requestedAt, device.getRegionalSettings().timeZone);
      await dispatch(addPause(pause, selectEvents(getState())));
    }
  };

export function selectEventsOfAlarms(state: RootState, alarmIds: string[]): CalendarEvent[] {
  const eventIds = selectAlarms(state)
    .filter(({id}) => alarmIds.includes(id))
    .map(({eventId}) => eventId);
  return selectEvents(state).filter(({id}) => eventIds.includes(id));
}

/** Stores the pauses that native code has queued. A request stays queued until it is stored. */
export const applyQueuedPauses =
  (): AppThunk =>
  (dispatch, getState, {nativeEvents}) =>
    queueMutex.runExclusive(async () => {
      for (const request of await nativeEvents.getPendingEvents()) {
        if (request.type === 'pauseRequested') {
          await dispatch(pauseAlarmsForPeriod(request.period, request.occurredAt));
          await nativeEvents.acknowledgeEvents([request.id]);
        } else if (request.type === 'eventPauseRequested') {
          const events = selectEventsOfAlarms(getState(), request.alarmIds);
          await dispatch(pauseEvents(events, 'thisTime', request.occurredAt));
          await nativeEvents.acknowledgeEvents([request.id]);
        }
      }
    });
