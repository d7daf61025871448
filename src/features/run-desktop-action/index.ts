export {ActionError} from './ActionError';
export {runDesktopAction} from './runDesktopAction';
export {runTemplateAction} from './runTemplateAction';
export {useActionRunner} from './useActionRunner';
