export {AlarmRingingScreen} from './ui/AlarmRingingScreen';
