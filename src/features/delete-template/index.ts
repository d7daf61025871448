export {DeleteTemplateDialog} from './DeleteTemplateDialog';
