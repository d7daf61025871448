export const PairingScreen = () => null;
