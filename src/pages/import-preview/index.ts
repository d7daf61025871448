export {ImportPreviewScreen} from './ui/ImportPreviewScreen';
