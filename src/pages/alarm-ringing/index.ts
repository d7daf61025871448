export const AlarmRingingScreen = () => null;
