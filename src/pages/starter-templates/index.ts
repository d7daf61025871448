export {StarterTemplatesScreen} from './ui/StarterTemplatesScreen';
