export {applyQueuedPauses, pauseAlarmsForPeriod, selectEventsOfAlarms} from './pauseAlarms';
export {usePauseMenuItems} from './usePauseMenuItems';
