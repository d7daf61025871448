export {ActionError} from './ActionError';
export {runDesktopAction, selectActionDesktop} from './runDesktopAction';
export {runTemplateAction} from './runTemplateAction';
export {useActionRunner} from './useActionRunner';
