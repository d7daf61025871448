export const AlarmsScreen = () => null;
