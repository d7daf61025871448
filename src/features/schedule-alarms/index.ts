export {rescheduleAlarms} from './model/rescheduleAlarms';
export {snoozeAlarmGroup, stopAlarmGroup} from './model/ringingGroups';
export {loadSchedule} from './model/scheduleStorage';
export {useAlarmChecks, type AlarmCheck} from './model/useAlarmChecks';
export {useRescheduling} from './model/useRescheduling';
export {TestAlarmButton} from './ui/TestAlarmButton';
