export {KeyboardScreen} from './ui/KeyboardScreen';
