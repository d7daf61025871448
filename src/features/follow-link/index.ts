export {findLinkedTemplate} from './findLinkedTemplate';
export {parseAppLink, type PauseLink, type TemplateLink} from './parseAppLink';
