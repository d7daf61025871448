export {AlarmDiagnosticsScreen} from './ui/AlarmDiagnosticsScreen';
