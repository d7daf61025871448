export {TemplateEditorScreen} from './ui/TemplateEditorScreen';
