export {readAutomationToken, setAutomationEnabled, verifyAutomationToken} from './automationToken';
