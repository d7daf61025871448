import {selectAlarms} from '../../entities/alarm';
import type {AppThunk} from '../../shared/lib';

/** Acknowledges the queued "Running late" requests, and returns the event title of the latest one. */
export const takeRunningLateRequest =
  (): AppThunk<Promise<string | undefined>> =>
  async (_dispatch, getState, {nativeEvents, clock}) => {
    const requests = (await nativeEvents.getPendingEvents()).filter(
      event => event.type === 'runningLateRequested',
    );
    if (requests.length === 0) {
      return undefined;
    }
    await nativeEvents.acknowledgeEvents(requests.map(({id}) => id));
    // The first alarm of a group is its most urgent one.
    const alarm = selectAlarms(getState()).find(({id}) => id === requests.at(-1)?.alarmIds[0]);
    return alarm && alarm.eventEndAt >= clock.getNow() ? alarm.eventTitle : undefined;
  };
