export {CalendarPicker} from './CalendarPicker';
