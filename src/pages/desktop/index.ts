export {DesktopScreen} from './ui/DesktopScreen';
