import {scheduleUpdated} from '../../../entities/alarm';
import type {AppThunk} from '../../../shared/lib';

export const refreshRingingGroups =
  (): AppThunk =>
  async (dispatch, _getState, {alarmScheduler}) => {
    dispatch(scheduleUpdated({ringingGroupIds: await alarmScheduler.getRingingGroupIds()}));
  };

export const stopAlarmGroup =
  (groupId: string): AppThunk =>
  async (dispatch, _getState, {alarmScheduler}) => {
    await alarmScheduler.stopGroup(groupId);
    await dispatch(refreshRingingGroups());
  };

export const snoozeAlarmGroup =
  (groupId: string, snoozedUntil: number): AppThunk =>
  async (dispatch, _getState, {alarmScheduler}) => {
    await alarmScheduler.snoozeGroup(groupId, snoozedUntil);
    await dispatch(refreshRingingGroups());
  };
