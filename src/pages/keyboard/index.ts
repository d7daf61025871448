export const KeyboardScreen = () => null;
