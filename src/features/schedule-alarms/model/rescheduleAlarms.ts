import {Mutex} from 'async-mutex';
import {
  applyOutcomes,
  isAlarmOutcome,
  planAlarms,
  recoverUnstoredAlarms,
  scheduleUpdated,
  selectAlarmRules,
  selectPauses,
  selectSchedule,
  type AlarmOutcome,
  type PlanningInput,
} from '../../../entities/alarm';
import {refreshCalendar, selectEvents} from '../../../entities/calendar';
import {selectSettings} from '../../../entities/settings';
import {logError, type AppThunk} from '../../../shared/lib';
import type {AlarmPlan, NativeEventQueue} from '../../../shared/services';
import {buildTestGroup} from '../lib/buildTestGroup';
import {buildAlarmPlan} from './buildAlarmPlan';
import {refreshRingingGroups} from './ringingGroups';
import {storeSchedule} from './scheduleStorage';

const runMutex = new Mutex();
/** The run of each store that has not started yet, and can therefore serve further requests. */
const waitingRuns = new WeakMap<() => RootState, Promise<void>>();

function hasTestAlarmEnded(testAlarmAt: number, outcomes: AlarmOutcome[]): boolean {
  const {id} = buildTestGroup(testAlarmAt);
  return outcomes.some(({type, alarmIds}) => type !== 'alarmRang' && alarmIds.includes(id));
}

/** Planning without outcomes is safe, because a native stop or snooze overrides the plan. */
async function readOutcomes(nativeEvents: NativeEventQueue) {
  try {
    return (await nativeEvents.getPendingEvents()).filter(isAlarmOutcome);
  } catch (error) {
    logError(error);
    return [];
  }
}

const updatePlan =
  (outcomes: AlarmOutcome[]): AppThunk<AlarmPlan> =>
  (dispatch, getState, {clock, device}) => {
    const state = getState();
    const regionalSettings = device.getRegionalSettings();
    const {alarms, testAlarmAt} = selectSchedule(state);
    const input: PlanningInput = {
      now: clock.getNow(),
      timeZone: regionalSettings.timeZone,
      events: selectEvents(state),
      alarmRules: selectAlarmRules(state),
      allDayTime: selectSettings(state).allDayTime,
      pauses: selectPauses(state),
      previousAlarms: alarms,
    };
    const knownAlarms = [...alarms, ...recoverUnstoredAlarms(input, outcomes)];
    dispatch(
      scheduleUpdated({
        alarms: planAlarms({...input, previousAlarms: applyOutcomes(knownAlarms, outcomes)}),
        testAlarmAt: testAlarmAt && hasTestAlarmEnded(testAlarmAt, outcomes) ? null : testAlarmAt,
      }),
    );
    const plan = buildAlarmPlan(getState(), input.now, regionalSettings);
    dispatch(scheduleUpdated({groups: plan.groups}));
    return plan;
  };

const runRescheduling =
  (isRepeat = false): AppThunk =>
  async (dispatch, _getState, {alarmScheduler, nativeEvents}) => {
    await dispatch(refreshCalendar());
    const outcomes = await readOutcomes(nativeEvents);
    const outcomeIds = outcomes.map(({id}) => id);
    const plan = dispatch(updatePlan(outcomes));

    const [planResult, writeResult] = await Promise.allSettled([
      alarmScheduler.setPlan(plan),
      dispatch(storeSchedule()),
    ]);
    dispatch(
      scheduleUpdated({
        isPlanRefused: planResult.status === 'rejected',
        hasWriteFailed: writeResult.status === 'rejected',
      }),
    );
    await dispatch(refreshRingingGroups());

    if (writeResult.status === 'rejected') {
      logError(writeResult.reason);
    } else if (outcomes.length > 0) {
      await nativeEvents.acknowledgeEvents(outcomeIds);
    }

    // Setting a plan can reveal a missed alarm, whose start alarm must be set before a suspension.
    const hasNewMissedAlarm = (await readOutcomes(nativeEvents)).some(
      ({type, id}) => type === 'alarmMissed' && !outcomeIds.includes(id),
    );
    if (hasNewMissedAlarm && !isRepeat) {
      await dispatch(runRescheduling(true));
    } else if (planResult.status === 'rejected') {
      throw planResult.reason;
    }
  };

/**
 * Reads the calendar and the native outcomes, then sets and stores a new plan. It resolves once a
 * plan that reflects the state at the time of the call is set, and rejects if the system refuses it.
 */
export const rescheduleAlarms = (): AppThunk => (dispatch, getState) => {
  const run =
    waitingRuns.get(getState) ??
    runMutex.runExclusive(() => {
      waitingRuns.delete(getState);
      return dispatch(runRescheduling());
    });
  waitingRuns.set(getState, run);
  return run;
};
