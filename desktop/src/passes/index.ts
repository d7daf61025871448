export {detectPasses, isPassAttachment, type PassMail} from './detectPasses';
export {openPassStore, type PassStore} from './PassStore';
