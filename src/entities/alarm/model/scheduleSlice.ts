import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AlarmGroup} from '../../../shared/services';
import {groupByKey} from '../lib/groupByKey';
import {combineGroups} from './combineGroups';
import {getRingAt, type ScheduledAlarm} from './scheduledAlarm';

type ScheduleState = {
  alarms: ScheduledAlarm[];
  /** The groups of the latest native plan. */
  groups: AlarmGroup[];
  ringingGroupIds: string[];
  testAlarmAt: number | null;
  isPlanRefused: boolean;
  hasWriteFailed: boolean;
};

const initialState: ScheduleState = {
  alarms: [],
  groups: [],
  ringingGroupIds: [],
  testAlarmAt: null,
  isPlanRefused: false,
  hasWriteFailed: false,
};

// Not a stored slice: this state mirrors the native plan, which is set even if a write fails.
const slice = createSlice({
  name: 'alarmSchedule',
  initialState,
  reducers: {
    scheduleUpdated: (state, {payload}: PayloadAction<Partial<ScheduleState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const alarmScheduleReducer = slice.reducer;
export const {scheduleUpdated} = slice.actions;

export const selectSchedule = (state: RootState) => state.alarmSchedule;
export const selectAlarms = (state: RootState) => state.alarmSchedule.alarms;

/** Returns the groups that started ringing most recently, combined into one. */
export const selectRingingGroup = createSelector(selectSchedule, ({groups, ringingGroupIds}) =>
  [...groupByKey(groups, getRingAt).values()]
    .filter(simultaneousGroups => simultaneousGroups.some(({id}) => ringingGroupIds.includes(id)))
    .map(combineGroups)
    .sort((left, right) => getRingAt(left) - getRingAt(right))
    .pop(),
);
