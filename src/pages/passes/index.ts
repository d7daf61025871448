export const PassesScreen = () => null;
