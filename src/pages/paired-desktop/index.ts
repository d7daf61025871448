export {PairedDesktopScreen} from './ui/PairedDesktopScreen';
