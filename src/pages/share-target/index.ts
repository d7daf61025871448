export {ShareTargetScreen} from './ui/ShareTargetScreen';
