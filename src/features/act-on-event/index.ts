export {selectLateEventTitle} from './selectLateEventTitle';
export {useJoinMeeting} from './useJoinMeeting';
export {useOpenRunningLate} from './useOpenRunningLate';
