export {ImportExportScreen} from './ui/ImportExportScreen';
