export const AlarmRouter = () => null;
