import {shallowEqual} from 'react-redux';
import {
  alarmRulesReducer,
  alarmScheduleReducer,
  loadAlarmRules,
  loadPauses,
  pausesReducer,
  selectAlarmRules,
  selectPauses,
} from '../../entities/alarm';
import {
  calendarChoicesReducer,
  calendarReducer,
  loadCalendarChoices,
  selectStoredChoices,
} from '../../entities/calendar';
import {selectSettings} from '../../entities/settings';
import {applyQueuedPauses} from '../../features/pause-alarms';
import {loadSchedule, rescheduleAlarms} from '../../features/schedule-alarms';
import {addAppListener, logError, type AppThunk} from '../../shared/lib';
import type {AppModule} from './AppModule';

export const alarmsReducers = {
  alarmRules: alarmRulesReducer,
  alarmSchedule: alarmScheduleReducer,
  calendar: calendarReducer,
  calendarChoices: calendarChoicesReducer,
  pauses: pausesReducer,
};

function selectPlanInputs(state: RootState) {
  const {allDayTime, rampSeconds, themeName, isOnboardingComplete} = selectSettings(state);
  return [
    selectAlarmRules(state),
    selectPauses(state),
    selectStoredChoices(state),
    allDayTime,
    rampSeconds,
    themeName,
    // Onboarding grants the permissions that native code needs to set the plan.
    isOnboardingComplete,
  ];
}

const refreshAlarms = (): AppThunk => async dispatch => {
  try {
    await dispatch(applyQueuedPauses());
  } finally {
    await dispatch(rescheduleAlarms());
  }
};

export const alarmsModule: AppModule = {
  loadState: () => async dispatch => {
    await Promise.all([
      dispatch(loadAlarmRules()),
      dispatch(loadCalendarChoices()),
      dispatch(loadPauses()),
      dispatch(loadSchedule()),
    ]);
  },
  startListeners:
    () =>
    (dispatch, _getState, {calendar, nativeEvents}) => {
      const startRefresh = () => dispatch(refreshAlarms()).catch(logError);
      calendar.onChange(startRefresh);
      nativeEvents.onEventQueued(startRefresh);
      dispatch(
        addAppListener({
          predicate: (_action, state, previousState) =>
            !shallowEqual(selectPlanInputs(state), selectPlanInputs(previousState)),
          effect: () => dispatch(rescheduleAlarms()),
        }),
      );
    },
  refreshState: refreshAlarms,
};
