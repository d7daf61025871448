export {AboutScreen} from './ui/AboutScreen';
