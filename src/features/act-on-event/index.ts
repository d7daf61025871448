export {takeRunningLateRequest} from './takeRunningLateRequest';
export {useJoinMeeting} from './useJoinMeeting';
export {useOpenRunningLate} from './useOpenRunningLate';
