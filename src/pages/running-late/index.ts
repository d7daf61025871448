export {RunningLateScreen} from './ui/RunningLateScreen';
