export const ThemeScreen = () => null;
