export {AutomationScreen} from './ui/AutomationScreen';
