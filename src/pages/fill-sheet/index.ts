export {FillSheetScreen} from './ui/FillSheetScreen';
