export {ThemeScreen} from './ui/ThemeScreen';
