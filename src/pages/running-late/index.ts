export const RunningLateScreen = () => null;
