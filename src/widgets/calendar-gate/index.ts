export {CalendarAccessPrompt} from './CalendarAccessPrompt';
export {CalendarGate} from './CalendarGate';
