export {SearchResultScreen} from './ui/SearchResultScreen';
