export const AlarmSettingsScreen = () => null;
