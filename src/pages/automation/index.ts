export const AutomationScreen = () => null;
