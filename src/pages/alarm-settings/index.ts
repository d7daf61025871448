export {AlarmSettingsScreen} from './ui/AlarmSettingsScreen';
