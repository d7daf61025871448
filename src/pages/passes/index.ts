export {PassesScreen} from './ui/PassesScreen';
