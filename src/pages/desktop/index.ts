export const DesktopScreen = () => null;
