export {TemplatesScreen} from './ui/TemplatesScreen';
