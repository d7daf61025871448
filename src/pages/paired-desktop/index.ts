export const PairedDesktopScreen = () => null;
