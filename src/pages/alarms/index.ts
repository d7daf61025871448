export {AlarmsScreen} from './ui/AlarmsScreen';
