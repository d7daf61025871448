export const AlarmDiagnosticsScreen = () => null;
